import { findRow } from '../../domain/rows';
import type { Sheet } from '../../domain/sheet';
import { loadSheet } from '../../storage/sheetRepository';
import type { HandoverRow } from '../validation/handoverSchema';
import type { MergeContext } from './mergePlan';
import { hasConflictingRevision } from './planHandovers';
import { hashSheetContent } from './restoredSheet';

export interface IncomingSheet {
  sheet: Sheet;
  contentHash: string;
  revisions: HandoverRow[];
}

/** A new field of `Sheet` changes every hash, so the time of the last edit also identifies one. */
function listEarlierCopyIds(
  context: MergeContext,
  { sheet, contentHash }: IncomingSheet,
): string[] {
  return context.copyOrigins
    .filter((origin) => origin.sourceSheetId === sheet.id)
    .filter(
      (origin) =>
        origin.sourceContentHash === contentHash || origin.sourceUpdatedAt === sheet.updatedAt,
    )
    .map((origin) => origin.sheetId);
}

/** Ignores the id and the number, which are all that a copy changes. */
async function isIdentical(
  context: MergeContext,
  { sheet: { id, number }, contentHash, revisions }: IncomingSheet,
  stored: Sheet,
): Promise<boolean> {
  const hash = await hashSheetContent(context.services.cryptography, { ...stored, id, number });
  return hash === contentHash && !(await hasConflictingRevision(context, stored.id, revisions));
}

/**
 * Returns the phone's sheet that already stands for `incoming` and can take all its revisions: the
 * sheet itself, a copy of it, or its source. `storedSheets` are those whose ids are in the segment.
 */
export async function findMatchingSheet(
  context: MergeContext,
  incoming: IncomingSheet,
  storedSheets: Sheet[],
): Promise<Sheet | null> {
  const { orm, sheetIdsByCreatedAt } = context;
  const { sheet, revisions } = incoming;
  const stored = findRow(storedSheets, sheet.id);
  if (stored && (await isIdentical(context, incoming, stored))) return stored;

  for (const id of listEarlierCopyIds(context, incoming)) {
    if (!(await hasConflictingRevision(context, id, revisions))) return loadSheet(orm, id);
  }
  // A file of selected sheets does not name the source of a copy, but both have one `createdAt`.
  for (const id of sheetIdsByCreatedAt.get(sheet.createdAt) ?? []) {
    if (findRow(storedSheets, id)) continue;
    const candidate = await loadSheet(orm, id);
    if (await isIdentical(context, incoming, candidate)) return candidate;
  }
  return null;
}
