import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { isReadyForHandover, listBlockers, type Blocker } from '../../domain/readiness';
import { SECTION_BY_BLOCKER } from '../../domain/sections';
import { useScrollTargets } from '../../hooks/useScrollTargets';
import { t } from '../../i18n';
import { formatBlocker } from '../../i18n/formatSheet';
import { useEditorNavigation } from '../../navigation/routes';
import { useEditorActions, useEditorState, useSheet } from '../../providers/EditorProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useOpenSection } from '../editor/useOpenSection';
import { SignatureList } from '../signature/SignatureList';
import { BlockerList, type BlockerItem } from './BlockerList';
import { QaItemCard } from './QaItemCard';
import { RecommendationCard } from './RecommendationCard';

export function QaTab(): ReactNode {
  const navigation = useEditorNavigation();
  const sheet = useSheet();
  const { markReady } = useEditorActions();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const openSection = useOpenSection();
  const { scrollRef, recordTarget, scrollToTarget } = useScrollTargets();
  const invalidInputs = useEditorState((state) => state.invalidInputs);

  const blockers: BlockerItem[] = [
    ...invalidInputs.map(({ label, section }) => ({
      title: t('qa.invalidInput', { label }),
      section,
      onPress: () => openSection(section),
    })),
    ...listBlockers(sheet).map((blocker) => ({
      title: formatBlocker(blocker, sheet),
      section: SECTION_BY_BLOCKER[blocker.type],
      onPress: () => jumpToBlocker(blocker),
    })),
  ];

  function jumpToBlocker(blocker: Blocker): void {
    const section = SECTION_BY_BLOCKER[blocker.type];
    if ('reading' in blocker) {
      navigation.navigate('Reading', { readingId: blocker.reading.id });
    } else if (section === 'QA') {
      scrollToTarget(blocker.type === 'unansweredQaItem' ? blocker.item.id : 'recommendation');
    } else {
      openSection(section);
    }
  }

  function handleMarkReady(): void {
    if (blockers.length === 0) {
      haptics.playFeedback('success');
      markReady();
      return;
    }
    haptics.playFeedback('warning');
    showToast(t('qa.notReady'));
    scrollToTarget('blockers');
  }

  return (
    <Screen isTab scrollRef={scrollRef}>
      {sheet.qaItems.map((item) => (
        <View key={item.id} onLayout={(event) => recordTarget(item.id, event)}>
          <QaItemCard item={item} />
        </View>
      ))}
      <View onLayout={(event) => recordTarget('recommendation', event)}>
        <RecommendationCard sheet={sheet} />
      </View>
      {blockers.length > 0 && (
        <View onLayout={(event) => recordTarget('blockers', event)}>
          <BlockerList items={blockers} />
        </View>
      )}
      {isReadyForHandover(sheet) ? (
        <>
          <Notice tone="pass" title={t('qa.ready.title')} message={t('qa.ready.message')} />
          <SignatureList signatures={sheet.signatures} />
          <Button
            label={t('editor.next', { section: t('editor.export') })}
            trailingIcon="arrow-right"
            onPress={() => navigation.navigate('Export')}
          />
        </>
      ) : (
        <>
          <Button label={t('qa.markReady')} onPress={handleMarkReady} />
          <Text preset="secondary" color="neutral" isCentered>
            {t('qa.signatures.unavailable')}
          </Text>
        </>
      )}
    </Screen>
  );
}
