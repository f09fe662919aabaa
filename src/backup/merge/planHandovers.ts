import { eq } from 'drizzle-orm';

import type { Handover } from '../../domain/handover';
import { isFinal } from '../../domain/link';
import { listRevisions } from '../../storage/handoverRepository';
import { handovers } from '../../storage/schema/handovers';
import { links } from '../../storage/schema/links';
import type { Segment } from '../segmentReader';
import type { HandoverRow } from '../validation/handoverSchema';
import type { MergeContext, MergePlan } from './mergePlan';
import { planNewFile, planPdfRepair } from './planFiles';

function planNewHandover(context: MergeContext, plan: MergePlan, handover: HandoverRow): Handover {
  const isIdTaken = context.handoverIds.has(handover.id);
  const id = isIdTaken ? context.services.cryptography.createId() : handover.id;
  const planned = { ...handover, id, filePath: planNewFile(context, plan, handover.filePath) };
  plan.handoverIdsBySourceId.set(handover.id, id);
  plan.handovers.push(planned);
  return planned;
}

async function planIdenticalHandover(
  context: MergeContext,
  plan: MergePlan,
  handover: HandoverRow,
  stored: Handover,
): Promise<void> {
  plan.handoverIdsBySourceId.set(handover.id, stored.id);
  await planPdfRepair(context, plan, handover.filePath, stored);
}

/** Includes planned revisions, because several sheets of one file can match one stored sheet. */
async function findRevision(
  { orm, plannedRevisionsBySheetId }: MergeContext,
  sheetId: string,
  revisionNumber: number | null,
): Promise<Handover | undefined> {
  const planned = plannedRevisionsBySheetId.get(sheetId) ?? [];
  const revisions = [...(await listRevisions(orm, sheetId)), ...planned];
  return revisions.find(({ revision }) => revision === revisionNumber);
}

/** True if the sheet with `sheetId` has another PDF under the number of one of `revisions`. */
export async function hasConflictingRevision(
  context: MergeContext,
  sheetId: string,
  revisions: HandoverRow[],
): Promise<boolean> {
  for (const { revision, sha256 } of revisions) {
    const stored = await findRevision(context, sheetId, revision);
    if (stored && stored.sha256 !== sha256) return true;
  }
  return false;
}

/** Adds to the sheet with `sheetId` those of `revisions` that it lacks. None may conflict. */
export async function planRevisions(
  context: MergeContext,
  plan: MergePlan,
  sheetId: string,
  revisions: HandoverRow[],
): Promise<void> {
  const planned = context.plannedRevisionsBySheetId.get(sheetId) ?? [];
  context.plannedRevisionsBySheetId.set(sheetId, planned);
  for (const revision of revisions) {
    const stored = await findRevision(context, sheetId, revision.revision);
    if (stored) {
      await planIdenticalHandover(context, plan, revision, stored);
    } else {
      const sheets = revision.sheets.map((issued) => ({ ...issued, id: sheetId }));
      planned.push(planNewHandover(context, plan, { ...revision, sheetId, sheets }));
    }
  }
}

export async function planPacks(
  context: MergeContext,
  plan: MergePlan,
  segment: Segment,
): Promise<void> {
  for (const pack of segment.handovers.filter(({ sheetId }) => sheetId === null)) {
    const [stored] = await context.orm.select().from(handovers).where(eq(handovers.id, pack.id));
    if (!stored) planNewHandover(context, plan, pack);
    else if (stored.sha256 === pack.sha256)
      await planIdenticalHandover(context, plan, pack, stored);
  }
}

/** A link that the phone already has keeps its state, except that it gains a missing reply. */
export async function planLinks(
  { orm }: MergeContext,
  plan: MergePlan,
  segment: Segment,
): Promise<void> {
  for (const link of segment.links) {
    const { id, acknowledgement } = link;
    const [stored] = await orm.select().from(links).where(eq(links.id, id));
    const handoverId = plan.handoverIdsBySourceId.get(link.handoverId);
    if (!stored && handoverId !== undefined) plan.links.push({ ...link, handoverId });
    if (stored && !stored.acknowledgement && acknowledgement) {
      const status = isFinal(stored) ? stored.status : link.status;
      plan.linkUpdates.push({ id, status, acknowledgement });
    }
  }
}
