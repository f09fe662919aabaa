import type { ReactNode } from 'react';

import type { Inspection } from '../../backup/inspectBackup';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { SheetSummary } from '../../domain/sheetSummary';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatSheetTitle } from '../../i18n/formatSheet';

const MAX_NAMED_SHEET_COUNT = 10;

interface SheetListNoticeProps {
  kind: 'differing' | 'withdrawn';
  sheets: SheetSummary[];
}

function SheetListNotice({ kind, sheets }: SheetListNoticeProps): ReactNode {
  if (sheets.length === 0) return null;
  const unnamedCount = sheets.length - MAX_NAMED_SHEET_COUNT;
  return (
    <Notice
      tone="warning"
      title={t(`backup.restore.${kind}.title`)}
      message={t(`backup.restore.${kind}.message`)}
    >
      {sheets.slice(0, MAX_NAMED_SHEET_COUNT).map((sheet) => (
        <Text key={sheet.id} preset="label" numberOfLines={2}>
          {joinParts([sheet.number, formatSheetTitle(sheet), sheet.site])}
        </Text>
      ))}
      {unnamedCount > 0 && (
        <Text preset="secondary">{t('backup.restore.moreSheets', { total: unnamedCount })}</Text>
      )}
    </Notice>
  );
}

/** What the user should know about a file beyond its counts. */
export function RestoreNotices({ inspection }: { inspection: Inspection }): ReactNode {
  const { counts, differingSheets, withdrawnSheets, linkServerUrls } = inspection;
  const count = counts.missingFileCount;
  const servers = [...linkServerUrls].join(', ');
  return (
    <>
      <SheetListNotice kind="differing" sheets={differingSheets} />
      <SheetListNotice kind="withdrawn" sheets={withdrawnSheets} />
      {count > 0 && (
        <Notice tone="warning" message={t('backup.restore.missingFileCount', { count })} />
      )}
      {inspection.hasInvalidSettings && (
        <Notice tone="warning" message={t('backup.restore.invalidSettings')} />
      )}
      {servers !== '' && (
        <Notice tone="neutral" message={t('backup.restore.linkServers', { servers })} />
      )}
    </>
  );
}
