import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { throwIfCancelled, type ExportJob } from '../exportJob';
import { html } from '../html';
import { formatZonedTimestamp } from '../reportText';
import { renderPackCover, type PackReport } from '../templates/packCover';
import { renderPackIndex } from '../templates/packIndex';
import { loadPdfModule } from './loadPdfModule';
import { A4_PORTRAIT } from './pageSetup';
import type { PdfFile } from './pdfDocument';
import { printHtml } from './printHtml';
import { encodeLogo } from './printImages';

/** The cover, and one page for the index and the registers. */
const MIN_FRONT_PAGE_COUNT = 2;
const MAX_LAYOUT_PASSES = 3;

/**
 * The page numbers in the index depend on the length of the index itself, which is known only
 * after rendering. So this renders again until the assumed page count is the real one.
 */
async function printFrontPages(job: ExportJob, pack: PackReport): Promise<Uint8Array> {
  const { parsePdf } = await loadPdfModule();
  const cover = renderPackCover(pack, await encodeLogo(job, pack.letterhead));
  let assumedPageCount = MIN_FRONT_PAGE_COUNT;
  for (let pass = 0; pass < MAX_LAYOUT_PASSES; pass += 1) {
    const index = renderPackIndex(pack.entries, assumedPageCount);
    const bytes = await printHtml(job, html`${cover}${index}`, A4_PORTRAIT);
    const pageCount = (await parsePdf(bytes)).getPageCount();
    if (pageCount === assumedPageCount) return bytes;
    assumedPageCount = pageCount;
  }
  throw new Error(`The page count of the pack index changed in ${MAX_LAYOUT_PASSES} passes`);
}

/** Builds a pack from the stored PDFs at `revisionPaths`, one for each of `pack.entries`. */
export async function buildPackPdf(
  job: ExportJob,
  pack: PackReport,
  revisionPaths: string[],
): Promise<PdfFile> {
  const { appendPages, createPdf, serializePdf, stampPackPages } = await loadPdfModule();
  const pdf = await createPdf(pack.title);
  await appendPages(pdf, await printFrontPages(job, pack));
  for (const path of revisionPaths) {
    throwIfCancelled(job.signal);
    await appendPages(pdf, await job.storage.documents.readBytes(path));
  }
  const issueLine = t('report.issued', { time: formatZonedTimestamp(pack.issuedAt) });
  stampPackPages(pdf, joinParts([t('report.pack.title'), issueLine]));
  return serializePdf(pdf);
}
