import { addPageRule } from '../../src/services/pdfRenderer/addPageRule';
import type { PdfRenderer } from '../../src/services/pdfRenderer/pdfRenderer';
import { PDF_ROUTE } from '../server/pdfRoute';

/** A page cannot print to a file, so the preview's server renders the HTML in Chromium. */
export const previewPdfRenderer: PdfRenderer = {
  async renderPdf(html, page) {
    const response = await fetch(PDF_ROUTE, { method: 'POST', body: addPageRule(html, page) });
    if (!response.ok) {
      throw new Error(`POST ${PDF_ROUTE} returned ${response.status}: ${await response.text()}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
};
