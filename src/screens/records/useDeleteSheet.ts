import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { SheetSummary } from '../../domain/sheetSummary';
import { deleteSharedFiles } from '../../export/sharedFiles';
import { RECORDS_QUERY_KEY } from '../../hooks/useSheetQueries';
import { t } from '../../i18n';
import { formatSheetTitle } from '../../i18n/formatSheet';
import { useDialogs } from '../../providers/DialogProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useStorage } from '../../providers/StorageProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { deleteSheet } from '../../storage/deletion';

/** Returns a function that asks for confirmation and then deletes a sheet. */
export function useDeleteSheet(): (summary: SheetSummary) => void {
  const { fileSystem } = useServices();
  const storage = useStorage();
  const queryClient = useQueryClient();
  const { confirmDeletion } = useDialogs();
  const showToast = useShowToast();

  const { mutate } = useMutation({
    async mutationFn(summary: SheetSummary) {
      const isConfirmed = await confirmDeletion({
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
