import type { FileSystem } from '../services/fileSystem/fileSystem';
import type { Services } from '../services/services';

const SHARED_DIRECTORY = 'shared';
const MAX_NAME_PART_LENGTH = 40;

interface NamedBytes {
  /** From `createFileName`. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

function sanitizeNamePart(part: string): string {
  return part
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_NAME_PART_LENGTH)
    .replace(/^-|-$/g, '');
}

/**
 * Returns a name such as "Plant-B_DB-03_rev1.pdf", which is safe as a path segment and as a mail
 * attachment. At least one of `parts` must have an ASCII letter or digit.
 */
export function createFileName(parts: string[], extension: string): string {
  return `${parts.map(sanitizeNamePart).filter(Boolean).join('_')}.${extension}`;
}

/**
 * Opens the share sheet on a cached copy of `bytes`. The receiving app can read the copy after the
 * share sheet closes, so it stays until `deleteSharedFiles`, in a directory of its own.
 */
export async function shareBytes(
  { cryptography, fileSystem, sharing }: Services,
  { fileName, mimeType, bytes }: NamedBytes,
): Promise<void> {
  const cachePath = `${SHARED_DIRECTORY}/${cryptography.createId()}/${fileName}`;
  await fileSystem.cache.writeBytes(cachePath, bytes);
  await sharing.shareFile({ cachePath, mimeType });
}

export function deleteSharedFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.cache.deleteDirectory(SHARED_DIRECTORY);
}
