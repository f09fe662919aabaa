import dayjs from 'dayjs';

import { findRow } from '../../domain/rows';
import type { Sheet } from '../../domain/sheet';
import { createSheetNumber } from '../../domain/sheetNumber';
import { getCalendarDate } from '../../domain/time';
import { loadSheets } from '../../storage/sheetRepository';
import type { Segment } from '../segmentReader';
import { findMatchingSheet, type IncomingSheet } from './findMatchingSheet';
import { createEmptyPlan, type MergeContext, type MergePlan } from './mergePlan';
import { planMissingFile, planNewFile } from './planFiles';
import { planLinks, planPacks, planRevisions } from './planHandovers';
import { hashSheetContent, withdrawUnearnedApprovals } from './restoredSheet';

function planNewSheet(
  context: MergeContext,
  plan: MergePlan,
  sheet: Sheet,
  { id, number }: Pick<Sheet, 'id' | 'number'> = sheet,
): string {
  const corrected = withdrawUnearnedApprovals(sheet);
  if (corrected !== sheet) plan.withdrawnSheets.push(sheet);
  const photos = sheet.photos.map((photo) => ({
    ...photo,
    fileUri: planNewFile(context, plan, photo.fileUri),
  }));
  plan.sheets.push({ ...corrected, id, number, photos });
  return id;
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

function planCopy(
  context: MergeContext,
  plan: MergePlan,
  { sheet, contentHash }: IncomingSheet,
  stored: Sheet,
): string {
  const id = context.services.cryptography.createId();
  const number = createSheetNumber(id, getCalendarDate(sheet.createdAt));
  plan.differingSheets.push(sheet);
  plan.copyOrigins.push({
    sheetId: id,
    sourceSheetId: sheet.id,
    sourceContentHash: contentHash,
    sourceNumber: sheet.number,
    sourceUpdatedAt: sheet.updatedAt,
  });
  if (!dayjs(sheet.updatedAt).isAfter(stored.updatedAt)) plan.promotedSheetIds.push(stored.id);
  return planNewSheet(context, plan, sheet, { id, number });
}

/** Returns the id under which the phone will hold `incoming`. */
async function planSheet(
  context: MergeContext,
  plan: MergePlan,
  incoming: IncomingSheet,
  storedSheets: Sheet[],
): Promise<string> {
  const { sheet } = incoming;
  const match = await findMatchingSheet(context, incoming, storedSheets);
  if (match) return planIdenticalSheet(context, plan, sheet, match);
  const stored = findRow(storedSheets, sheet.id);
  return stored ? planCopy(context, plan, incoming, stored) : planNewSheet(context, plan, sheet);
}

/** Decides what `segment` adds to the phone. It writes nothing. */
export async function planSegment(context: MergeContext, segment: Segment): Promise<MergePlan> {
  const plan = createEmptyPlan();
  const sheetIds = segment.sheets.map((sheet) => sheet.id);
  const storedSheets = await loadSheets(context.orm, sheetIds);

  for (const sheet of segment.sheets) {
    const contentHash = await hashSheetContent(context.services.cryptography, sheet);
    const revisions = segment.handovers.filter(({ sheetId }) => sheetId === sheet.id);
    const incoming = { sheet, contentHash, revisions };
    const targetId = await planSheet(context, plan, incoming, storedSheets);
    await planRevisions(context, plan, targetId, revisions);
  }
  await planPacks(context, plan, segment);
  await planLinks(context, plan, segment);
  plan.copyOrigins.push(
    ...segment.copyOrigins.filter(({ sheetId }) => findRow(plan.sheets, sheetId)),
  );
  return plan;
}
