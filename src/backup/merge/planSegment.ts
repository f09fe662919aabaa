import { eq } from 'drizzle-orm';

import type { Handover } from '../../domain/handover';
import { findRow } from '../../domain/rows';
import type { Sheet } from '../../domain/sheet';
import { createSheetNumber } from '../../domain/sheetNumber';
import { getCalendarDate } from '../../domain/time';
import { listRevisions } from '../../storage/handoverRepository';
import { handovers } from '../../storage/schema/handovers';
import { links } from '../../storage/schema/links';
import { loadSheet, loadSheets } from '../../storage/sheetRepository';
import type { Segment } from '../segmentReader';
import type { HandoverRow } from '../validation/handoverSchema';
import { createEmptyPlan, planMissingFile, planNewFile } from './mergePlan';
import type { MergeContext, MergePlan } from './mergePlan';
import { hashSheetContent, withdrawUnearnedApprovals } from './restoredSheet';

function planNewHandover(context: MergeContext, plan: MergePlan, handover: HandoverRow): void {
  const isIdTaken = context.handoverIds.has(handover.id);
  const id = isIdTaken ? context.services.cryptography.createId() : handover.id;
  plan.handoverIdsBySourceId.set(handover.id, id);
  plan.handovers.push({ ...handover, id, filePath: planNewFile(context, plan, handover.filePath) });
}

function planIdenticalHandover(
  context: MergeContext,
  plan: MergePlan,
  handover: HandoverRow,
  stored: Handover,
): void {
  plan.handoverIdsBySourceId.set(handover.id, stored.id);
  planMissingFile(context, plan, handover.filePath, stored.filePath);
}

/** Adds to the sheet with `sheetId` those of `revisions` whose number it has not issued. */
function planRevisions(
  context: MergeContext,
  plan: MergePlan,
  sheetId: string,
  revisions: HandoverRow[],
  storedRevisions: Handover[],
): void {
  for (const revision of revisions) {
    const stored = storedRevisions.find((candidate) => candidate.revision === revision.revision);
    if (!stored) {
      const sheets = revision.sheets.map((issued) => ({ ...issued, id: sheetId }));
      planNewHandover(context, plan, { ...revision, sheetId, sheets });
    } else if (stored.sha256 === revision.sha256) {
      planIdenticalHandover(context, plan, revision, stored);
    } else {
      plan.conflictingRevisionCount += 1;
    }
  }
}

function planNewSheet(context: MergeContext, plan: MergePlan, sheet: Sheet): string {
  const photos = sheet.photos.map((photo) => ({
    ...photo,
    fileUri: planNewFile(context, plan, photo.fileUri),
  }));
  plan.sheets.push({ ...withdrawUnearnedApprovals(sheet), photos });
  return sheet.id;
}

function planIdenticalSheet(
  context: MergeContext,
  plan: MergePlan,
  sheet: Sheet,
  stored: Sheet,
): string {
  plan.identicalSheetCount += 1;
  for (const photo of stored.photos) {
    const source = findRow(sheet.photos, photo.id);
    if (source) planMissingFile(context, plan, source.fileUri, photo.fileUri);
  }
  return stored.id;
}

/** Returns the id under which the phone will hold `sheet`. `stored` is its sheet of the same id. */
async function planSheet(
  context: MergeContext,
  plan: MergePlan,
  sheet: Sheet,
  stored: Sheet | undefined,
): Promise<string> {
  const { cryptography } = context.services;
  const contentHash = await hashSheetContent(cryptography, sheet);
  if (stored && (await hashSheetContent(cryptography, stored)) === contentHash) {
    return planIdenticalSheet(context, plan, sheet, stored);
  }
  const earlierCopyId = context.copyIdsByContentHash.get(contentHash);
  if (earlierCopyId !== undefined) {
    return planIdenticalSheet(context, plan, sheet, await loadSheet(context.orm, earlierCopyId));
  }
  if (!stored) return planNewSheet(context, plan, sheet);

  const id = cryptography.createId();
  const number = createSheetNumber(id, getCalendarDate(sheet.createdAt));
  plan.copyCount += 1;
  plan.copyOrigins.push({
    sheetId: id,
    sourceSheetId: sheet.id,
    sourceContentHash: contentHash,
    sourceNumber: sheet.number,
    sourceUpdatedAt: sheet.updatedAt,
  });
  return planNewSheet(context, plan, { ...sheet, id, number });
}

async function planPacks(context: MergeContext, plan: MergePlan, segment: Segment): Promise<void> {
  for (const pack of segment.handovers.filter(({ sheetId }) => sheetId === null)) {
    const [stored] = await context.orm.select().from(handovers).where(eq(handovers.id, pack.id));
    if (!stored) planNewHandover(context, plan, pack);
    else if (stored.sha256 === pack.sha256) planIdenticalHandover(context, plan, pack, stored);
  }
}

/** A link that the phone already has keeps its stored state. */
async function planLinks({ orm }: MergeContext, plan: MergePlan, segment: Segment): Promise<void> {
  for (const link of segment.links) {
    const handoverId = plan.handoverIdsBySourceId.get(link.handoverId);
    const isStored = (await orm.$count(links, eq(links.id, link.id))) > 0;
    if (handoverId !== undefined && !isStored) plan.links.push({ ...link, handoverId });
  }
}

/** Decides what `segment` adds to the phone. It writes nothing. */
export async function planSegment(context: MergeContext, segment: Segment): Promise<MergePlan> {
  const { orm } = context;
  const plan = createEmptyPlan();
  const sheetIds = segment.sheets.map((sheet) => sheet.id);
  const storedSheets = await loadSheets(orm, sheetIds);

  for (const sheet of segment.sheets) {
    const targetId = await planSheet(context, plan, sheet, findRow(storedSheets, sheet.id));
    const revisions = segment.handovers.filter(({ sheetId }) => sheetId === sheet.id);
    if (revisions.length === 0) continue;
    planRevisions(context, plan, targetId, revisions, await listRevisions(orm, targetId));
  }
  await planPacks(context, plan, segment);
  await planLinks(context, plan, segment);
  plan.copyOrigins.push(
    ...segment.copyOrigins.filter(({ sheetId }) => findRow(plan.sheets, sheetId)),
  );
  return plan;
}
