import { isIncomplete } from '../../domain/readiness';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatSheetTitle } from '../../i18n/formatSheet';
import { splitByWeight } from '../../domain/batches';
import type { ExportJob } from '../exportJob';
import { html, type Html } from '../html';
import { renderPhotos } from '../templates/photoSection';
import { renderSchedule } from '../templates/schedule';
import { renderSheetBody, type SheetReport } from '../templates/sheetBody';
import { loadPdfModule } from './loadPdfModule';
import { A4_LANDSCAPE, A4_PORTRAIT } from './pageSetup';
import type { PdfFile } from './pdfDocument';
import { printHtml } from './printHtml';
import { encodeLogo, encodePhotos, PHOTOS_PER_BATCH } from './printImages';

/** Builds the PDF of one revision: the sheet, its schedule if it has circuits, then its photos. */
export async function buildSheetPdf(job: ExportJob, report: SheetReport): Promise<PdfFile> {
  const { sheet, revision } = report;
  job.onProgress({ fraction: 0.1, message: t('handover.progress.layout') });
  const { appendPages, createPdf, serializePdf, stampSheetPages } = await loadPdfModule();
  const reference = t('report.shortReference', { number: sheet.number, revision });
  const pdf = await createPdf(joinParts([formatSheetTitle(sheet), reference]));

  async function appendHtml(body: Html, page = A4_PORTRAIT): Promise<void> {
    await appendPages(pdf, await printHtml(job, body, page));
  }

  const body = renderSheetBody(report, await encodeLogo(job, report.letterhead));
  const hasSchedule = sheet.circuits.length > 0;
  if (!hasSchedule && sheet.photos.length <= PHOTOS_PER_BATCH) {
    // Most sheets need only this one call to the renderer.
    await appendHtml(html`${body}${renderPhotos(await encodePhotos(job, report, sheet.photos))}`);
  } else {
    await appendHtml(body);
    if (hasSchedule) await appendHtml(renderSchedule(sheet), A4_LANDSCAPE);
    for (const batch of splitByWeight(sheet.photos, PHOTOS_PER_BATCH)) {
      await appendHtml(renderPhotos(await encodePhotos(job, report, batch)));
    }
  }

  job.onProgress({ fraction: 0.9, message: t('handover.progress.saving') });
  stampSheetPages(pdf, reference, isIncomplete(sheet));
  return serializePdf(pdf);
}
