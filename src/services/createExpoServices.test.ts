import { Platform } from 'react-native';

import { createExpoServices } from './createExpoServices';
import { expoFileSystem } from './fileSystem/expoFileSystem';

jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-blob-util', () => {
  // The real package also throws on import where it is not linked.
  if (process.env.EXPO_OS !== 'ios') throw new Error('The native module is not available');
  return { ios: { excludeFromBackupKey: async (path: string) => mockExcludedPaths.add(path) } };
});

const mockExcludedPaths = new Set<string>();

it('excludes the documents directory from backup on iOS alone', () => {
  createExpoServices();

  expect([...mockExcludedPaths]).toEqual(
    Platform.select({ ios: ['/mock/document/'], android: [] }),
  );
});

it('deletes print output left by an earlier launch', async () => {
  await expoFileSystem.cache.writeBytes('Print/stale.pdf', new Uint8Array([1]));

  createExpoServices();

  expect(await expoFileSystem.cache.hasFile('Print/stale.pdf')).toBe(false);
});
