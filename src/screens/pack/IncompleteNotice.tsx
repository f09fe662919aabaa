import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { SheetSummary } from '../../domain/sheetSummary';
import { joinParts } from '../../domain/text';
import { truncateList } from '../../export/reportText';
import { t } from '../../i18n';
import { formatSheetTitle } from '../../i18n/formatSheet';

/** The list of sheets below the notice marks the rest. */
const MAX_NAME_COUNT = 10;

export function IncompleteNotice({ sheets }: { sheets: SheetSummary[] }): ReactNode {
  // Only the number distinguishes a sheet from its duplicate, so it comes before any truncation.
  const names = sheets
    .filter((sheet) => sheet.isIncomplete)
    .map((sheet) => joinParts([sheet.number, formatSheetTitle(sheet)]));
  const count = names.length;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('handover.pack.incomplete', { count })}
      message={t('handover.pack.incompleteHint', { count })}
    >
      {truncateList(names, MAX_NAME_COUNT).map((name, index) => (
        <Text key={index} preset="label" numberOfLines={2}>
          {name}
        </Text>
      ))}
    </Notice>
  );
}
