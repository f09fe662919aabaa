import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { SheetSummary } from '../../domain/sheetSummary';
import { t } from '../../i18n';
import { useRootNavigation } from '../../navigation/routes';
import { BackupReminder } from '../backup/BackupReminder';
import { SheetRow } from './SheetRow';
import { useDeleteSheet } from './useDeleteSheet';
import { useDuplicateSheet } from './useDuplicateSheet';
import type { Selection } from './useSelection';

const FLOATING_BUTTON_CLEARANCE = 84;

interface SheetListProps {
  list: UseInfiniteQueryResult<SheetSummary[]>;
  selection: Selection;
  onClearFilter: () => void;
}

export function SheetList({ list, selection, onClearFilter }: SheetListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const listRef = useRef<FlashListRef<SheetSummary>>(null);
  const duplicateSheet = useDuplicateSheet();
  const deleteSheet = useDeleteSheet();

  // A new first row is the sheet that was just edited, or the first match of a new filter.
  const firstId = list.data?.[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstId]);

  return (
    <FlashList
      ref={listRef}
      data={list.data}
      keyExtractor={(summary) => summary.id}
      renderItem={({ item }) => (
        <SheetRow
          summary={item}
          isSelected={selection.ids?.has(item.id)}
          onToggle={selection.toggleSheet}
          onDuplicate={duplicateSheet}
          onDelete={deleteSheet}
        />
      )}
      onEndReached={() => {
        // A covered screen can measure its rows as zero high, and would then load every page.
        if (!navigation.isFocused()) return;
        if (list.hasNextPage) void list.fetchNextPage({ cancelRefetch: false });
      }}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }}
      ListHeaderComponent={BackupReminder}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('records.noMatches.title')}
          message={t('records.noMatches.message')}
        >
          <Button label={t('records.noMatches.action')} variant="tonal" onPress={onClearFilter} />
        </EmptyState>
      }
    />
  );
}
