import { useCallback, useEffect } from 'react';

import type { BackupJob } from '../../backup/backupJob';
import { createIncomingPath, deleteIncomingFiles } from '../../backup/cacheFiles';
import type { Inspection } from '../../backup/inspectBackup';
import type { RestoreRequest } from '../../backup/restoreBackup';
import { useServices } from '../../providers/ServicesProvider';
import { useBackupTask, type BackupTask } from './useBackupTask';

interface RestoreSteps {
  inspectFile: (job: BackupJob, cachePath: string) => Promise<Inspection>;
  restoreFile: (job: BackupJob, request: RestoreRequest) => Promise<void>;
}

export interface RestoreFlow {
  /** Picks a file and validates it. The result is null if the user picks none. */
  inspectTask: BackupTask<Inspection | null>;
  /** The result is the request that was carried out. */
  restoreTask: BackupTask<RestoreRequest, RestoreRequest>;
  isRunning: boolean;
  resetFlow: () => void;
}

export function useRestoreFlow({ inspectFile, restoreFile }: RestoreSteps): RestoreFlow {
  const services = useServices();
  const deletePickedFile = useCallback(
    () => deleteIncomingFiles(services.fileSystem).catch(services.crashReporter.reportError),
    [services],
  );

  const inspectTask = useBackupTask(async (job) => {
    await deletePickedFile();
    const cachePath = createIncomingPath(services);
    return (await services.filePicker.pickFile(cachePath)) ? inspectFile(job, cachePath) : null;
  });

  const restoreTask = useBackupTask(async (job, request: RestoreRequest) => {
    await restoreFile(job, request);
    services.haptics.playFeedback('success');
    return request;
  });

  useEffect(() => () => void deletePickedFile(), [deletePickedFile]);

  return {
    inspectTask,
    restoreTask,
    isRunning: inspectTask.progress !== null || restoreTask.progress !== null,
    resetFlow() {
      inspectTask.resetTask();
      restoreTask.resetTask();
      void deletePickedFile();
    },
  };
}
