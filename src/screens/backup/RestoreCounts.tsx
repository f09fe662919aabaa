import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RestoreCounts as Counts } from '../../backup/inspectBackup';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme/themedStyles';
import { FigureRow } from './FigureRow';

const ADDITIONS = [
  'newSheetCount',
  'copyCount',
  'photoCount',
  'pdfCount',
  'linkCount',
  'acknowledgementCount',
] as const;
const ROWS = [...ADDITIONS, 'identicalSheetCount'] as const;

const HINTS: Partial<Record<keyof Counts, string>> = {
  copyCount: t('backup.restore.countHints.copyCount'),
  identicalSheetCount: t('backup.restore.countHints.identicalSheetCount'),
};

export function hasAdditions(counts: Counts): boolean {
  return ADDITIONS.some((key) => counts[key] > 0);
}

export function RestoreCounts({ counts }: { counts: Counts }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {ROWS.filter((key) => key === 'newSheetCount' || counts[key] > 0).map((key) => (
        <View key={key} style={styles.row}>
          <FigureRow
            label={t(`backup.restore.counts.${key}`)}
            hint={HINTS[key]}
            value={String(counts[key])}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { borderTopWidth: 1, borderTopColor: colors.divider },
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
