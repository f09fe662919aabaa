import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createParentDirectory } from '../fileSystem/expoFileSystem';
import type { FilePicker } from './filePicker';

export const expoFilePicker: FilePicker = {
  async pickFile(cachePath) {
    const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!pickedFile) return false;

    const destination = new File(Paths.cache, cachePath);
    createParentDirectory(destination);
    // iOS returns a temporary copy, whereas Android returns the user's own file.
    await (Platform.OS === 'ios' ? pickedFile.move(destination) : pickedFile.copy(destination));
    return true;
  },
};
