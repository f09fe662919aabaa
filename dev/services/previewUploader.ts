import type { Uploader } from '../../src/services/uploader/uploader';
import { fetchBlob } from './fetchBlob';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export const previewUploader: Uploader = {
  async uploadFile({ url, fileUri, headers, signal, onProgress }) {
    const body = await fetchBlob(fileUri);
    signal.throwIfAborted();

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded, total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new TypeError('The upload failed with a network error'));
      request.onabort = () => reject(new DOMException('The upload was aborted', 'AbortError'));
      signal.addEventListener('abort', () => request.abort(), { once: true });
      request.send(body);
    });
  },
};
