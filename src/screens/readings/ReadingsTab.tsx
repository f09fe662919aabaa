import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertBanner } from '../../components/AlertBanner';
import { CardSegment } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { isIsolationProven } from '../../domain/safety';
import { t } from '../../i18n';
import { useSheet } from '../../providers/EditorProvider';
import { SPACING } from '../../theme/tokens';
import { CircuitCard } from '../circuits/CircuitCard';
import { useOpenSection } from '../editor/useOpenSection';
import { BoardShortcuts } from './BoardShortcuts';
import { buildListItems, type ListItem } from './listItems';
import { ProgressCard } from './ProgressCard';
import { ReadingRow } from './ReadingRow';
import { ReadingsActions } from './ReadingsActions';
import { StandardTestsCard } from './StandardTestsCard';

/** Two circuit cards beyond each edge of the screen. Each card has six controls to mount. */
const DRAW_DISTANCE = 220;
const LONG_BOARD_CIRCUIT_COUNT = 6;

function renderItem({ item }: { item: ListItem }): ReactElement {
  switch (item.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <Section title={item.title} />
        </View>
      );
    case 'reading':
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <ReadingRow reading={item.reading} isSuperseded={item.isSuperseded} />
        </CardSegment>
      );
    case 'circuit':
      return <CircuitCard circuit={item.circuit} readings={item.readings} />;
  }
}

export function ReadingsTab(): ReactNode {
  const sheet = useSheet();
  const openSection = useOpenSection();
  const { readings, circuits } = sheet;
  const items = useMemo(() => buildListItems(readings, circuits), [readings, circuits]);

  const banner = !isIsolationProven(sheet) && (
    <AlertBanner
      message={t('editor.safety.notProven')}
      actionLabel={t('editor.safety.goToSafety')}
      onAction={() => openSection('Safety')}
    />
  );
  return (
    <Screen isTab isScrollable={false} header={banner}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            {items.length === 0 ? (
              <StandardTestsCard sheet={sheet} />
            ) : (
              <ProgressCard sheet={sheet} />
            )}
            {circuits.length >= LONG_BOARD_CIRCUIT_COUNT && <BoardShortcuts />}
          </>
        }
        ListFooterComponent={<ReadingsActions sheet={sheet} />}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.md },
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});
