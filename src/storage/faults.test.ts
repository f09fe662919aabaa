import {
  buildLink,
  buildPack,
  buildRevision,
  createBackupJob,
  createBackupOf,
  readState,
  storeRecords,
} from '../../test/backupFixture';
import {
  buildCompleteSheet,
  buildDefect,
  buildPhoto,
  buildReading,
  SHEET_CONTEXT,
} from '../../test/builders';
import { injectFault, sweepFaults, type Fault } from '../../test/faultInjection';
import { ACKNOWLEDGEMENT } from '../../test/linkFixture';
import { createTestServices } from '../../test/services/createTestServices';
import { TEST_JPEG } from '../../test/services/testImages';
import { inspectBackup } from '../backup/inspectBackup';
import { restoreBackup } from '../backup/restoreBackup';
import { addPhoto } from '../domain/photo';
import { duplicateSheet } from '../domain/sheetFactory';
import type { Services } from '../services/services';
import { deleteAllRecords, deleteOrphanedFiles, deleteSheet } from './deletion';
import { deletePack } from './handoverRepository';
import { storePhotoFile } from './photoFiles';
import { loadSheet, saveSheet } from './sheetRepository';
import { openStorage, type Storage } from './storage';

type Operation = (services: Services, storage: Storage) => Promise<void>;

const SHEET = buildCompleteSheet({ photos: [buildPhoto(), buildPhoto()] });
const PACK = buildPack(SHEET);
const REVISION = buildRevision(SHEET);
const PACK_LINK = buildLink(PACK);
const RECORDS = {
  sheets: [SHEET],
  handovers: [REVISION, PACK],
  links: [buildLink(REVISION), PACK_LINK],
};
const EDITED = { ...SHEET, site: 'Plant C', readings: [buildReading()], defects: [buildDefect()] };
let backupBytes: Uint8Array;

const OPERATIONS: Record<string, Operation> = {
  save: (_, { database }) => database.write((orm) => saveSheet(orm, SHEET, EDITED)),
  async 'add photo'(services, storage) {
    const { cache } = services.fileSystem;
    await cache.writeBytes('picked.jpg', TEST_JPEG);
    const photo = await storePhotoFile(services, storage, await cache.getUri('picked.jpg'));
    await storage.database.write((orm) => saveSheet(orm, SHEET, addPhoto(SHEET, photo, null)));
  },
  duplicate: ({ cryptography: { createId } }, { database }) =>
    database.write(async (orm) => {
      const source = await loadSheet(orm, SHEET.id);
      await saveSheet(orm, null, duplicateSheet(source, { ...SHEET_CONTEXT, createId }));
    }),
  'delete sheet': (_, storage) => deleteSheet(storage, SHEET.id),
  'delete pack': (_, storage) => deletePack(storage, PACK.id),
  'delete all': (_, storage) => deleteAllRecords(storage),
  async restore(services, storage) {
    const job = createBackupJob(services);
    await services.fileSystem.cache.writeBytes('picked.megohm', backupBytes);
    const inspection = await inspectBackup(job, storage.database, 'picked.megohm');
    await restoreBackup(job, storage, { inspection, includesSettings: true });
  },
};

beforeAll(async () => {
  // A fixed clock and sequential ids give every run of an operation the same result.
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'setImmediate', 'nextTick'] });
  const other = buildCompleteSheet({ board: 'DB-04', photos: [buildPhoto()] });
  const revision = buildRevision(EDITED);
  backupBytes = await createBackupOf({
    sheets: [EDITED, other],
    handovers: [revision, buildPack(other), PACK],
    links: [
      buildLink(revision),
      { ...PACK_LINK, status: 'changesRequested', acknowledgement: ACKNOWLEDGEMENT },
    ],
    settings: {
      company: { name: 'Volt Co', contactLine: '', licenceNo: '', logoPath: 'logos/a.png' },
    },
  });
});

/** Runs `operation`, relaunches, and returns the state after the start-up clean-up. */
async function runAndRelaunch(
  operation: Operation,
  fault: Fault = { stepIndex: -1, mode: 'error' },
) {
  const services = createTestServices();
  let idCount = 0;
  services.cryptography.createId = () => String((idCount += 1)).padStart(8, '0');
  const injected = injectFault(services, fault);
  const storage = await openStorage(injected.services);
  await storeRecords(storage, RECORDS);

  injected.state.isArmed = true;
  const [outcome] = await Promise.allSettled([operation(injected.services, storage)]);

  const reopened = await openStorage(services);
  await deleteOrphanedFiles(reopened);
  const { hasFired } = injected.state;
  return {
    state: await readState(reopened),
    hasFired,
    hasSucceeded: outcome.status === 'fulfilled',
  };
}

describe.each(['error', 'kill'] as const)('with an injected %s at each step', (mode) => {
  it.each(Object.entries(OPERATIONS))(
    '%s leaves the state before or after',
    async (_, operation) => {
      const { state: before } = await runAndRelaunch(async () => {});
      const { state: after } = await runAndRelaunch(operation);
      expect(after).not.toEqual(before);

      await sweepFaults(mode, async (fault) => {
        const { state, hasFired, hasSucceeded } = await runAndRelaunch(operation, fault);
        expect(hasSucceeded ? [after] : [before, after]).toContainEqual(state);
        return hasFired;
      });
    },
  );
});
