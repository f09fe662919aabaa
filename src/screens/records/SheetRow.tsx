import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { OverflowMenu, type MenuItem } from '../../components/OverflowMenu';
import { Touchable } from '../../components/Touchable';
import type { SheetSummary } from '../../domain/sheetSummary';
import { t } from '../../i18n';
import { formatSheetTitle } from '../../i18n/formatSheet';
import { useRootNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { describeSheet, SheetCard } from './SheetCard';
import { SwipeActions } from './SwipeActions';

interface SheetRowProps {
  summary: SheetSummary;
  /** Undefined while the list is not in selection mode. */
  isSelected: boolean | undefined;
  onToggle: (sheetId: string) => void;
  onDuplicate: (sheetId: string) => void;
  onDelete: (summary: SheetSummary) => void;
}

export const SheetRow = memo(function SheetRow(props: SheetRowProps): ReactNode {
  const { summary, isSelected, onToggle } = props;
  // The list recycles rows, and would carry an open swipe over to another sheet without the key.
  if (isSelected === undefined) return <SwipeableRow key={summary.id} {...props} />;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={describeSheet(summary)}
      onPress={() => onToggle(summary.id)}
      style={styles.row}
    >
      <SheetCard summary={summary} isSelected={isSelected} />
    </Touchable>
  );
});

function SwipeableRow({ summary, onToggle, onDuplicate, onDelete }: SheetRowProps): ReactNode {
  const navigation = useRootNavigation();
  const swipeable = useRef<SwipeableMethods>(null);
  const swipeState = useRef<'closed' | 'moving' | 'open'>('closed');

  const actions: MenuItem[] = [
    { label: t('records.duplicate'), icon: 'content-copy', onPress: () => onDuplicate(summary.id) },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => onDelete(summary),
    },
  ];
  const selectAction: MenuItem = {
    label: t('records.selection.select'),
    icon: 'checkbox-marked-outline',
    onPress: () => onToggle(summary.id),
  };

  function handlePress(): void {
    if (swipeState.current === 'closed') navigation.navigate('Editor', { sheetId: summary.id });
    if (swipeState.current === 'open') swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swipeState.current = 'moving')}
      onSwipeableOpen={() => (swipeState.current = 'open')}
      onSwipeableClose={() => (swipeState.current = 'closed')}
      renderRightActions={(progress, _translation, { close }) => (
        <SwipeActions actions={actions} progress={progress} onAction={close} />
      )}
    >
      <View style={styles.row}>
        <Touchable
          label={describeSheet(summary)}
          onPress={handlePress}
          onLongPress={() => swipeState.current === 'closed' && onToggle(summary.id)}
        >
          <SheetCard summary={summary} />
        </Touchable>
        <View style={styles.menu}>
          <OverflowMenu
            label={t('records.actionsFor', { title: formatSheetTitle(summary) })}
            items={[selectAction, ...actions]}
          />
        </View>
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.md, marginVertical: 5 },
  menu: { position: 'absolute', top: 2, right: 0 },
});
