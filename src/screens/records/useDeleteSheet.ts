import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { SheetSummary } from '../../domain/sheetSummary';
import { deleteSharedFiles } from '../../export/sharedFiles';
import { RECORDS_QUERY_KEY } from '../../hooks/useSheetQueries';
import { t } from '../../i18n';
import { formatSheetTitle } from '../../i18n/formatSheet';
import { useServices } from '../../providers/ServicesProvider';
import { useStorage } from '../../providers/StorageProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { deleteSheet } from '../../storage/deletion';
import { useRevokeBeforeDeletion } from '../links/useRevokeBeforeDeletion';

/** Returns a function that asks for confirmation, revokes the links of a sheet and deletes it. */
export function useDeleteSheet(): (summary: SheetSummary) => void {
  const { fileSystem } = useServices();
  const storage = useStorage();
  const queryClient = useQueryClient();
  const { confirmAndRevoke } = useRevokeBeforeDeletion();
  const showToast = useShowToast();

  const { mutate } = useMutation({
    async mutationFn(summary: SheetSummary) {
      const scope = { sheetId: summary.id };
      const isConfirmed = await confirmAndRevoke(scope, {
        title: t('records.confirmDeletion.title'),
        message: t('records.confirmDeletion.message', { title: formatSheetTitle(summary) }),
      });
      if (!isConfirmed) return;
      await deleteSheet(storage, summary.id);
      await deleteSharedFiles(fileSystem);
      showToast(t('records.deleted'));
    },
    onError: () => showToast(t('common.actionFailed')),
    onSettled: () => queryClient.invalidateQueries({ queryKey: RECORDS_QUERY_KEY }),
  });
  return mutate;
}
