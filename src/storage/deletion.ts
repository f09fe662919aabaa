import { eq } from 'drizzle-orm';

import type { FileStore } from '../services/fileSystem/fileSystem';
import { verifyIntegrity } from './corruption';
import type { Orm } from './database';
import { handovers } from './schema/handovers';
import { settings } from './schema/settings';
import { photos } from './schema/sheetCollections';
import { sheets } from './schema/sheets';
import { loadSettings } from './settingsRepository';
import { DIRECTORIES, listDocumentFiles, RECOVERY_DIRECTORY, type Storage } from './storage';

/**
 * Rows and files cannot share a transaction, so rows are deleted first. An interruption then
 * leaves only files that have no row, which `deleteOrphanedFiles` removes after the next launch.
 */

/** Returns the photos and issued PDFs of one sheet, or of every sheet and pack. */
async function listFilePaths(orm: Orm, sheetId?: string): Promise<string[]> {
  const photoRows = await orm
    .select({ path: photos.fileUri })
    .from(photos)
    .where(sheetId === undefined ? undefined : eq(photos.sheetId, sheetId));
  const handoverRows = await orm
    .select({ path: handovers.filePath })
    .from(handovers)
    .where(sheetId === undefined ? undefined : eq(handovers.sheetId, sheetId));
  return [...photoRows, ...handoverRows].map((row) => row.path);
}

/** Deletes those of `paths` that exist. */
export async function deleteFiles(fileStore: FileStore, paths: string[]): Promise<void> {
  for (const path of paths) {
    if (await fileStore.hasFile(path)) await fileStore.deleteFile(path);
  }
}

/** Deletes a sheet with its photos and revisions. Packs that include it stay. */
export async function deleteSheet(storage: Storage, sheetId: string): Promise<void> {
  const filePaths = await storage.database.write(async (orm) => {
    const paths = await listFilePaths(orm, sheetId);
    await orm.delete(sheets).where(eq(sheets.id, sheetId));
    return paths;
  });
  await deleteFiles(storage.documents, filePaths);
}

export async function deleteAllRecords({ database, documents }: Storage): Promise<void> {
  await database.write(async (orm) => {
    await orm.delete(handovers);
    await orm.delete(sheets);
    await orm.delete(settings);
  });
  for (const directory of [...Object.values(DIRECTORIES), RECOVERY_DIRECTORY]) {
    await documents.deleteDirectory(directory);
  }
  await database.vacuum();
}

/** Returns the path of every file that a row refers to. */
export async function listReferencedPaths(orm: Orm): Promise<Set<string>> {
  const { logoPath } = (await loadSettings(orm)).company;
  const paths = new Set(await listFilePaths(orm));
  return logoPath === null ? paths : paths.add(logoPath);
}

/** Deletes the files that no row refers to. If the database is unreadable, it deletes nothing. */
export async function deleteOrphanedFiles(storage: Storage): Promise<void> {
  const { database, documents, newFilePaths } = storage;
  const referencedPaths = await database.read(listReferencedPaths);
  const paths = await listDocumentFiles(documents);
  const orphans = paths.filter((path) => !referencedPaths.has(path) && !newFilePaths.has(path));
  if (orphans.length === 0) return;
  // A corrupt table can omit rows without an error, and their files would count as orphans.
  await database.read(verifyIntegrity);
  await deleteFiles(documents, orphans);
}
