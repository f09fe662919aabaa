import fc from 'fast-check';

import { buildRevision, createBackupOf, createPhone } from '../../test/backupFixture';
import { buildPhoto, buildSheet } from '../../test/builders';
import { createTestServices } from '../../test/services/createTestServices';
import { TEST_JPEG } from '../../test/services/testImages';
import { createVersion1Database } from '../../test/version1Database';
import { writeArchive } from './archive/archiveWriter';
import { BackupError } from './backupJob';

const SHEET = buildSheet({ photos: [buildPhoto({ fileUri: 'photos/a.jpg' })] });
const RECORDS = { sheets: [SHEET], handovers: [buildRevision(SHEET)] };

/** Returns a file with valid checksums, whose segment is the version 1 database after `script`. */
async function buildVersion1Backup(script = '') {
  const services = createTestServices();
  const connection = await services.sqlite.openMemoryConnection();
  await createVersion1Database(connection);
  await connection.executeScript(script);
  const segment = await connection.serializeDatabase();
  await writeArchive(services, 'old.megohm', (writer) => writer.addSegment(segment));
  return services.fileSystem.cache.readBytes('old.megohm');
}

function replaceText(bytes: Uint8Array, text: string, replacement: string) {
  return Buffer.from(Buffer.from(bytes).toString('latin1').replace(text, replacement), 'latin1');
}

async function expectRefusal(bytes: Uint8Array, reason: string) {
  await expect((await createPhone()).inspectBytes(bytes)).rejects.toMatchObject({ reason });
}

it('counts what a restore would add, and changes nothing', async () => {
  const phone = await createPhone();
  const before = await phone.readState();

  const { counts } = await phone.inspectBytes(await createBackupOf(RECORDS));

  expect(counts).toMatchObject({ newSheetCount: 1, copyCount: 0, photoCount: 1, pdfCount: 1 });
  expect(await phone.readState()).toEqual(before);
});

it.each([
  ['a photo', TEST_JPEG],
  ['a short text file', Buffer.from('notes')],
  ['a SQLite database', Buffer.from('SQLite format 3\0'.padEnd(4096))],
])('refuses %s as foreign', (_name, bytes) => expectRefusal(bytes, 'foreign'));

it('refuses a file of 0 bytes as empty', () => expectRefusal(new Uint8Array(), 'empty'));

it('refuses a file with trailing bytes as corrupt', async () => {
  await expectRefusal(Buffer.concat([await createBackupOf(RECORDS), Buffer.alloc(512)]), 'corrupt');
});

it.each([7, 18, 5000, -100, -1])(
  'refuses a file that ends at byte %i as truncated',
  async (end) => {
    await expectRefusal((await createBackupOf(RECORDS)).slice(0, end), 'truncated');
  },
);

it.each([
  ['a newer format version', 'BACKUP 001', 'BACKUP 002', 'newer'],
  ['a changed row', 'Plant B', 'Plant X', 'corrupt'],
  ['a changed photo', 'photos/a.jpghandovers/', 'photos/x.jpghandovers/', 'corrupt'],
  ['a changed manifest', '"createdAt":"2', '"createdAt":"3', 'corrupt'],
  ['bytes missing in the middle', 'Plant B', '', 'corrupt'],
])('refuses %s', async (_name, text, replacement, reason) => {
  await expectRefusal(replaceText(await createBackupOf(RECORDS), text, replacement), reason);
});

it('refuses a newer schema version', async () => {
  await expectRefusal(await buildVersion1Backup('PRAGMA user_version = 999'), 'newer');
});

it.each([
  "UPDATE photos SET file_uri = 'photos/../SQLite/megohm.db'",
  "UPDATE photos SET file_uri = 'photos/%2e%2e%2fa.jpg'",
  "UPDATE photos SET file_uri = 'file:///documents/photos/a.jpg'",
  "UPDATE handovers SET file_path = 'recovery/a.pdf'",
  "UPDATE sheets SET recommendation = 'approved'",
  "UPDATE sheets SET test_date = 'yesterday'",
  "UPDATE readings SET pass_limit = '{'",
  `UPDATE readings SET pass_limit = '{"limitType":"min"}'`,
  'DROP TABLE readings',
  'CREATE VIEW extra AS SELECT 1',
  'CREATE TRIGGER extra AFTER INSERT ON sheets BEGIN SELECT 1; END',
])('refuses valid checksums over rows edited by: %s', async (script) => {
  await expectRefusal(await buildVersion1Backup(script), 'corrupt');
});

it.each([
  `INSERT INTO settings VALUES ('company', '{"logoPath":"../a.png"}')`,
  `INSERT INTO settings VALUES ('limits', '{"continuity":null}')`,
  "INSERT INTO settings VALUES ('limits', '{')",
])('offers the sheets without the settings after: %s', async (script) => {
  const phone = await createPhone();

  expect(await phone.inspectBytes(await buildVersion1Backup(script))).toMatchObject({
    counts: { newSheetCount: 1 },
    hasSettings: false,
    hasInvalidSettings: true,
  });
});

it('reports no withdrawal for an unsigned draft', async () => {
  const phone = await createPhone();

  expect((await phone.inspectBytes(await createBackupOf(RECORDS))).withdrawnSheets).toEqual([]);
});

it('refuses a file in which any one bit is flipped', async () => {
  const backup = await createBackupOf(RECORDS);
  const phone = await createPhone();
  const lastIndex = backup.length - 1;
  const anyIndex = fc.oneof(
    fc.nat(17),
    fc.nat(lastIndex),
    fc.integer({ min: lastIndex - 700, max: lastIndex }),
  );

  await fc.assert(
    fc.asyncProperty(anyIndex, fc.nat(7), async (index, bit) => {
      const damaged = backup.slice();
      damaged[index]! ^= 1 << bit;
      await expect(phone.inspectBytes(damaged)).rejects.toThrow(BackupError);
    }),
    { seed: 6, numRuns: 150 },
  );
});
