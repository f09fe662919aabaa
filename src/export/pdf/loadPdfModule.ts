import type * as PdfModule from './pdfDocument';

/** Defers the evaluation of pdf-lib from start-up to the first export. */
export function loadPdfModule(): Promise<typeof PdfModule> {
  return import('./pdfDocument');
}
