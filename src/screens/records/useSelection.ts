import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { useAndroidBack } from '../../components/useAndroidBack';
import { t } from '../../i18n';
import { useStorage } from '../../providers/StorageProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { listSheetIds, type SheetFilter } from '../../storage/sheetListRepository';

export interface Selection {
  /** Null while the list is not in selection mode. */
  ids: ReadonlySet<string> | null;
  startSelection: () => void;
  endSelection: () => void;
  toggleSheet: (sheetId: string) => void;
  /** Adds every sheet that matches the filter, loaded or not. */
  selectAllMatches: () => void;
}

export function useSelection(filter: SheetFilter): Selection {
  const { database } = useStorage();
  const showToast = useShowToast();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);

  const selectAll = useMutation({
    mutationFn: () => database.read((orm) => listSheetIds(orm, filter)),
    onSuccess: (matches) => setIds((current) => current && new Set([...current, ...matches])),
    onError: () => showToast(t('common.actionFailed')),
  });

  const toggleSheet = useCallback((sheetId: string) => {
    setIds((current) => {
      const next = new Set(current);
      if (!next.delete(sheetId)) next.add(sheetId);
      return next;
    });
  }, []);

  useAndroidBack(useIsFocused() && ids !== null, () => setIds(null));

  return {
    ids,
    toggleSheet,
    startSelection: () => setIds(new Set()),
    endSelection: () => setIds(null),
    selectAllMatches: () => selectAll.mutate(),
  };
}
