import { useEffect } from 'react';

import { deleteIncomingFiles, deleteOutgoingFiles } from '../../backup/cacheFiles';
import { deleteSharedFiles } from '../../export/sharedFiles';
import { useServices } from '../../providers/ServicesProvider';
import { useStorage } from '../../providers/StorageProvider';
import { deleteOrphanedFiles } from '../../storage/deletion';

/** The scan grows with the number of photos, so it waits until the first screen is up. */
const ORPHAN_SCAN_DELAY_MS = 5000;

/** Deletes the files that an earlier run shared, or left behind when it was interrupted. */
export function useFileCleanup(): void {
  const { crashReporter, fileSystem } = useServices();
  const storage = useStorage();
  useEffect(() => {
    const reportError = (error: unknown): void => crashReporter.reportError(error);
    deleteSharedFiles(fileSystem).catch(reportError);
    deleteIncomingFiles(fileSystem).catch(reportError);
    const timer = setTimeout(() => {
      deleteOrphanedFiles(storage).catch(reportError);
    }, ORPHAN_SCAN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [crashReporter, fileSystem, storage]);
}

/** Runs once a launch, not each time the database opens, as the recovery screen shares files too. */
export function useOutgoingFileCleanup(): void {
  const { crashReporter, fileSystem } = useServices();
  useEffect(() => {
    deleteOutgoingFiles(fileSystem).catch(crashReporter.reportError);
  }, [crashReporter, fileSystem]);
}
