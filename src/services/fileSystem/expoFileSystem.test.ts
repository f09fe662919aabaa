import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { createMemoryFileSystem } from '../../../test/services/memoryFileSystem';
import { expoFileSystem } from './expoFileSystem';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => jest.restoreAllMocks());

// The in-memory file system runs the same tests, so that it stays faithful to the adapter.
describe.each([
  ['expoFileSystem', expoFileSystem],
  ['the in-memory file system', createMemoryFileSystem()],
])('%s', (_name, fileSystem) => {
  const { documents, cache } = fileSystem;

  afterEach(async () => {
    await documents.deleteDirectory('photos');
    await fileSystem.clearCache();
  });

  it('creates missing parent directories on write', async () => {
    await documents.writeBytes('photos/2027/a.jpg', BYTES);

    expect([...(await documents.readBytes('photos/2027/a.jpg'))]).toEqual([1, 2, 3]);
  });

  it('refuses to overwrite a file', async () => {
    await documents.writeBytes('photos/a.jpg', BYTES);

    await expect(documents.writeBytes('photos/a.jpg', new Uint8Array([9]))).rejects.toThrow(
      'already exists',
    );
    expect([...(await documents.readBytes('photos/a.jpg'))]).toEqual([1, 2, 3]);
  });

  it('reads a range, up to the end of the file', async () => {
    await documents.writeBytes('photos/a.jpg', BYTES);

    expect([...(await documents.readRange('photos/a.jpg', 1, 10))]).toEqual([2, 3]);
  });

  it('writes appended chunks in order', async () => {
    await cache.writeStream('shared/a.megohm', (append) => append(BYTES).then(() => append(BYTES)));

    expect([...(await cache.readBytes('shared/a.megohm'))]).toEqual([1, 2, 3, 1, 2, 3]);
  });

  it('leaves no file after a failed stream', async () => {
    const stream = cache.writeStream('a.megohm', async (append) => {
      await append(BYTES);
      throw new Error('Cancelled');
    });

    await expect(stream).rejects.toThrow('Cancelled');
    expect(await cache.hasFile('a.megohm')).toBe(false);
  });

  it('measures a file, and gives null for a missing one', async () => {
    await documents.writeBytes('photos/a.jpg', BYTES);

    expect(await documents.getFileByteCount('photos/a.jpg')).toBe(3);
    expect(await documents.getFileByteCount('photos/b.jpg')).toBeNull();
  });

  it('measures a directory tree, and gives 0 for a missing one', async () => {
    await documents.writeBytes('photos/a.jpg', BYTES);
    await documents.writeBytes('photos/2027/b.jpg', BYTES);

    expect(await documents.getDirectoryByteCount('photos')).toBe(6);
    expect(await documents.getDirectoryByteCount('logos')).toBe(0);
  });

  it('moves an imported file out of the cache', async () => {
    await cache.writeBytes('picked.jpg', BYTES);

    await documents.importFile(await cache.getUri('picked.jpg'), 'photos/a.jpg');

    expect(await documents.hasFile('photos/a.jpg')).toBe(true);
    expect(await cache.hasFile('picked.jpg')).toBe(false);
  });

  it('refuses to import over an existing file', async () => {
    await cache.writeBytes('picked.jpg', BYTES);
    await documents.writeBytes('photos/a.jpg', BYTES);
    const sourceUri = await cache.getUri('picked.jpg');

    await expect(documents.importFile(sourceUri, 'photos/a.jpg')).rejects.toThrow('already exists');
  });

  it('throws when deleting a missing file', async () => {
    await expect(documents.deleteFile('photos/a.jpg')).rejects.toThrow('does not exist');
  });

  it('ignores a temporary file that is already gone', async () => {
    const uri = await cache.getUri('picked.jpg');

    await expect(fileSystem.deleteTemporaryFile(uri)).resolves.toBeUndefined();
  });

  it('lists the relative paths of the files directly in a directory', async () => {
    await documents.writeBytes('photos/a.jpg', BYTES);
    await documents.writeBytes('photos/2027/b.jpg', BYTES);

    expect(await documents.listFiles('photos')).toEqual(['photos/a.jpg']);
  });

  it('lists no files for a missing directory', async () => {
    expect(await documents.listFiles('photos')).toEqual([]);
  });

  it('clears the cache and keeps the documents', async () => {
    await cache.writeBytes('shared/Plant-B.pdf', BYTES);
    await documents.writeBytes('photos/a.jpg', BYTES);

    await fileSystem.clearCache();

    expect(await cache.hasFile('shared/Plant-B.pdf')).toBe(false);
    expect(await documents.hasFile('photos/a.jpg')).toBe(true);
  });
});

it('leaves no file after a failed write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(expoFileSystem.documents.writeBytes('a.pdf', BYTES)).rejects.toThrow('No space');
  expect(await expoFileSystem.documents.hasFile('a.pdf')).toBe(false);
});

it("clears expo-image's disk cache with the cache directory", async () => {
  jest.mocked(Image.clearDiskCache).mockClear();

  await expoFileSystem.clearCache();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

it.each([
  [0, 0],
  [null, null],
  [undefined, null],
])('reports an available disk space of %s as %s', async (availableDiskSpace, expected) => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableDiskSpace as number);

  expect(await expoFileSystem.getFreeByteCount()).toBe(expected);
});
