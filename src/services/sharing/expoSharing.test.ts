import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { expoFileSystem } from '../fileSystem/expoFileSystem';
import { expoSharing } from './expoSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { cachePath: 'shared/DB-03.pdf', mimeType: 'application/pdf' };

it('shares a cached file with its extension and MIME type', async () => {
  await expoSharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/shared/DB-03.pdf', {
    mimeType: 'application/pdf',
  });
});

it('keeps the file for a recipient that reads it later', async () => {
  await expoFileSystem.cache.writeBytes('shared/DB-03.pdf', new Uint8Array([1]));

  await expoSharing.shareFile(FILE);

  expect(await expoFileSystem.cache.hasFile('shared/DB-03.pdf')).toBe(true);
});

it('ignores a call made while the share sheet is open', async () => {
  const error = Object.assign(new Error('In progress'), { code: 'ERR_SHARING_IN_PROGRESS' });
  jest.mocked(shareAsync).mockRejectedValueOnce(error);

  await expect(expoSharing.shareFile(FILE)).resolves.toBeUndefined();
});

it('rejects on any other failure', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('File is not readable'));

  await expect(expoSharing.shareFile(FILE)).rejects.toThrow('File is not readable');
});

it('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await expoSharing.shareText('Plant B');

  expect(share).toHaveBeenCalledWith({ message: 'Plant B' });
});
