import type { LogEntry, SupersededSheet } from '../../domain/handover';
import { truncateList } from '../../export/reportText';
import { t } from '../../i18n';
import { formatSheetTitle } from '../../i18n/formatSheet';
import { useDialogs } from '../../providers/DialogProvider';

const MAX_SHEET_COUNT = 5;

function formatSupersededSheet(sheet: SupersededSheet): string {
  const { revision, latestRevision } = sheet;
  return t('handover.superseded.sheet', {
    title: formatSheetTitle(sheet),
    revision,
    latestRevision,
  });
}

/** Returns a function that calls `startSharing`, after a confirmation if the entry is superseded. */
export function useConfirmSharing({
  revision,
  supersededSheets,
}: LogEntry): (startSharing: () => void) => Promise<void> {
  const { confirmAction } = useDialogs();

  function confirmSuperseded(): Promise<boolean> {
    const lines = truncateList(supersededSheets.map(formatSupersededSheet), MAX_SHEET_COUNT);
    return confirmAction({
      icon: 'history',
      tone: 'warning',
      title:
        revision === null
          ? t('handover.superseded.packTitle')
          : t('handover.superseded.revisionTitle', { revision }),
      message: `${lines.join('\n')}\n\n${t('handover.superseded.warning')}`,
      confirmLabel: t('handover.superseded.proceed'),
    });
  }

  return async (startSharing) => {
    if (supersededSheets.length === 0 || (await confirmSuperseded())) startSharing();
  };
}
