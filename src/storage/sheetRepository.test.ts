import { sql } from 'drizzle-orm';

import {
  buildCircuit,
  buildCompleteSheet,
  buildDefect,
  buildPhoto,
  buildReading,
  buildSheet,
  buildSignature,
} from '../../test/builders';
import { createTestServices } from '../../test/services/createTestServices';
import { setReadingValue } from '../domain/readingEdits';
import type { Sheet } from '../domain/sheet';
import type { Database } from './database';
import { loadSheet, saveSheet } from './sheetRepository';
import { openStorage } from './storage';

let database: Database;

beforeEach(async () => {
  ({ database } = await openStorage(createTestServices()));
});

async function saveAndLoad(saved: Sheet | null, sheet: Sheet) {
  await database.write((orm) => saveSheet(orm, saved, sheet));
  return database.read((orm) => loadSheet(orm, sheet.id));
}

async function countRowChanges() {
  const [row] = await database.read((orm) => orm.values<[number]>(sql`select total_changes()`));
  return row![0];
}

it('reads back every collection of a sheet', async () => {
  const sheet = buildCompleteSheet({
    circuits: [buildCircuit()],
    defects: [buildDefect()],
    photos: [buildPhoto()],
    parts: [{ id: 'part', description: 'Gland', qty: 2, unitCost: 12.5 }],
    instruments: [{ id: 'mft', model: 'MFT1741', serialNo: '1', calibrationDueDate: '2027-06-01' }],
    signatures: [buildSignature()],
  });
  expect(await saveAndLoad(null, sheet)).toEqual(sheet);
});

it('keeps any text as text', async () => {
  const site = `Café 変電所 ⚡ <b>&"'); DROP TABLE sheets; --`;
  expect((await saveAndLoad(null, buildSheet({ site }))).site).toBe(site);
});

it('keeps the readings when only a field changes', async () => {
  const saved = await saveAndLoad(null, buildCompleteSheet());
  expect((await saveAndLoad(saved, { ...saved, site: 'Plant C' })).readings).toHaveLength(1);
});

it('stores a removal, an insertion and a new order together', async () => {
  const [a, b, c, d] = ['a', 'b', 'c', 'd'].map((id) => buildReading({ id }));
  const saved = buildSheet({ readings: [a!, b!, c!] });
  await saveAndLoad(null, saved);

  const { readings } = await saveAndLoad(saved, { ...saved, readings: [c!, d!, a!] });

  expect(readings.map(({ id }) => id)).toEqual(['c', 'd', 'a']);
});

it.each([5, 500])('changes two rows for one value among %d readings', async (length) => {
  const readings = Array.from({ length }, () => buildReading());
  const saved = await saveAndLoad(null, buildSheet({ readings }));
  const changesBefore = await countRowChanges();

  await saveAndLoad(saved, setReadingValue(saved, readings[2]!.id, { valueText: '250' }));

  // The sheet's row and the reading's row.
  expect((await countRowChanges()) - changesBefore).toBe(2);
});
