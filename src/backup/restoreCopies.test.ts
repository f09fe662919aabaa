import { buildRevision, createBackupOf, createPhone } from '../../test/backupFixture';
import { buildCompleteSheet } from '../../test/builders';
import type { Sheet } from '../domain/sheet';
import { restoredCopies } from '../storage/schema/restoredCopies';
import { countSheets, listSheets } from '../storage/sheetListRepository';

type Phone = Awaited<ReturnType<typeof createPhone>>;

const ACCEPTED = buildCompleteSheet({
  number: 'TS-270108-K4Q9',
  updatedAt: '2027-01-08T09:00:00.000+10:00',
});
const REJECTED: Sheet = {
  ...ACCEPTED,
  recommendation: 'reject',
  updatedAt: '2027-01-09T09:00:00.000+10:00',
};

async function restoreBeside(stored: Sheet, restored: Sheet) {
  const phone = await createPhone({ sheets: [stored] });
  const backup = await createBackupOf({ sheets: [restored] });
  await phone.restoreBytes(backup);
  const copy = (await phone.readState()).sheets.find(({ id }) => id !== stored.id)!;
  return { phone, backup, copy };
}

async function listSummaries({ storage }: Phone, search = '') {
  const filter = { search, status: 'all' } as const;
  return (await storage.database.read((orm) => listSheets(orm, filter, null))).summaries;
}

it('lists the source of a copy with that copy only', async () => {
  const { phone } = await restoreBeside(REJECTED, ACCEPTED);

  expect((await listSummaries(phone)).map(({ copySource }) => copySource)).toEqual([
    undefined,
    { number: 'TS-270108-K4Q9', updatedAt: '2027-01-08T09:00:00.000+10:00' },
  ]);
});

it.each([
  ['the original', REJECTED, ACCEPTED],
  ['the copy', ACCEPTED, REJECTED],
])('lists %s first if it was edited last', async (_name, stored, restored) => {
  const { phone } = await restoreBeside(stored, restored);

  expect(await listSummaries(phone)).toMatchObject([
    { recommendation: 'reject' },
    { recommendation: 'accept' },
  ]);
});

it('finds a copy by the number of its source', async () => {
  const { phone, copy } = await restoreBeside(REJECTED, ACCEPTED);

  expect(await listSummaries(phone, 'plant TS-270108-K4Q9')).toMatchObject([
    { id: REJECTED.id },
    { id: copy.id },
  ]);
});

it.each([
  ['k4q9', 2],
  ['TS-260108', 0],
])('counts the matches of "%s" as %i', async (search, expected) => {
  const { phone } = await restoreBeside(REJECTED, ACCEPTED);

  expect((await phone.storage.database.read((orm) => countSheets(orm, search))).all).toBe(expected);
});

it('skips a copy that returns to the phone with its identical source', async () => {
  const { phone: lead, copy } = await restoreBeside(REJECTED, ACCEPTED);
  const fitter = await createPhone({ sheets: [ACCEPTED] });

  await fitter.restoreBytes(await lead.createSheetFile([copy.id]));

  expect((await fitter.readState()).sheets).toEqual([ACCEPTED]);
});

it('adds a returning copy that was edited', async () => {
  const { copy } = await restoreBeside(REJECTED, ACCEPTED);
  const edited = { ...copy, site: 'Plant C' };
  const fitter = await createPhone({ sheets: [ACCEPTED] });

  await fitter.restoreBytes(await createBackupOf({ sheets: [edited] }));

  expect((await fitter.readState()).sheets).toEqual([ACCEPTED, edited]);
});

it('recognises an earlier copy whose hash another version computed', async () => {
  const { phone, backup } = await restoreBeside(REJECTED, ACCEPTED);
  await phone.storage.database.write((orm) =>
    orm.update(restoredCopies).set({ sourceContentHash: 'earlier-hash' }),
  );

  expect(await phone.restoreBytes(backup)).toMatchObject({ copyCount: 0, identicalSheetCount: 1 });
});

describe("a backup of a sheet and the phone's copy of it, each with revision 1", () => {
  async function restoreBoth() {
    const { phone, copy } = await restoreBeside(REJECTED, ACCEPTED);
    const handovers = [buildRevision(ACCEPTED), buildRevision(copy)];
    const backup = await createBackupOf({ sheets: [ACCEPTED, copy], handovers });
    await phone.restoreBytes(backup);
    return { phone, handovers, backup };
  }

  it('restores both PDFs', async () => {
    const { phone, handovers } = await restoreBoth();

    expect((await phone.readState()).handovers).toMatchObject(
      handovers.map(({ sha256 }) => ({ revision: 1, sha256 })),
    );
  });

  it('adds nothing on a second restore', async () => {
    const { phone, backup } = await restoreBoth();
    const before = await phone.readState();

    await phone.restoreBytes(backup);

    expect(await phone.readState()).toEqual(before);
  });
});
