import { createIssuedSheet, type Handover } from '../domain/handover';
import type { Sheet } from '../domain/sheet';
import { formatSheetTitle } from '../i18n/formatSheet';
import { listRevisions } from '../storage/handoverRepository';
import { loadSheet } from '../storage/sheetRepository';
import { throwIfCancelled, type ExportJob } from './exportJob';
import { readHandoverPdf } from './handoverFiles';
import { runIssueTransaction, stageHandover, type StagedExport } from './issueTransaction';
import { buildSheetPdf } from './pdf/sheetPdf';
import { hashReportContent, hasPrices, loadReportContent } from './reportContent';

export interface StagedRevision {
  sheet: Sheet;
  revision: number;
  handover: Handover;
  /** Known even if `handover.includesPrices` is null. */
  includesPrices: boolean;
}

/**
 * Reuses the latest revision if its content is unchanged and its file is intact, and otherwise
 * stages the next one. A lost file is never rebuilt under its old number, since its bytes would differ.
 */
export async function stageRevision(
  job: ExportJob,
  staged: StagedExport,
  sheetId: string,
): Promise<StagedRevision> {
  throwIfCancelled(job.signal);
  const { database } = job.storage;
  const sheet = await database.read((orm) => loadSheet(orm, sheetId));
  staged.sheets.push(sheet);

  const content = await loadReportContent(job, sheet);
  const contentHash = await hashReportContent(job, content);
  const includesPrices = hasPrices(content);
  const [latest] = await database.read((orm) => listRevisions(orm, sheetId));
  const latestRevision = latest?.revision ?? 0;
  if (latest?.contentHash === contentHash && (await readHandoverPdf(job.services, latest))) {
    return { sheet, revision: latestRevision, handover: latest, includesPrices };
  }

  const revision = latestRevision + 1;
  const file = await buildSheetPdf(job, { ...content, revision, issuedAt: staged.issuedAt });
  const handover = await stageHandover(job, staged, file, {
    sheetId,
    revision,
    title: formatSheetTitle(sheet),
    site: sheet.site.trim(),
    sheets: [createIssuedSheet(sheet, revision)],
    contentHash,
    includesPrices,
  });
  return { sheet, revision, handover, includesPrices };
}

/** Returns the revision that holds the stored sheet's content, and marks the sheet Exported. */
export function issueRevision(job: ExportJob, sheetId: string): Promise<Handover> {
  return runIssueTransaction(job, async (staged) => {
    const { handover } = await stageRevision(job, staged, sheetId);
    return handover;
  });
}
