/** All lengths are in points. */
export interface PageSetup {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface PdfRenderer {
  /**
   * Renders a complete HTML document and returns the PDF's bytes. The renderer applies `page`, so
   * `html` must have no `@page` rule. The call can hang or return a PDF with no pages.
   */
  renderPdf(html: string, page: PageSetup): Promise<Uint8Array>;
}
