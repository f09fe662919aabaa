import { execFileSync } from 'node:child_process';

import { type Page, test } from '@playwright/test';

interface PdfImage {
  pageNumber: number;
  width: number;
  height: number;
}

export interface DownloadedPdf {
  fileName: string;
  path: string;
  /** The text of each page, row by row, with each run of whitespace reduced to one space. */
  pageTexts: string[];
  images: PdfImage[];
}

function readPageTexts(path: string): string[] {
  const output = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });
  // A form feed ends each page.
  const pages = output.split('\f').slice(0, -1);
  return pages.map((text) => text.replace(/\s+/g, ' ').trim());
}

function listImages(path: string): PdfImage[] {
  const output = execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' });
  return output
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , type]) => type === 'image')
    .map(([pageNumber, , , width, height]) => ({
      pageNumber: Number(pageNumber),
      width: Number(width),
      height: Number(height),
    }));
}

/** Calls `startDownload`, saves the PDF in the test's output directory and reads it with Poppler. */
export async function downloadPdf(
  page: Page,
  startDownload: () => Promise<unknown>,
): Promise<DownloadedPdf> {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  const fileName = download.suggestedFilename();
  const path = test.info().outputPath(fileName);
  await download.saveAs(path);
  return { fileName, path, pageTexts: readPageTexts(path), images: listImages(path) };
}
