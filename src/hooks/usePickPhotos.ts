import type { PendingPhoto } from '../domain/settings';
import { t } from '../i18n';
import { useDialogs } from '../providers/DialogProvider';
import { useServices } from '../providers/ServicesProvider';
import { useSettingsActions } from '../providers/SettingsProvider';
import type { PickResult } from '../services/photoPicker/photoPicker';
import { isStorageLow } from '../storage/photoFiles';

export type PhotoSource = 'camera' | 'library';

interface PickOptions {
  allowsMultiple: boolean;
  /**
   * Stored as `pendingPhoto`, because Android can kill the app behind the picker. The caller
   * clears it once it has imported the picked files.
   */
  destination: PendingPhoto | null;
}

/**
 * Returns a function that opens the camera or the library and resolves to the picked files. Low
 * storage and a denied permission are explained to the user, and give no files.
 */
export function usePickPhotos({
  allowsMultiple,
  destination,
}: PickOptions): (source: PhotoSource) => Promise<string[]> {
  const { fileSystem, photoPicker, systemSettings } = useServices();
  const { updateSettings, flushSettings } = useSettingsActions();
  const { showDialog } = useDialogs();

  async function openPicker(source: PhotoSource): Promise<PickResult> {
    updateSettings({ pendingPhoto: destination });
    await flushSettings();
    const result =
      source === 'camera'
        ? await photoPicker.takePhoto()
        : await photoPicker.pickFromLibrary({ allowsMultiple });
    if (result.outcome !== 'picked') updateSettings({ pendingPhoto: null });
    return result;
  }

  function explainDenial(source: PhotoSource): Promise<'library' | 'settings' | null> {
    const settings = { value: 'settings', label: t('evidence.photos.openSettings') } as const;
    const library = { value: 'library', label: t('evidence.photos.chooseFromLibrary') } as const;
    return showDialog<'library' | 'settings'>({
      icon: source === 'camera' ? 'camera-off-outline' : 'image-off-outline',
      tone: 'warning',
      title: t(`evidence.photos.${source}Denied.title`),
      message: t(`evidence.photos.${source}Denied.message`),
      actions: source === 'camera' ? [library, { ...settings, variant: 'tonal' }] : [settings],
    });
  }

  async function pickPhotos(source: PhotoSource): Promise<string[]> {
    if (await isStorageLow(fileSystem)) {
      await showDialog({
        icon: 'alert-outline',
        tone: 'warning',
        title: t('evidence.photos.lowStorage.title'),
        message: t('evidence.photos.lowStorage.message'),
        actions: [],
      });
      return [];
    }

    const result = await openPicker(source);
    if (result.outcome === 'picked') return result.uris;
    if (result.outcome === 'cancelled') return [];

    const choice = await explainDenial(source);
    if (choice === 'settings') await systemSettings.openAppSettings();
    return choice === 'library' ? pickPhotos('library') : [];
  }

  return pickPhotos;
}
