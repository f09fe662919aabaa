import { expoFileSystem } from '../fileSystem/expoFileSystem';
import { expoDatabaseFiles } from './expoDatabaseFiles';

const { cache, documents } = expoFileSystem;

beforeEach(async () => {
  await documents.deleteDirectory('SQLite');
  await documents.writeBytes('SQLite/test.db', new Uint8Array([1]));
  await documents.writeBytes('SQLite/test.db-wal', new Uint8Array([2]));
});

it('copies the database to the cache and keeps the original', async () => {
  await expoDatabaseFiles.copyToCache('test.db', 'shared/a/test.db');

  expect([...(await cache.readBytes('shared/a/test.db'))]).toEqual([1]);
  expect(await documents.hasFile('SQLite/test.db')).toBe(true);
});

it('moves the database together with its write-ahead log', async () => {
  await expoDatabaseFiles.moveToDocuments('test.db', 'recovery/a');

  expect(await documents.listFiles('recovery/a')).toEqual([
    'recovery/a/test.db',
    'recovery/a/test.db-wal',
  ]);
  expect(await documents.listFiles('SQLite')).toEqual([]);
});
