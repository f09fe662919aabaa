import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { assertHandoverActive, RequestError } from '../domain/errors.js';
import type { Handover } from '../domain/handover.js';
import { assertBodySize, verifyPdfStream } from '../domain/pdfStream.js';
import type { Services } from '../services.js';

/** Reads with backpressure. The socket stays open on an early exit, so a refusal can be sent. */
async function* readRequestBody(request: IncomingMessage): AsyncGenerator<Buffer> {
  try {
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw new RequestError('upload_interrupted', 'The connection closed before the body ended');
  }
}

/** Streams the body of `request` into the database and publishes it only once it is verified. */
export async function storePdf(
  { handovers, pdfs }: Services,
  handover: Handover,
  request: IncomingMessage,
): Promise<Handover> {
  assertHandoverActive(handover);
  assertBodySize(Number(request.headers['content-length'] ?? 0), handover.sizeBytes);

  const uploadId = randomUUID();
  try {
    await pdfs.writeChunks(
      handover.id,
      uploadId,
      verifyPdfStream(readRequestBody(request), handover),
    );
  } catch (error) {
    await pdfs.deleteByUploadId(uploadId);
    // The cleanup can delete the handover mid-upload, which surfaces as a foreign key violation.
    assertHandoverActive(await handovers.findById(handover.id));
    throw error;
  }

  const isPublished = await handovers.completeUpload(handover.id, uploadId);
  if (!isPublished) await pdfs.deleteByUploadId(uploadId);

  const currentHandover = await handovers.findById(handover.id);
  assertHandoverActive(currentHandover);
  return currentHandover;
}
