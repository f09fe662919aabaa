import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { PDF_ROUTE } from './pdfRoute';
import { renderPdf } from './renderPdf';

/** Android's WebView discards HTML a little above this size, so the preview refuses it too. */
const MAX_BODY_BYTES = 14 * 1024 * 1024;

function sendError(response: ServerResponse, status: number, message: string): void {
  response.writeHead(status, { 'Content-Type': 'text/plain; charset=utf-8' }).end(message);
}

/** Connect-style middleware for `PDF_ROUTE`, shared by Metro and the static server. */
export async function handlePdfRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): Promise<void> {
  if (request.method !== 'POST' || request.url !== PDF_ROUTE) return next();

  const { origin, host, 'content-length': contentLength } = request.headers;
  if (origin !== `http://${host}`) return sendError(response, 403, 'Origin must match Host');
  if (contentLength === undefined) return sendError(response, 411, 'Content-Length is required');
  if (Number(contentLength) > MAX_BODY_BYTES) {
    return sendError(response, 413, `Content-Length must be at most ${MAX_BODY_BYTES}`);
  }

  try {
    const pdf = await renderPdf(await text(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    console.error(error);
    sendError(response, 500, String(error));
  }
}
