import { randomBytes } from 'node:crypto';

import { buildPack, buildRevision, createBackupOf, createPhone } from '../../test/backupFixture';
import { buildPhoto, buildSheet } from '../../test/builders';
import { deleteSharedFiles } from '../export/sharedFiles';
import { SERVER_CONNECTION_SECRET } from '../services/secretStore/secretStore';
import { deleteSheet } from '../storage/deletion';
import { writeFullBackup } from './writeBackup';

const SHEET = buildSheet({ photos: [buildPhoto({ fileUri: 'photos/a.jpg' })] });

function findTexts(bytes: Uint8Array, texts: string[]) {
  return texts.filter((text) => Buffer.from(bytes).includes(text));
}

it('leaves out a missing photo file and counts it', async () => {
  const { job, storage } = await createPhone({ sheets: [SHEET] });
  await storage.documents.deleteFile('photos/a.jpg');

  expect((await writeFullBackup(job, storage)).missingFileCount).toBe(1);
});

it('holds no upload key, pending photo or deleted sheet', async () => {
  const deleted = buildSheet({ site: 'Deleted site' });
  const settings = { pendingPhoto: { sheetId: 'pending-sheet', defectId: null } };
  const phone = await createPhone({ sheets: [SHEET, deleted], settings });
  await phone.services.secretStore.setSecret(SERVER_CONNECTION_SECRET, 'secret-key');
  await deleteSheet(phone.storage, deleted.id);

  const texts = ['Plant B', 'secret-key', 'pending-sheet', 'Deleted site'];
  expect(findTexts(await phone.createBackup(), texts)).toEqual(['Plant B']);
});

it('moves a 9 MB PDF in reads and writes of at most 1 MiB', async () => {
  const revision = buildRevision(SHEET);
  const phone = await createPhone({ sheets: [SHEET], handovers: [revision] });
  const { cache, documents } = phone.services.fileSystem;
  const pdf = randomBytes(9_000_000);
  await documents.deleteFile(revision.filePath);
  await documents.writeBytes(revision.filePath, pdf);
  const writeSizes: number[] = [];
  const { writeStream } = cache;
  cache.writeStream = (path, writeContents) =>
    writeStream(path, (append) =>
      writeContents((bytes) => {
        writeSizes.push(bytes.length);
        return append(bytes);
      }),
    );
  const readRange = jest.spyOn(cache, 'readRange');

  const backup = await phone.createBackup();
  await deleteSheet(phone.storage, SHEET.id);
  await phone.restoreBytes(backup);

  expect(Math.max(...writeSizes)).toBe(1_048_576);
  expect(Math.max(...readRange.mock.calls.map(([, , byteCount]) => byteCount))).toBe(1_048_576);
  expect(pdf.equals(await documents.readBytes(revision.filePath))).toBe(true);
});

it('reports progress up to 1', async () => {
  const phone = await createPhone({ sheets: [SHEET] });

  await phone.createBackup();

  expect(phone.job.onProgress.mock.calls).toEqual([[0.15], [0.3], [1]]);
});

it('leaves no file after a cancel', async () => {
  const phone = await createPhone({ sheets: [SHEET] });
  phone.job.onProgress.mockImplementation(() => phone.controller.abort());

  await expect(phone.createBackup()).rejects.toThrow();

  expect(phone.services.fileSystem.listAllFiles()).toEqual(['documents/photos/a.jpg']);
});

it('refuses to fill the disk', async () => {
  const phone = await createPhone({ sheets: [SHEET] });
  phone.services.fileSystem.getFreeByteCount = async () => 1_000_000;

  await expect(phone.createBackup()).rejects.toMatchObject({ reason: 'insufficientSpace' });
});

it('outlives the other shared files', async () => {
  const { job, storage, services } = await createPhone();
  const { file } = await writeFullBackup(job, storage);

  await deleteSharedFiles(services.fileSystem);

  expect(await services.fileSystem.cache.hasFile(file.cachePath)).toBe(true);
});

it('outlives a later file of selected sheets', async () => {
  const phone = await createPhone({ sheets: [SHEET] });
  const { file } = await writeFullBackup(phone.job, phone.storage);

  await phone.createSheetFile([SHEET.id]);

  expect(await phone.services.fileSystem.cache.hasFile(file.cachePath)).toBe(true);
});

it('is deleted by the next backup', async () => {
  const phone = await createPhone();
  const { file } = await writeFullBackup(phone.job, phone.storage);

  await phone.createBackup();

  expect(await phone.services.fileSystem.cache.hasFile(file.cachePath)).toBe(false);
});

describe('a file of selected sheets', () => {
  it('holds no other sheet, pack or setting in its bytes', async () => {
    const other = buildSheet({
      site: 'Other site',
      photos: [buildPhoto({ fileUri: 'photos/b.jpg' })],
    });
    const phone = await createPhone({
      sheets: [SHEET, other],
      handovers: [buildRevision(other), buildPack(SHEET)],
      settings: { defaultTechnician: 'Private name', serverUrl: 'https://private.example' },
    });

    const bytes = await phone.createSheetFile([SHEET.id]);

    const texts = [
      other.id,
      'Other site',
      'b.jpg',
      'Stage 1 pack',
      'Private name',
      'private.example',
    ];
    expect(findTexts(bytes, ['Plant B', ...texts])).toEqual(['Plant B']);
  });

  it('does not name the sheet that a restored copy came from', async () => {
    const phone = await createPhone({ sheets: [SHEET] });
    await phone.restoreBytes(await createBackupOf({ sheets: [{ ...SHEET, site: 'Plant C' }] }));
    const [copy] = (await phone.readState()).sheets;

    expect(findTexts(await phone.createSheetFile([copy!.id]), [SHEET.id])).toEqual([]);
  });

  it('restores with its photos and revisions, and offers no settings', async () => {
    const phone = await createPhone({ sheets: [SHEET], handovers: [buildRevision(SHEET)] });

    const inspection = await (
      await createPhone()
    ).inspectBytes(await phone.createSheetFile([SHEET.id]));

    expect(inspection).toMatchObject({
      hasSettings: false,
      counts: { newSheetCount: 1, photoCount: 1, pdfCount: 1 },
    });
  });
});
