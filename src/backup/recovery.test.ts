import { createBackupJob, createBackupOf, createPhone, readState } from '../../test/backupFixture';
import { buildPhoto, buildSheet } from '../../test/builders';
import { injectFault, sweepFaults } from '../../test/faultInjection';
import { JobCancelledError } from '../export/exportJob';
import { listRecoveryFiles } from '../storage/recovery';
import { openStorage } from '../storage/storage';
import { inspectForRecovery, recoverFromBackup } from './recovery';

const PHOTOS = [buildPhoto({ fileUri: 'photos/a.jpg' }), buildPhoto({ fileUri: 'photos/b.jpg' })];
let backupBytes: Uint8Array;

beforeAll(async () => {
  backupBytes = await createBackupOf({ sheets: [buildSheet({ board: 'MSB-1', photos: PHOTOS })] });
});

async function prepareRecovery() {
  const phone = await createPhone({ sheets: [buildSheet({ photos: PHOTOS })] });
  const before = await phone.readState();
  await phone.storage.database.close();
  await phone.services.fileSystem.cache.writeBytes('picked.megohm', backupBytes);
  const inspection = await inspectForRecovery(phone.job, 'picked.megohm');
  return { ...phone, before, request: { inspection, includesSettings: true } };
}

it('moves the records back after a cancel', async () => {
  const { services, job, controller, before, request } = await prepareRecovery();
  job.onProgress.mockImplementation(() => controller.abort());

  await expect(recoverFromBackup(job, request)).rejects.toThrow(JobCancelledError);

  expect(await readState(await openStorage(services))).toEqual(before);
  expect(await listRecoveryFiles(services)).toEqual([]);
});

it('moves the records back after an error at any step', () =>
  sweepFaults('error', async (fault) => {
    const { services, before, request } = await prepareRecovery();
    const injected = injectFault(services, fault);
    injected.state.isArmed = true;

    await Promise.allSettled([recoverFromBackup(createBackupJob(injected.services), request)]);

    if (!injected.state.hasFired) return false;
    expect(await readState(await openStorage(services))).toEqual(before);
    return true;
  }));
