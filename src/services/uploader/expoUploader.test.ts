import { File } from 'expo-file-system';

import { expoFileSystem } from '../fileSystem/expoFileSystem';
import { expoUploader } from './expoUploader';
import type { UploadRequest } from './uploader';

const upload = jest.spyOn(File.prototype, 'upload');

function uploadFile(overrides: Partial<UploadRequest> = {}) {
  return expoUploader.uploadFile({
    url: 'https://handover.test/pdf',
    fileUri: 'file:///mock/cache/pack.pdf',
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
}

beforeAll(() => expoFileSystem.cache.writeBytes('pack.pdf', new Uint8Array(12)));

it('sends a PUT in a foreground session', async () => {
  await uploadFile();

  expect(upload).toHaveBeenLastCalledWith(
    'https://handover.test/pdf',
    expect.objectContaining({
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers: { Authorization: 'Bearer token' },
    }),
  );
});

it('resolves with the status and body of a refusal', async () => {
  upload.mockResolvedValueOnce({ status: 413, body: 'Too large', headers: {} });

  expect(await uploadFile()).toEqual({ status: 413, body: 'Too large' });
});

it('reports progress in bytes', async () => {
  const onProgress = jest.fn();

  await uploadFile({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(12, 12);
});

it('rejects when the signal is aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(uploadFile({ signal: controller.signal })).rejects.toThrow('aborted');
});
