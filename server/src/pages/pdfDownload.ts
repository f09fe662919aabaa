import type { Handover } from '../domain/handover.js';
import type { Services } from '../services.js';
import type { PublishedHandover } from './link.js';

const MAX_FILE_NAME_LENGTH = 80;

/** Keeps ASCII letters and digits only, so user text cannot alter the header or name a path. */
function getFileName({ title, sheets }: Handover): string {
  const onlySheet = sheets.length === 1 ? sheets[0] : undefined;
  const name = onlySheet
    ? `${onlySheet.sheetNumber} rev${onlySheet.revision}`
    : `Handover ${title}`;
  const words =
    name
      .normalize('NFD')
      .replace(/\p{Mark}/gu, '')
      .match(/[A-Za-z0-9]+/g) ?? [];
  return `${words.join('-').slice(0, MAX_FILE_NAME_LENGTH)}.pdf`;
}

/** A failure mid-stream closes the socket short of Content-Length, so the client sees an error. */
export function createPdfResponse(
  { pdfs, logger }: Services,
  handover: PublishedHandover,
): Response {
  const chunks = pdfs.readChunks(handover.uploadId, handover.sizeBytes);
  const body = new ReadableStream<Uint8Array>(
    {
      async pull(controller): Promise<void> {
        try {
          const { done, value } = await chunks.next();
          if (done) controller.close();
          else controller.enqueue(value);
        } catch (error) {
          logger.warn({ err: error, handoverId: handover.id }, 'Download aborted');
          controller.error(new Error(`Download of handover ${handover.id} aborted`));
        }
      },
    },
    { highWaterMark: 0 },
  );

  return new Response(body, {
    headers: {
      'Content-Type': 'application/pdf',
      'Content-Length': String(handover.sizeBytes),
      'Content-Disposition': `attachment; filename="${getFileName(handover)}"`,
    },
  });
}
