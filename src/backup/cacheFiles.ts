import type { FileSystem } from '../services/fileSystem/fileSystem';
import type { Services } from '../services/services';
import type { SharedFile } from '../services/sharing/sharing';

/** Inside the directory that `deleteSharedFiles` deletes. */
const OUTGOING_DIRECTORY = 'shared/backup';
const INCOMING_DIRECTORY = 'restore';

/** Returns where to write a file for the share sheet. These are large, so it deletes the last one. */
export async function prepareOutgoingFile(
  { cryptography, fileSystem }: Services,
  fileName: string,
): Promise<SharedFile> {
  await fileSystem.cache.deleteDirectory(OUTGOING_DIRECTORY);
  return {
    cachePath: `${OUTGOING_DIRECTORY}/${cryptography.createId()}/${fileName}`,
    mimeType: 'application/octet-stream',
  };
}

/** Returns an unused cache path for a picked backup, or for a file that is extracted from it. */
export function createIncomingPath({ cryptography }: Services): string {
  return `${INCOMING_DIRECTORY}/${cryptography.createId()}`;
}

export function deleteIncomingFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.cache.deleteDirectory(INCOMING_DIRECTORY);
}
