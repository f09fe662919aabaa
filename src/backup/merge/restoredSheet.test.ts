import {
  buildRevision,
  createBackupOf,
  createPhone,
  type Records,
} from '../../../test/backupFixture';
import {
  buildCompleteSheet,
  buildDefect,
  buildReading,
  buildSignature,
} from '../../../test/builders';
import type { Sheet } from '../../domain/sheet';
import { sheets } from '../../storage/schema/sheets';

const FAILED_READINGS = [buildReading({ valueText: '0.4' })];

async function restoreRecords(records: Records) {
  const phone = await createPhone();
  await phone.restoreBytes(await createBackupOf(records));
  return phone.readState();
}

function buildSignedSheet(overrides: Partial<Sheet> = {}) {
  return buildCompleteSheet({ status: 'ready', signatures: [buildSignature()], ...overrides });
}

it('keeps an earned Accept, Ready status and signature', async () => {
  const sheet = buildSignedSheet();

  expect((await restoreRecords({ sheets: [sheet] })).sheets).toEqual([sheet]);
});

it.each([
  ['a failed reading', { readings: FAILED_READINGS }],
  ['an open critical defect', { defects: [buildDefect({ severity: 'critical' })] }],
])('withdraws an Accept that stands beside %s', async (_name, overrides) => {
  const state = await restoreRecords({ sheets: [buildSignedSheet(overrides)] });

  expect(state.sheets).toMatchObject([{ recommendation: null, status: 'draft', signatures: [] }]);
});

it('returns a Ready sheet without proven isolation to Draft', async () => {
  const state = await restoreRecords({ sheets: [buildSignedSheet({ zeroEnergyAt: null })] });

  expect(state.sheets).toMatchObject([{ status: 'draft', signatures: [] }]);
});

it('adds a corrected sheet only once', async () => {
  const backup = await createBackupOf({
    sheets: [buildSignedSheet({ readings: FAILED_READINGS })],
  });
  const phone = await createPhone();
  await phone.restoreBytes(backup);

  expect(await phone.restoreBytes(backup)).toMatchObject({ copyCount: 0, identicalSheetCount: 1 });
});

it('recomputes the results that the list shows', async () => {
  const source = await createPhone({ sheets: [buildCompleteSheet({ readings: FAILED_READINGS })] });
  const resultCounts = { pass: 9, fail: 0, notTested: 0, overridden: 0 };
  await source.storage.database.write((orm) =>
    orm.update(sheets).set({ resultCounts, isIncomplete: false }),
  );
  const phone = await createPhone();

  await phone.restoreBytes(await source.createBackup());

  expect(await phone.storage.database.read((orm) => orm.select().from(sheets))).toMatchObject([
    { resultCounts: { pass: 0, fail: 1 }, isIncomplete: true },
  ]);
});

it('marks a log entry Incomplete if it claims Accept beside a failure', async () => {
  const sheet = buildCompleteSheet({ readings: FAILED_READINGS });
  const revision = buildRevision(sheet);
  revision.sheets[0]!.isIncomplete = false;

  const { handovers } = await restoreRecords({ sheets: [sheet], handovers: [revision] });

  expect(handovers).toMatchObject([{ sheets: [{ isIncomplete: true }] }]);
});
