import type { Handover } from '../../domain/handover';
import { listChunks } from '../archive/archiveFormat';
import { readEntry, type ArchiveEntry } from '../archive/archiveReader';
import type { MergeContext, MergePlan, PlannedFile } from './mergePlan';

function planFile(context: MergeContext, plan: MergePlan, file: PlannedFile): void {
  if (context.plannedPaths.has(file.path)) return;
  context.plannedPaths.add(file.path);
  plan.files.push(file);
}

/**
 * Plans the file of an added row and returns its path on the phone. A path that is taken gets a new
 * name, so that no file is overwritten and deleting one row never deletes another row's file.
 */
export function planNewFile(context: MergeContext, plan: MergePlan, sourcePath: string): string {
  const { archive, reservedPaths, services } = context;
  const path = reservedPaths.has(sourcePath)
    ? sourcePath.replace(/[^/]+(?=\.)/, services.cryptography.createId())
    : sourcePath;
  reservedPaths.add(path);

  const entry = archive.filesByPath.get(sourcePath);
  if (entry) planFile(context, plan, { entry, path });
  else plan.missingFileCount += 1;
  return path;
}

/** Plans the file at `path` if the phone lacks it and the backup holds it at `sourcePath`. */
export function planMissingFile(
  context: MergeContext,
  plan: MergePlan,
  sourcePath: string,
  path: string,
): void {
  const entry = context.archive.filesByPath.get(sourcePath);
  if (entry && !context.existingPaths.has(path)) planFile(context, plan, { entry, path });
}

async function hasSameBytes(
  { services: { cryptography, fileSystem } }: MergeContext,
  entry: ArchiveEntry,
  path: string,
): Promise<boolean> {
  if ((await fileSystem.documents.getFileByteCount(path)) !== entry.byteCount) return false;
  for (const [index, chunk] of listChunks(entry.byteCount).entries()) {
    const bytes = await fileSystem.documents.readRange(path, chunk.offset, chunk.byteCount);
    if ((await cryptography.computeSha256(bytes)) !== entry.chunkHashes[index]) return false;
  }
  return true;
}

/** Plans the PDF of `stored` if it is missing, or is damaged while that at `sourcePath` is intact. */
export async function planPdfRepair(
  context: MergeContext,
  plan: MergePlan,
  sourcePath: string,
  stored: Handover,
): Promise<void> {
  const { archive, existingPaths, services } = context;
  const path = stored.filePath;
  const entry = archive.filesByPath.get(sourcePath);
  if (!entry) return;
  if (existingPaths.has(path)) {
    if (await hasSameBytes(context, entry, path)) return;
    const sha256 = await services.cryptography.computeSha256(await readEntry(archive, entry));
    if (sha256 !== stored.sha256) return;
  }
  planFile(context, plan, { entry, path });
}
