import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState, ErrorState, LoadingState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { RECORDS_QUERY_KEY, useSheetList, useStatusCounts } from '../../hooks/useSheetQueries';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import type { SheetFilter } from '../../storage/sheetListRepository';
import { SHADOW, SPACING } from '../../theme/tokens';
import { RecordsHeader } from './RecordsHeader';
import { SearchField } from './SearchField';
import { SelectionActions } from './SelectionActions';
import { SheetList } from './SheetList';
import { StatusFilter } from './StatusFilter';
import { useSelection } from './useSelection';

const NO_FILTER: SheetFilter = { search: '', status: 'all' };

export function RecordsScreen({ navigation }: RootScreenProps<'Records'>): ReactNode {
  const insets = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const [filter, setFilter] = useState(NO_FILTER);
  const list = useSheetList(filter);
  const totals = useStatusCounts('');
  const selection = useSelection(filter);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        void queryClient.refetchQueries({ queryKey: RECORDS_QUERY_KEY }, { cancelRefetch: false });
      }),
    [navigation, queryClient],
  );

  const newSheetProps = {
    label: t('records.newSheet'),
    icon: 'plus',
    onPress: () => navigation.navigate('Editor', { sheetId: null }),
  } as const;
  const plainHeader = <RecordsHeader selection={selection} />;

  if (list.isError || totals.isError) {
    return (
      <Screen header={plainHeader}>
        <ErrorState
          title={t('records.error.title')}
          message={t('records.error.message')}
          onRetry={() => void queryClient.refetchQueries({ queryKey: RECORDS_QUERY_KEY })}
        />
      </Screen>
    );
  }
  if (!list.data || !totals.data) {
    return (
      <Screen header={plainHeader} isScrollable={false}>
        <LoadingState />
      </Screen>
    );
  }
  if (totals.data.all === 0) {
    return (
      <Screen header={plainHeader}>
        <EmptyState
          icon="clipboard-text-outline"
          title={t('records.empty.title')}
          message={t('records.empty.message')}
        >
          <Button {...newSheetProps} />
        </EmptyState>
      </Screen>
    );
  }

  const searchField = (
    <SearchField value={filter.search} onChange={(search) => setFilter({ ...filter, search })} />
  );
  return (
    <Screen
      isScrollable={false}
      header={<RecordsHeader selection={selection} searchField={searchField} />}
      footer={selection.ids && <SelectionActions sheetIds={[...selection.ids]} />}
    >
      <StatusFilter filter={filter} onChange={setFilter} />
      <SheetList list={list} selection={selection} onClearFilter={() => setFilter(NO_FILTER)} />
      {!selection.ids && (
        <Button
          {...newSheetProps}
          style={[styles.floatingButton, { bottom: insets.bottom + SPACING.lg }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: SPACING.lg,
    boxShadow: SHADOW.floating,
  },
});
