import * as ImagePicker from 'expo-image-picker';

import { hasErrorCode } from '../hasErrorCode';
import type { PhotoPicker, PickResult } from './photoPicker';

function getAssetUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

export function createExpoPhotoPicker(): PhotoPicker {
  let isPickerOpen = false;

  /** The native module tracks one call, so a call made during another counts as cancelled. */
  async function openPicker(
    requestPermission: () => Promise<ImagePicker.MediaLibraryPermissionResponse>,
    launchPicker: () => Promise<ImagePicker.ImagePickerResult>,
  ): Promise<PickResult> {
    if (isPickerOpen) return { outcome: 'cancelled' };
    isPickerOpen = true;
    try {
      const { granted, accessPrivileges } = await requestPermission();
      if (!granted && accessPrivileges !== 'limited') return { outcome: 'denied' };
      const uris = getAssetUris(await launchPicker());
      return uris.length > 0 ? { outcome: 'picked', uris } : { outcome: 'cancelled' };
    } catch (error) {
      // Before Android 10, launching the camera also asks for the storage permission.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { outcome: 'denied' };
      throw error;
    } finally {
      isPickerOpen = false;
    }
  }

  return {
    takePhoto: () =>
      openPicker(ImagePicker.requestCameraPermissionsAsync, () =>
        ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }),
      ),
    pickFromLibrary: ({ allowsMultiple }) =>
      openPicker(ImagePicker.requestMediaLibraryPermissionsAsync, () =>
        ImagePicker.launchImageLibraryAsync({
          mediaTypes: ['images'],
          allowsMultipleSelection: allowsMultiple,
          orderedSelection: allowsMultiple,
        }),
      ),
    async getPendingUris() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? getAssetUris(result) : [];
    },
  };
}
