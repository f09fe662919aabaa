import { buildRevision, createPhone } from '../../test/backupFixture';
import { buildSheet } from '../../test/builders';
import { createExportFixture } from '../../test/exportFixture';
import { createTestServices } from '../../test/services/createTestServices';
import { createVersion1Database } from '../../test/version1Database';
import { issuePack } from '../export/issuePack';
import { issueRevision } from '../export/issueRevision';
import { listHandovers, listPackSheets, recordExport } from './handoverRepository';
import { DATABASE_FILE_NAME, type Storage } from './storage';

/** Returns a phone that issued one revision at each of `dates`, in order, titled with its date. */
async function createPhoneWithLog(dates: string[]) {
  const sheets = dates.map((date) => buildSheet({ board: date }));
  const phone = await createPhone({ sheets });
  for (const sheet of sheets) {
    const issuedAt = `${sheet.board}T09:00:00.000+10:00`;
    const entry = { ...buildRevision(sheet), issuedAt };
    await phone.storage.database.write((orm) => recordExport(orm, [sheet], [entry], issuedAt));
  }
  return phone;
}

async function listTitles({ database }: Storage) {
  const page = await database.read((orm) => listHandovers(orm, null));
  return page.handovers.map((handover) => handover.title);
}

describe('listHandovers', () => {
  it('keeps the order of issue after the clock was set back', async () => {
    const { storage } = await createPhoneWithLog(['2027-01-08', '2020-01-01']);

    expect(await listTitles(storage)).toEqual(['2020-01-01', '2027-01-08']);
  });

  it('merges restored entries by time, and keeps the order of each phone', async () => {
    const source = await createPhoneWithLog(['2027-01-02', '2019-01-01']);
    const phone = await createPhoneWithLog(['2027-01-01', '2027-01-03', '2020-01-01']);

    await phone.restoreBytes(await source.createBackup());

    expect(await listTitles(phone.storage)).toEqual([
      '2020-01-01',
      '2027-01-03',
      '2019-01-01',
      '2027-01-02',
      '2027-01-01',
    ]);
  });

  it('lists an entry of a version 1 database above an older restored one', async () => {
    const services = createTestServices();
    await createVersion1Database(await services.sqlite.openConnection(DATABASE_FILE_NAME));
    const phone = await createPhone({}, services);
    const source = await createPhoneWithLog(['2026-06-01']);

    await phone.restoreBytes(await source.createBackup());

    expect(await listTitles(phone.storage)).toEqual(['DB-03 · Lighting', '2026-06-01']);
  });

  it('names the sheets of each entry that have a later revision', async () => {
    const sheets = [buildSheet({ id: 'edited' }), buildSheet({ id: 'unedited' })];
    const { job, readLog, updateSheet } = await createExportFixture(sheets);
    await issuePack(job, { title: '', sheetIds: ['edited', 'unedited'] });
    await updateSheet('edited', { circuit: '12' });

    await issueRevision(job, 'edited');

    const supersededSheets = [{ id: 'edited', revision: 1, latestRevision: 2 }];
    expect(await readLog()).toMatchObject([
      { sheetId: 'edited', revision: 2, supersededSheets: [] },
      { sheetId: null, supersededSheets },
      { sheetId: 'unedited', supersededSheets: [] },
      { sheetId: 'edited', revision: 1, supersededSheets },
    ]);
  });

  it('pages through the log from the latest entry', async () => {
    const sheets = Array.from({ length: 22 }, (_, index) =>
      buildSheet({ board: `DB-${index + 1}` }),
    );
    const { job, storage } = await createExportFixture(sheets);
    for (const sheet of sheets) await issueRevision(job, sheet.id);

    const first = await storage.database.read((orm) => listHandovers(orm, null));
    const second = await storage.database.read((orm) => listHandovers(orm, first.nextCursor));

    expect(first.handovers[0]?.title).toBe('DB-22');
    expect(second).toMatchObject({
      handovers: [{ title: 'DB-2' }, { title: 'DB-1' }],
      nextCursor: null,
    });
  });
});

describe('listPackSheets', () => {
  it('returns only the selected sheets, by site and then by board number', async () => {
    const { storage } = await createExportFixture([
      buildSheet({ id: 'third', board: 'DB-10' }),
      buildSheet({ id: 'second', board: 'db-2' }),
      buildSheet({ id: 'first', site: 'Plant A', board: 'MSB' }),
      buildSheet({ id: 'unselected' }),
    ]);

    const sheets = await storage.database.read((orm) =>
      listPackSheets(orm, ['third', 'second', 'first', 'deleted']),
    );

    expect(sheets.map((sheet) => sheet.id)).toEqual(['first', 'second', 'third']);
  });
});
