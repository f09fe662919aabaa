import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { usePickPhotos, type PhotoSource } from '../../hooks/usePickPhotos';
import { t } from '../../i18n';
import { useEditorActions, useEditorState } from '../../providers/EditorProvider';
import { useSettingsActions } from '../../providers/SettingsProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useImportPhotos, type ImportProgress } from './useImportPhotos';

export interface PhotoAdder {
  progress: ImportProgress | null;
  addPhotos: (source: PhotoSource) => void;
}

/** Picks photos for the open sheet. With `defectId` it picks one and links it to that defect. */
export function useAddPhotos(defectId: string | null): PhotoAdder {
  const sheetId = useEditorState((state) => (state.saveStatus === 'new' ? null : state.sheet.id));
  const isDraft = useEditorState((state) => state.sheet.status === 'draft');
  const { flushEdits, requestEdit } = useEditorActions();
  const pickPhotos = usePickPhotos({
    allowsMultiple: defectId === null,
    destination: { sheetId, defectId },
  });
  const { progress, importPhotos } = useImportPhotos();
  const { updateSettings } = useSettingsActions();
  const showToast = useShowToast();
  const isRunning = useRef(false);

  const { mutate } = useMutation({
    async mutationFn(source: PhotoSource) {
      // Asked after the camera, a dismissed warning would discard the only copy of the photo.
      if (!isDraft && !(await requestEdit((sheet) => ({ ...sheet, status: 'draft' })))) return;
      // Android can kill the app behind the camera, so everything is stored first.
      if (!(await flushEdits())) {
        showToast(t('evidence.photos.saveFirst'));
        return;
      }
      await importPhotos(await pickPhotos(source), defectId);
    },
    onError: () => showToast(t('common.actionFailed')),
    onSettled() {
      updateSettings({ pendingPhoto: null });
      isRunning.current = false;
    },
  });

  function addPhotos(source: PhotoSource): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(source);
  }

  return { progress, addPhotos };
}
