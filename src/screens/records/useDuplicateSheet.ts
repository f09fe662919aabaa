import { useMutation } from '@tanstack/react-query';

import { duplicateSheet } from '../../domain/sheetFactory';
import { useGetSheetContext } from '../../hooks/useCreationContext';
import { t } from '../../i18n';
import { useRootNavigation } from '../../navigation/routes';
import { useStorage } from '../../providers/StorageProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { loadSheet, saveSheet } from '../../storage/sheetRepository';

/** Returns a function that stores a copy of a sheet and opens it. */
export function useDuplicateSheet(): (sheetId: string) => void {
  const { database } = useStorage();
  const getSheetContext = useGetSheetContext();
  const navigation = useRootNavigation();
  const showToast = useShowToast();

  const { mutate } = useMutation({
    mutationFn: (sheetId: string) =>
      database.write(async (orm) => {
        const copy = duplicateSheet(await loadSheet(orm, sheetId), getSheetContext());
        await saveSheet(orm, null, copy);
        return copy.id;
      }),
    onSuccess(sheetId) {
      navigation.navigate('Editor', { sheetId });
      showToast(t('records.duplicated'));
    },
    onError: () => showToast(t('common.actionFailed')),
  });
  return mutate;
}
