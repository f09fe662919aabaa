import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PendingPhoto } from '../../domain/settings';
import { t } from '../../i18n';
import { useDialogs } from '../../providers/DialogProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useSettingsActions, useSettingsStore } from '../../providers/SettingsProvider';
import { useImportPhotos } from './useImportPhotos';

/**
 * Collects the photo that was being taken when Android killed the app, or asks for a retake.
 * Returns whether the editor was opened for that purpose.
 */
export function usePendingPhotoRecovery(): boolean {
  const { photoPicker } = useServices();
  const settingsStore = useSettingsStore();
  const { updateSettings } = useSettingsActions();
  const { importPhotos } = useImportPhotos();
  const { showDialog } = useDialogs();
  const [pendingPhoto] = useState(() => settingsStore.getState().settings.pendingPhoto);

  const { mutate: recoverPhoto } = useMutation({
    async mutationFn({ defectId }: PendingPhoto) {
      updateSettings({ pendingPhoto: null });
      const uris = await photoPicker.getPendingUris();
      if (uris.length > 0) return importPhotos(uris, defectId);
      await showDialog({
        icon: 'camera-retake-outline',
        tone: 'warning',
        title: t('evidence.photos.interrupted.title'),
        message: t('evidence.photos.interrupted.message'),
        actions: [],
      });
    },
  });

  useEffect(() => {
    if (pendingPhoto) recoverPhoto(pendingPhoto);
  }, [pendingPhoto, recoverPhoto]);

  return pendingPhoto !== null;
}
