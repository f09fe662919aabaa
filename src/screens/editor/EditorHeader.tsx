import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { countAnswers } from '../../domain/qa';
import { isReadyForHandover } from '../../domain/readiness';
import { countIsolationSteps } from '../../domain/safety';
import { getSectionState, SECTIONS, type Section } from '../../domain/sections';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatSheetTitle } from '../../i18n/formatSheet';
import { useEditorNavigation } from '../../navigation/routes';
import { useEditorState, useSheet } from '../../providers/EditorProvider';
import { createThemedStyles } from '../../theme/themedStyles';
import { CHROME_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import { RestoredCopyBanner } from './RestoredCopyBanner';
import { SaveFailedBanner } from './SaveFailedBanner';

export function EditorHeader(): ReactNode {
  const styles = useStyles();
  const navigation = useEditorNavigation();
  const sheet = useSheet();
  const isNew = useEditorState((state) => state.saveStatus === 'new');
  const completion = t('editor.completion', {
    stepCount: countIsolationSteps(sheet),
    answeredCount: sheet.qaItems.length - countAnswers(sheet.qaItems, null),
    itemCount: sheet.qaItems.length,
  });

  // Defects, photos and an estimate are optional, so a ready sheet is complete without them.
  const isReady = isReadyForHandover(sheet);
  const isFilled = (section: Section): boolean =>
    isReady || getSectionState(sheet, section).isComplete;

  return (
    <>
      <Header
        title={isNew ? t('editor.newSheet') : formatSheetTitle(sheet)}
        subtitle={joinParts([t(`terms.status.${sheet.status}`), sheet.site])}
        onBack={() => navigation.goBack()}
        actions={
          <IconButton
            icon="export-variant"
            label={t('editor.export')}
            color="onHeader"
            onPress={() => navigation.navigate('Export')}
          />
        }
      >
        <View style={styles.segments}>
          {SECTIONS.map((section) => (
            <View key={section} style={[styles.segment, isFilled(section) && styles.filled]} />
          ))}
        </View>
        <Row style={styles.statusLine}>
          <Text preset="chip" color="onHeader" fillsRow maxFontSizeMultiplier={CHROME_FONT_SCALE}>
            {completion}
          </Text>
          <SaveIndicator />
        </Row>
      </Header>
      <SaveFailedBanner />
      <RestoredCopyBanner />
    </>
  );
}

function SaveIndicator(): ReactNode {
  const saveStatus = useEditorState((state) => state.saveStatus);
  if (saveStatus === 'new' || saveStatus === 'failed') return null;
  return (
    <>
      {saveStatus === 'saved' && <Icon name="check" size={15} color="onHeaderSecondary" />}
      <Text preset="chip" color="onHeaderSecondary" maxFontSizeMultiplier={CHROME_FONT_SCALE}>
        {t(`common.saveStatus.${saveStatus}`)}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.headerTrack },
  filled: { backgroundColor: colors.onHeader },
  statusLine: { marginTop: SPACING.sm, gap: SPACING.xs },
}));
