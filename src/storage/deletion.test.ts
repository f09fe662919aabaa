import { sql } from 'drizzle-orm';

import { buildPack, buildRevision, createPhone } from '../../test/backupFixture';
import { buildPhoto, buildSheet } from '../../test/builders';
import { deleteAllRecords, deleteOrphanedFiles, deleteSheet } from './deletion';
import { DATABASE_FILE_NAME } from './storage';

const SHEET = buildSheet({ photos: [buildPhoto({ fileUri: 'photos/a.jpg' })] });
const BYTES = new Uint8Array(1);

it('deletes a sheet with its photos and revisions, and keeps its packs', async () => {
  const pack = { ...buildPack(SHEET), filePath: 'handovers/pack.pdf' };
  const phone = await createPhone({ sheets: [SHEET], handovers: [buildRevision(SHEET), pack] });

  await deleteSheet(phone.storage, SHEET.id);

  expect(await phone.readState()).toMatchObject({ sheets: [], handovers: [pack] });
  expect(phone.services.fileSystem.listAllFiles()).toEqual(['documents/handovers/pack.pdf']);
});

it('leaves no text in the database file after deleting all data', async () => {
  const { services, storage } = await createPhone({ sheets: [SHEET] });

  await deleteAllRecords(storage);

  await services.databaseFiles.copyToCache(DATABASE_FILE_NAME, 'raw');
  const bytes = Buffer.from(await services.fileSystem.cache.readBytes('raw/megohm.db'));
  expect(bytes.includes('Plant B')).toBe(false);
});

describe('deleteOrphanedFiles', () => {
  it('deletes a file of an earlier launch that has no row', async () => {
    const { services, storage } = await createPhone({ sheets: [SHEET] });
    await services.fileSystem.documents.writeBytes('photos/orphan.jpg', BYTES);

    await deleteOrphanedFiles(storage);

    expect(services.fileSystem.listAllFiles()).toEqual(['documents/photos/a.jpg']);
  });

  it('keeps a new file whose row is not written yet', async () => {
    const { services, storage } = await createPhone();
    await storage.documents.writeBytes('photos/new.jpg', BYTES);

    await deleteOrphanedFiles(storage);

    expect(services.fileSystem.listAllFiles()).toEqual(['documents/photos/new.jpg']);
  });

  it('deletes nothing if a corrupt table omits rows without an error', async () => {
    const { services, storage } = await createPhone({ sheets: [SHEET] });
    await storage.database.read(async (orm) => {
      await orm.run(sql`PRAGMA writable_schema = ON`);
      await orm.run(sql`update sqlite_master
        set rootpage = (select rootpage from sqlite_master where name = 'defects')
        where name = 'photos'`);
    });
    const relaunched = await createPhone({}, services);

    await expect(deleteOrphanedFiles(relaunched.storage)).rejects.toThrow('quick_check');

    expect(services.fileSystem.listAllFiles()).toEqual(['documents/photos/a.jpg']);
  });
});
