import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { hasErrorCode } from '../hasErrorCode';
import type { Sharing } from './sharing';

/** Leaves a shared file in the cache, since the recipient may read it after the call resolves. */
export const expoSharing: Sharing = {
  async shareFile({ cachePath, mimeType }) {
    try {
      await shareAsync(new File(Paths.cache, cachePath).uri, { mimeType });
    } catch (error) {
      // Android rejects a second call, such as a double tap, while its share sheet is open.
      if (!hasErrorCode(error, 'ERR_SHARING_IN_PROGRESS')) throw error;
    }
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
