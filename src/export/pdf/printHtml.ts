import { Mutex } from 'async-mutex';

import type { PageSetup } from '../../services/pdfRenderer/pdfRenderer';
import { raceCancellation, throwIfCancelled, type ExportJob } from '../exportJob';
import type { Html } from '../html';
import { STYLES } from '../templates/styles';

const RENDER_TIMEOUT_MS = 90_000;

/** A render cannot be aborted, so after a cancel it holds this until it ends or times out. */
const rendererMutex = new Mutex();

function raceTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`renderPdf timed out after ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Renders `body` as a PDF of its own. Calls reach the renderer one at a time. */
export function printHtml(
  { services, signal }: ExportJob,
  body: Html,
  page: PageSetup,
): Promise<Uint8Array> {
  const head = `<head><meta charset="utf-8"><style>${STYLES}</style></head>`;
  const markup = `<!DOCTYPE html><html lang="en">${head}<body>${body.markup}</body></html>`;
  const render = rendererMutex.runExclusive(() => {
    throwIfCancelled(signal);
    return raceTimeout(services.pdfRenderer.renderPdf(markup, page));
  });
  return raceCancellation(render, signal);
}
