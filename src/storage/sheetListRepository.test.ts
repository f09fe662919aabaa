import { buildSheet } from '../../test/builders';
import { createTestServices } from '../../test/services/createTestServices';
import type { Sheet } from '../domain/sheet';
import { countSheets, listRecentValues, listSheetIds, listSheets } from './sheetListRepository';
import { saveSheet } from './sheetRepository';
import { openStorage } from './storage';

async function createDatabase(sheets: Partial<Sheet>[]) {
  const { database } = await openStorage(createTestServices());
  for (const fields of sheets) {
    await database.write((orm) => saveSheet(orm, null, buildSheet(fields)));
  }
  return database;
}

const SHEETS: Partial<Sheet>[] = [
  { id: 'cafe', site: 'Café Øst', board: 'DB-01', number: 'TS-270108-K4Q9' },
  { id: 'percent', site: '100% Mill', board: 'MSB', status: 'ready' },
  { id: 'underscore', site: 'O’Neill Yard', board: 'DB_2', assetTag: 'M-204' },
  { id: 'cjk', site: '変電所 ⚡', board: 'DB-03' },
];

it.each([
  ['CAFE ost', ['cafe']],
  ['db-01  café', ['cafe']],
  ['270108-k4q9', ['cafe']],
  ['%', ['percent']],
  ['_', ['underscore']],
  ["o'neill", ['underscore']],
  ['m-204', ['underscore']],
  ['変電', ['cjk']],
  ['⚡', ['cjk']],
  ['nowhere', []],
])('finds %j in %j', async (search, expectedIds) => {
  const database = await createDatabase(SHEETS);
  const ids = await database.read((orm) => listSheetIds(orm, { search, status: 'all' }));
  expect(ids).toEqual(expectedIds);
});

it('filters by status', async () => {
  const database = await createDatabase(SHEETS);
  const ids = await database.read((orm) => listSheetIds(orm, { search: '', status: 'ready' }));
  expect(ids).toEqual(['percent']);
});

it('counts the matches of a search by status', async () => {
  const database = await createDatabase(SHEETS);
  const counts = await database.read((orm) => countSheets(orm, 'ill'));
  expect(counts).toEqual({ all: 2, draft: 1, ready: 1, exported: 0 });
});

it('continues with the oldest sheets on the second page', async () => {
  const database = await createDatabase(Array.from({ length: 22 }, (_, id) => ({ id: `${id}` })));
  const filter = { search: '', status: 'all' } as const;

  const firstPage = await database.read((orm) => listSheets(orm, filter, null));
  const secondPage = await database.read((orm) => listSheets(orm, filter, firstPage.nextCursor));

  expect(secondPage).toMatchObject({ summaries: [{ id: '1' }, { id: '0' }], nextCursor: null });
});

it('suggests each earlier site once, the latest first', async () => {
  const database = await createDatabase(['Mill', 'Yard', 'Mill ', ''].map((site) => ({ site })));
  expect(await database.read((orm) => listRecentValues(orm, 'site'))).toEqual(['Mill', 'Yard']);
});
