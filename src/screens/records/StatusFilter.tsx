import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { SHEET_STATUSES } from '../../domain/sheet';
import { useStatusCounts } from '../../hooks/useSheetQueries';
import { t } from '../../i18n';
import type { SheetFilter } from '../../storage/sheetListRepository';
import { SPACING } from '../../theme/tokens';

interface StatusFilterProps {
  filter: SheetFilter;
  onChange: (filter: SheetFilter) => void;
}

export function StatusFilter({ filter, onChange }: StatusFilterProps): ReactNode {
  const { data: counts } = useStatusCounts(filter.search);
  return (
    <View style={styles.container}>
      <ChipRow>
        {(['all', ...SHEET_STATUSES] as const).map((status) => {
          const name = status === 'all' ? t('records.all') : t(`terms.status.${status}`);
          return (
            <Chip
              key={status}
              label={counts ? `${name} ${counts[status]}` : name}
              isSelected={filter.status === status}
              onPress={() => onChange({ ...filter, status })}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: SPACING.md, paddingBottom: 6 } });
