/** The only module that imports pdf-lib. Reach it through `loadPdfModule`. */
import {
  colorString,
  ParseSpeeds,
  PDFDocument,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { LIGHT_COLORS } from '../../theme/colors';
import { A4_PORTRAIT } from './pageSetup';

const STAMP_SIZE = 7.5;
const STAMP_INSET = A4_PORTRAIT.margins.left + 1;
const FOOTER_RULE_Y = 43;
const FOOTER_Y = 32;
const PACK_FOOTER_Y = 21;
const BANNER_OFFSET = 28;

/** Saving yields to the UI after this many objects. */
const OBJECTS_PER_TICK = 500;

export interface PdfFile {
  bytes: Uint8Array;
  pageCount: number;
}

interface Stamp {
  /** Latin characters only, so never user text. */
  text: string;
  font: PDFFont;
  y: number;
  alignment?: 'right';
  size?: number;
  color?: string;
}

function drawStamp(page: PDFPage, stamp: Stamp): void {
  const { text, font, y, alignment, size = STAMP_SIZE, color = LIGHT_COLORS.neutral } = stamp;
  const x =
    alignment === 'right'
      ? page.getWidth() - STAMP_INSET - font.widthOfTextAtSize(text, size)
      : STAMP_INSET;
  page.drawText(text, { x, y, font, size, color: colorString(color).rgb });
}

/** Parses a rendered PDF. Throws if it is empty, which the renderer reports as a success. */
export async function parsePdf(bytes: Uint8Array): Promise<PDFDocument> {
  const pdf = await PDFDocument.load(bytes, {
    parseSpeed: ParseSpeeds.Fast,
    throwOnInvalidObject: true,
  });
  if (!pdf.getPages()[0]?.node.Contents()) throw new Error('The PDF has no page with content');
  return pdf;
}

export async function createPdf(title: string): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator(t('common.appName'));
  return pdf;
}

export async function appendPages(pdf: PDFDocument, bytes: Uint8Array): Promise<void> {
  const source = await parsePdf(bytes);
  for (const page of await pdf.copyPages(source, source.getPageIndices())) pdf.addPage(page);
}

/** WebKit has no CSS page counters or running headers, so these are drawn after rendering. */
export function stampSheetPages(pdf: PDFDocument, reference: string, isIncomplete: boolean): void {
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const banner = isIncomplete && {
    text: t('report.stamp.incomplete'),
    font: pdf.embedStandardFont(StandardFonts.HelveticaBold),
    size: 9,
    color: LIGHT_COLORS.fail,
  };
  pdf.getPages().forEach((page, index, pages) => {
    const pageLabel = t('report.stamp.page', { page: index + 1, pageCount: pages.length });
    page.drawLine({
      start: { x: STAMP_INSET, y: FOOTER_RULE_Y },
      end: { x: page.getWidth() - STAMP_INSET, y: FOOTER_RULE_Y },
      thickness: 0.5,
      color: colorString(LIGHT_COLORS.border).rgb,
    });
    drawStamp(page, { text: joinParts([reference, t('report.stamp.notice')]), font, y: FOOTER_Y });
    drawStamp(page, { text: pageLabel, font, y: FOOTER_Y, alignment: 'right' });
    if (banner) drawStamp(page, { ...banner, y: page.getHeight() - BANNER_OFFSET });
  });
}

/** Adds a line under the footer that each sheet already has. */
export function stampPackPages(pdf: PDFDocument, reference: string): void {
  const font = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  pdf.getPages().forEach((page, index, pages) => {
    const pageLabel = t('report.stamp.packPage', { page: index + 1, pageCount: pages.length });
    drawStamp(page, { text: reference, font, y: PACK_FOOTER_Y });
    drawStamp(page, { text: pageLabel, font, y: PACK_FOOTER_Y, alignment: 'right' });
  });
}

export async function serializePdf(pdf: PDFDocument): Promise<PdfFile> {
  const bytes = await pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
  return { bytes, pageCount: pdf.getPageCount() };
}
