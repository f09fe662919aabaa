import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { SheetSummary } from '../../domain/sheetSummary';
import { truncateList } from '../../export/reportText';
import { t } from '../../i18n';
import { formatSheetTitle } from '../../i18n/formatSheet';

/** The list of sheets below the notice marks the rest. */
const MAX_NAME_COUNT = 10;

export function IncompleteNotice({ sheets }: { sheets: SheetSummary[] }): ReactNode {
  const names = sheets.filter((sheet) => sheet.isIncomplete).map(formatSheetTitle);
  const count = names.length;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('handover.pack.incomplete', { count })}
      message={t('handover.pack.incompleteHint', { count })}
    >
      {truncateList(names, MAX_NAME_COUNT).map((name, index) => (
        <Text key={index} preset="label" numberOfLines={1}>
          • {name}
        </Text>
      ))}
    </Notice>
  );
}
