import { buildSheet } from '../../test/builders';
import { createExportFixture } from '../../test/exportFixture';
import { issueRevision } from '../export/issueRevision';
import { listHandovers, listPackSheets } from './handoverRepository';

describe('listHandovers', () => {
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
