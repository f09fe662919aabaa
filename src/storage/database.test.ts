import { sql } from 'drizzle-orm';

import { buildReading, buildSheet } from '../../test/builders';
import { createMemorySqlite } from '../../test/services/memorySqlite';
import { isCorruptionError } from './corruption';
import { openDatabase } from './database';
import { findSheet, saveSheet } from './sheetRepository';

const sqlite = createMemorySqlite();
const PAGE_BYTE_COUNT = 4096;

it('rolls back a write that fills the disk, and stores it once there is space', async () => {
  const database = await openDatabase(await sqlite.openMemoryConnection());
  const sheet = buildSheet({ readings: Array.from({ length: 200 }, () => buildReading()) });
  const writeSheet = () => database.write((orm) => saveSheet(orm, null, sheet));
  await database.read((orm) => orm.run(sql`PRAGMA max_page_count = 1`));

  await expect(writeSheet()).rejects.toHaveProperty('cause.message', 'database or disk is full');
  expect(await database.read((orm) => findSheet(orm, sheet.id))).toBeNull();

  await database.read((orm) => orm.run(sql`PRAGMA max_page_count = 10000`));
  await writeSheet();
  expect(await database.read((orm) => findSheet(orm, sheet.id))).toEqual(sheet);
});

it('reports a corrupt page when a later read reaches it', async () => {
  const sheet = buildSheet({ readings: [buildReading({ note: 'On the damaged page' })] });
  const connection = await sqlite.openMemoryConnection();
  await (await openDatabase(connection)).write((orm) => saveSheet(orm, null, sheet));
  const bytes = Buffer.from(await connection.serializeDatabase());
  const pageIndex = Math.floor(bytes.indexOf('On the damaged page') / PAGE_BYTE_COUNT);
  bytes.fill(0xff, pageIndex * PAGE_BYTE_COUNT, (pageIndex + 1) * PAGE_BYTE_COUNT);
  const onCorruption = jest.fn();
  const database = await openDatabase(await sqlite.openMemoryConnection(bytes), onCorruption);

  await expect(database.read((orm) => findSheet(orm, sheet.id))).rejects.toThrow();

  expect(onCorruption).toHaveBeenCalledTimes(1);
});

it('fails to open a file that is not a database with a corruption error', async () => {
  const connection = await sqlite.openMemoryConnection(new Uint8Array(8192).fill(7));

  expect(isCorruptionError(await openDatabase(connection).catch((error) => error))).toBe(true);
});

it('does not mistake text in a failed query for corruption', async () => {
  const onCorruption = jest.fn();
  const database = await openDatabase(await sqlite.openMemoryConnection(), onCorruption);
  const query = sql`insert into absent values (${'file is not a database'})`;

  await expect(database.write((orm) => orm.run(query))).rejects.toThrow();

  expect(onCorruption).not.toHaveBeenCalled();
});
