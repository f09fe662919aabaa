import { eq } from 'drizzle-orm';

import type { Link } from '../domain/link';
import { createTimestamp } from '../domain/time';
import { throwIfCancelled } from '../export/exportJob';
import { deleteFiles, listReferencedPaths } from '../storage/deletion';
import { insertLink } from '../storage/linkRepository';
import { handovers } from '../storage/schema/handovers';
import { links as linkTable } from '../storage/schema/links';
import { restoredCopies } from '../storage/schema/restoredCopies';
import { loadSettings, saveSettings } from '../storage/settingsRepository';
import { promoteSheet, saveSheet } from '../storage/sheetRepository';
import type { Storage } from '../storage/storage';
import { trackProgress, verifyFreeSpace, type AddProgress, type BackupJob } from './backupJob';
import { createIncomingPath } from './cacheFiles';
import type { Inspection } from './inspectBackup';
import { loadMergeContext } from './merge/mergePlan';
import type { MergeContext, MergePlan, PlannedFile } from './merge/mergePlan';
import { planMissingFile } from './merge/planFiles';
import { planSegment } from './merge/planSegment';
import { readSegment } from './segmentReader';
import type { HandoverRow } from './validation/handoverSchema';
import type { PortableSettings } from './validation/settingsSchema';

export interface RestoreRequest {
  inspection: Inspection;
  includesSettings: boolean;
}

interface RestoreContext extends MergeContext {
  storage: Storage;
  addProgress: AddProgress;
  writtenPaths: string[];
}

/** Extracts to the cache first, so that an interruption leaves no partial file at `path`. */
async function extractFile(context: RestoreContext, { entry, path }: PlannedFile): Promise<void> {
  const { cache } = context.services.fileSystem;
  const cachePath = createIncomingPath(context.services);
  await cache.writeStream(cachePath, (append) =>
    context.archive.streamEntry(entry, async (chunk) => {
      await append(chunk);
      await context.addProgress(chunk.length);
    }),
  );
  // The only existing files that a plan names are damaged PDFs.
  if (context.existingPaths.has(path)) await context.storage.documents.deleteFile(path);
  context.writtenPaths.push(path);
  await context.storage.documents.importFile(await cache.getUri(cachePath), path);
}

async function restoreSettings(
  context: MergeContext,
  plan: MergePlan,
  restored: PortableSettings,
): Promise<void> {
  const saved = await loadSettings(context.orm);
  const serverUrl = saved.serverUrl ?? restored.serverUrl;
  await saveSettings(context.orm, saved, { ...saved, ...restored, serverUrl });

  const { logoPath } = restored.company;
  if (logoPath !== null) planMissingFile(context, plan, logoPath, logoPath);
}

async function mergeSegments(context: RestoreContext, includesSettings: boolean): Promise<void> {
  const { archive, orm, services } = context;
  const handoverRows: HandoverRow[] = [];
  const links: Link[] = [];
  for (const entry of archive.segments) {
    const segment = await readSegment(services.sqlite, archive, entry);
    const plan = await planSegment(context, segment);
    if (includesSettings && segment.settings)
      await restoreSettings(context, plan, segment.settings);
    for (const file of plan.files) await extractFile(context, file);
    for (const sheet of plan.sheets) await saveSheet(orm, null, sheet);
    for (const origin of plan.copyOrigins) await orm.insert(restoredCopies).values(origin);
    for (const sheetId of plan.promotedSheetIds) await promoteSheet(orm, sheetId);
    for (const { id, ...state } of plan.linkUpdates) {
      await orm.update(linkTable).set(state).where(eq(linkTable.id, id));
    }
    handoverRows.push(...plan.handovers);
    links.push(...plan.links);
    await context.addProgress(entry.byteCount);
  }
  // The log keeps the order of issue, which runs across segments.
  handoverRows.sort((first, second) => first.sequence - second.sequence);
  for (const { sequence, ...handover } of handoverRows)
    await orm.insert(handovers).values(handover);
  for (const link of links) await insertLink(orm, link);
}

/** Restored sheets keep their old times, from which the reminder would be due at once. */
async function startBackupReminder({ orm }: MergeContext): Promise<void> {
  const saved = await loadSettings(orm);
  const backupReminderStartedAt = saved.backupReminderStartedAt ?? createTimestamp();
  await saveSettings(orm, saved, { ...saved, backupReminderStartedAt });
}

async function deleteUnreferencedFiles(storage: Storage, paths: string[]): Promise<void> {
  const referencedPaths = await storage.database.read(listReferencedPaths);
  const unreferencedPaths = paths.filter((path) => !referencedPaths.has(path));
  await deleteFiles(storage.documents, unreferencedPaths);
}

/**
 * Merges an inspected backup in one transaction, which commits after every file is written. After
 * a failure or a cancel it deletes those files. If the app is killed, `deleteOrphanedFiles` does.
 */
export async function restoreBackup(
  job: BackupJob,
  storage: Storage,
  { inspection: { archive, counts }, includesSettings }: RestoreRequest,
): Promise<void> {
  const { services } = job;
  await verifyFreeSpace(services, counts.byteCount);
  const addProgress = trackProgress(job, archive.byteCount);
  const writtenPaths: string[] = [];
  try {
    await storage.database.write(async (orm) => {
      const context = await loadMergeContext(services, orm, archive);
      await mergeSegments({ ...context, storage, addProgress, writtenPaths }, includesSettings);
      if (counts.newSheetCount + counts.copyCount > 0) await startBackupReminder(context);
      throwIfCancelled(job.signal);
    });
  } catch (error) {
    await deleteUnreferencedFiles(storage, writtenPaths).catch(services.crashReporter.reportError);
    throw error;
  }
}
