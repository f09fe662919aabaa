import { expoFileSystem } from '../fileSystem/expoFileSystem';
import { expoDatabaseFiles } from './expoDatabaseFiles';

const { cache, documents } = expoFileSystem;

beforeEach(async () => {
  await documents.deleteDirectory('SQLite');
  await documents.deleteDirectory('recovery');
  await documents.writeBytes('SQLite/test.db', new Uint8Array([1]));
  await documents.writeBytes('SQLite/test.db-wal', new Uint8Array([2]));
});

it('copies the database and its write-ahead log to the cache and keeps the original', async () => {
  await expoDatabaseFiles.copyToCache('test.db', 'shared/a');

  expect([...(await cache.readBytes('shared/a/test.db'))]).toEqual([1]);
  expect([...(await cache.readBytes('shared/a/test.db-wal'))]).toEqual([2]);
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

it('moves the database and its write-ahead log back', async () => {
  await expoDatabaseFiles.moveToDocuments('test.db', 'recovery/a');

  await expoDatabaseFiles.moveFromDocuments('test.db', 'recovery/a');

  expect(await documents.listFiles('SQLite')).toEqual(['SQLite/test.db', 'SQLite/test.db-wal']);
});

it('lists the directories that databases were moved to', async () => {
  await expoDatabaseFiles.moveToDocuments('test.db', 'recovery/a');

  expect(await expoDatabaseFiles.listDirectories('recovery')).toEqual(['recovery/a']);
});
