import type { PageSetup } from './pdfRenderer';

/** Adds `page` to the head of `html` as a CSS `@page` rule, for Chromium-based renderers. */
export function addPageRule(html: string, { width, height, margins }: PageSetup): string {
  const margin = `${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt`;
  const rule = `@page { size: ${width}pt ${height}pt; margin: ${margin}; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
