import { buildPack, buildRevision, createBackupOf, createPhone } from '../../test/backupFixture';
import { buildCompleteSheet, buildPhoto, buildSheet } from '../../test/builders';
import { deleteSheet } from '../storage/deletion';

const SHEET = buildCompleteSheet({ photos: [buildPhoto({ fileUri: 'photos/a.jpg' })] });
const REVISION = buildRevision(SHEET);
const PACK = buildPack(SHEET);
const RECORDS = { sheets: [SHEET], handovers: [REVISION, PACK] };
const NO_ADDITIONS = { newSheetCount: 0, copyCount: 0, photoCount: 0, pdfCount: 0 };

it('keeps the order of sheets and of the log across segments', async () => {
  const sheets = Array.from({ length: 230 }, (_, index) => buildSheet({ board: `DB-${index}` }));
  const handovers = [buildRevision(sheets[229]!), buildPack(sheets[5]!), buildRevision(sheets[0]!)];
  const phone = await createPhone();

  await phone.restoreBytes(await createBackupOf({ sheets, handovers }));

  expect(await phone.readState()).toMatchObject({ sheets, handovers });
});

it('keeps a sheet whose photo file the backup lacks', async () => {
  const source = await createPhone(RECORDS);
  await source.storage.documents.deleteFile('photos/a.jpg');
  const phone = await createPhone();

  const counts = await phone.restoreBytes(await source.createBackup());

  expect(counts).toMatchObject({ photoCount: 0, missingFileCount: 1 });
  expect((await phone.readState()).sheets).toEqual([SHEET]);
});

it('does not let a new sheet claim the photo file of another sheet', async () => {
  const other = buildSheet({ photos: SHEET.photos });
  const phone = await createPhone({ sheets: [SHEET] });
  await phone.restoreBytes(await createBackupOf({ sheets: [other] }));

  await deleteSheet(phone.storage, other.id);

  expect((await phone.readState()).files).toEqual({ 'photos/a.jpg': 'photos/a.jpg' });
});

it('leaves no row and no file after a cancel', async () => {
  const phone = await createPhone();
  const before = await phone.readState();
  const { importFile } = phone.storage.documents;
  phone.storage.documents.importFile = (uri, path) =>
    importFile(uri, path).then(() => phone.controller.abort());

  await expect(phone.restoreBytes(await createBackupOf(RECORDS))).rejects.toThrow();

  expect(await phone.readState()).toEqual(before);
});

it('refuses to fill the disk', async () => {
  const phone = await createPhone();
  phone.services.fileSystem.getFreeByteCount = async () => 1_000_000;

  await expect(phone.restoreBytes(await createBackupOf(RECORDS))).rejects.toMatchObject({
    reason: 'insufficientSpace',
  });
});

describe('an identical sheet', () => {
  it('is skipped, and keeps its own status', async () => {
    const phone = await createPhone(RECORDS);
    const before = await phone.readState();
    const backup = await createBackupOf({ ...RECORDS, sheets: [{ ...SHEET, status: 'ready' }] });

    expect(await phone.restoreBytes(backup)).toMatchObject({
      ...NO_ADDITIONS,
      identicalSheetCount: 1,
    });
    expect(await phone.readState()).toEqual(before);
  });

  it('gains the revisions that the phone lacks', async () => {
    const handovers = [REVISION, buildRevision(SHEET, 2)];
    const phone = await createPhone({ sheets: [SHEET], handovers: [REVISION] });

    await phone.restoreBytes(await createBackupOf({ sheets: [SHEET], handovers }));

    expect((await phone.readState()).handovers).toEqual(handovers);
  });

  it('is copied if the backup has another PDF under the same revision number', async () => {
    const phone = await createPhone({ sheets: [SHEET], handovers: [REVISION] });
    const other = buildRevision(SHEET);

    await phone.restoreBytes(await createBackupOf({ sheets: [SHEET], handovers: [other] }));

    const { handovers, copyOrigins } = await phone.readState();
    expect(handovers).toMatchObject([
      REVISION,
      { sheetId: copyOrigins[0]!.sheetId, revision: 1, sha256: other.sha256 },
    ]);
  });

  it('gets back the photo, revision and pack files that the phone lost', async () => {
    const phone = await createPhone(RECORDS);
    const before = await phone.readState();
    const backup = await phone.createBackup();
    for (const path of Object.keys(before.files)) await phone.storage.documents.deleteFile(path);

    expect(await phone.restoreBytes(backup)).toMatchObject({ photoCount: 1, pdfCount: 2 });
    expect(await phone.readState()).toEqual(before);
  });
});

describe('a sheet that differs', () => {
  async function restoreDifferingSheet() {
    const phone = await createPhone(RECORDS);
    const backup = await createBackupOf({ ...RECORDS, sheets: [{ ...SHEET, site: 'Plant C' }] });
    await phone.restoreBytes(backup);
    const state = await phone.readState();
    return { phone, backup, state, copy: state.sheets[0]! };
  }

  it('is kept beside a copy with a new id and number', async () => {
    const { state, copy } = await restoreDifferingSheet();

    expect(state.sheets).toEqual([expect.objectContaining({ site: 'Plant C' }), SHEET]);
    expect(copy.id).not.toBe(SHEET.id);
    expect(copy.number).not.toBe(SHEET.number);
    expect(copy.number).toMatch(/^TS-270108-\w{4}$/);
  });

  it('gives the copy unchanged files that outlive the original', async () => {
    const { phone, copy } = await restoreDifferingSheet();

    await deleteSheet(phone.storage, SHEET.id);

    const { files, handovers } = await phone.readState();
    const revision = handovers.find(({ sheetId }) => sheetId === copy.id)!;
    expect(files[copy.photos[0]!.fileUri]).toBe('photos/a.jpg');
    expect(files[revision.filePath]).toBe(REVISION.filePath);
    expect(revision).toMatchObject({ revision: 1, sha256: REVISION.sha256 });
  });

  it('adds nothing on a second restore', async () => {
    const { phone, backup, state } = await restoreDifferingSheet();

    expect(await phone.restoreBytes(backup)).toMatchObject(NO_ADDITIONS);
    expect(await phone.readState()).toEqual(state);
  });

  it('adds nothing on a phone that received the copy in a full backup', async () => {
    const { phone, backup } = await restoreDifferingSheet();
    const newPhone = await createPhone();
    await newPhone.restoreBytes(await phone.createBackup());

    expect(await newPhone.restoreBytes(backup)).toMatchObject(NO_ADDITIONS);
  });

  it('is copied again after the copy was deleted', async () => {
    const { phone, backup, copy } = await restoreDifferingSheet();
    await deleteSheet(phone.storage, copy.id);

    expect((await phone.restoreBytes(backup)).copyCount).toBe(1);
  });
});
