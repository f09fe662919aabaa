import type { PageSetup } from '../../services/pdfRenderer/pdfRenderer';

/** The top and bottom margins hold the stamps. */
export const A4_PORTRAIT: PageSetup = {
  width: 595,
  height: 842,
  margins: { top: 38, right: 34, bottom: 52, left: 34 },
};

export const A4_LANDSCAPE: PageSetup = { ...A4_PORTRAIT, width: 842, height: 595 };
