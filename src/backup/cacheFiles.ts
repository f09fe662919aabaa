import type { FileSystem } from '../services/fileSystem/fileSystem';
import type { Services } from '../services/services';
import type { SharedFile } from '../services/sharing/sharing';

/**
 * The receiving app can read a file long after the share sheet closes, so this is outside the
 * directory that `deleteSharedFiles` deletes with each sheet.
 */
const OUTGOING_DIRECTORY = 'outgoing';
const INCOMING_DIRECTORY = 'restore';

const MIME_TYPES = {
  backup: 'application/octet-stream',
  selection: 'application/octet-stream',
  recovery: 'application/zip',
};

export type OutgoingKind = keyof typeof MIME_TYPES;

/** Returns where to write a file for the share sheet, and deletes the previous one of `kind`. */
export async function prepareOutgoingFile(
  { cryptography, fileSystem }: Services,
  kind: OutgoingKind,
  fileName: string,
): Promise<SharedFile> {
  const directory = `${OUTGOING_DIRECTORY}/${kind}`;
  await fileSystem.cache.deleteDirectory(directory);
  return {
    cachePath: `${directory}/${cryptography.createId()}/${fileName}`,
    mimeType: MIME_TYPES[kind],
  };
}

export function deleteOutgoingFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.cache.deleteDirectory(OUTGOING_DIRECTORY);
}

/** Returns an unused cache path for a picked backup, an extracted file or a copied database. */
export function createIncomingPath({ cryptography }: Services): string {
  return `${INCOMING_DIRECTORY}/${cryptography.createId()}`;
}

export function deleteIncomingFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.cache.deleteDirectory(INCOMING_DIRECTORY);
}
