import type { Photo } from '../domain/photo';
import { createTimestamp } from '../domain/time';
import type { FileSystem } from '../services/fileSystem/fileSystem';
import type { JpegOptions } from '../services/imageProcessor/imageProcessor';
import type { Services } from '../services/services';
import { DIRECTORIES, type Storage } from './storage';

const PHOTO_ENCODING: JpegOptions = { maxEdgePixels: 1600, quality: 0.8 };
export const LOGO_EDGE_PIXELS = 400;
const MIN_FREE_BYTE_COUNT = 50 * 1024 * 1024;

export async function isStorageLow(fileSystem: FileSystem): Promise<boolean> {
  const freeByteCount = await fileSystem.getFreeByteCount();
  return freeByteCount !== null && freeByteCount < MIN_FREE_BYTE_COUNT;
}

/** Stores a scaled JPEG copy of a picked image and deletes the original. The caller adds the row. */
export async function storePhotoFile(
  { crashReporter, cryptography, fileSystem, imageProcessor }: Services,
  storage: Storage,
  sourceUri: string,
): Promise<Photo> {
  const { uri, width, height } = await imageProcessor.encodeJpegFile(sourceUri, PHOTO_ENCODING);
  const id = cryptography.createId();
  const fileUri = `${DIRECTORIES.photos}/${id}.jpg`;
  await storage.documents.importFile(uri, fileUri);
  // The photo is stored, so a failure to delete the original must not lose it.
  await fileSystem
    .deleteTemporaryFile(sourceUri)
    .catch((error) => crashReporter.reportError(error));
  return { id, fileUri, caption: '', takenAt: createTimestamp(), width, height };
}

/** Stores a scaled PNG copy of a picked image, deletes the original and returns the new path. */
export async function storeLogoFile(
  { cryptography, fileSystem, imageProcessor }: Services,
  storage: Storage,
  sourceUri: string,
): Promise<string> {
  const { uri } = await imageProcessor.encodePngFile(sourceUri, {
    maxEdgePixels: LOGO_EDGE_PIXELS,
  });
  const path = `${DIRECTORIES.logos}/${cryptography.createId()}.png`;
  await storage.documents.importFile(uri, path);
  await fileSystem.deleteTemporaryFile(sourceUri);
  return path;
}
