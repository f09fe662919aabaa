import { findCommonSite, type Handover } from '../domain/handover';
import { t } from '../i18n';
import { findPack } from '../storage/handoverRepository';
import type { ExportJob, ExportProgress } from './exportJob';
import { readHandoverPdf } from './handoverFiles';
import { stageRevision, type StagedRevision } from './issueRevision';
import { runIssueTransaction, stageHandover, type StagedExport } from './issueTransaction';
import { buildPackPdf } from './pdf/packPdf';
import { hashValue, loadLetterhead } from './reportContent';

/** The share of the progress bar that the sheets take. The index and the merge take the rest. */
const SHEETS_FRACTION = 0.9;

export interface PackRequest {
  /** A blank title becomes "Handover pack". */
  title: string;
  /** In page order. */
  sheetIds: string[];
}

async function stageRevisions(
  job: ExportJob,
  staged: StagedExport,
  sheetIds: string[],
): Promise<StagedRevision[]> {
  const revisions: StagedRevision[] = [];
  const total = sheetIds.length;
  for (const [index, sheetId] of sheetIds.entries()) {
    const message = t('handover.progress.sheet', { number: index + 1, total });
    const onProgress = ({ fraction }: ExportProgress): void =>
      job.onProgress({ fraction: (SHEETS_FRACTION * (index + fraction)) / total, message });
    onProgress({ fraction: 0, message });
    revisions.push(await stageRevision({ ...job, onProgress }, staged, sheetId));
  }
  return revisions;
}

/**
 * Issues one PDF of several sheets, together with a revision of each sheet that has changed. If an
 * intact pack with the same title and revisions exists, it returns that one.
 */
export function issuePack(job: ExportJob, request: PackRequest): Promise<Handover> {
  const title = request.title.trim() || t('report.pack.title');
  return runIssueTransaction(job, async (staged) => {
    const revisions = await stageRevisions(job, staged, request.sheetIds);
    const handovers = revisions.map((revision) => revision.handover);
    job.onProgress({ fraction: SHEETS_FRACTION, message: t('handover.progress.index') });

    // The revisions already cover every other input of the cover and the index.
    const contentHash = await hashValue(job, { title, revisionIds: handovers.map(({ id }) => id) });
    const existing = await job.storage.database.read((orm) => findPack(orm, contentHash));
    if (existing && (await readHandoverPdf(job.services, existing))) return existing;

    const pack = {
      title,
      letterhead: await loadLetterhead(job),
      issuedAt: staged.issuedAt,
      entries: revisions.map((entry) => ({ ...entry, pageCount: entry.handover.pageCount })),
    };
    const revisionPaths = handovers.map((handover) => handover.filePath);
    return stageHandover(job, staged, await buildPackPdf(job, pack, revisionPaths), {
      sheetId: null,
      revision: null,
      title,
      site: findCommonSite(staged.sheets),
      sheets: handovers.flatMap((handover) => handover.sheets),
      contentHash,
      includesPrices: revisions.some((revision) => revision.includesPrices),
    });
  });
}
