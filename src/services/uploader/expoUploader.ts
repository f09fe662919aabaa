import { File } from 'expo-file-system';

import type { Uploader } from './uploader';

/** Streams the file from disk, so its bytes never enter the JavaScript heap. */
export const expoUploader: Uploader = {
  async uploadFile({ url, fileUri, headers, signal, onProgress }) {
    const { status, body } = await new File(fileUri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      // The default iOS background session waits for a connection instead of failing offline.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    });
    return { status, body };
  },
};
