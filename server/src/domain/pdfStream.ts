import { createHash } from 'node:crypto';
import { RequestError } from './errors.js';
import type { Handover } from './handover.js';
import { MAX_PDF_BYTES } from './limits.js';

const CHUNK_BYTES = 256 * 1024;
const PDF_SIGNATURE = '%PDF-';

export function assertPdfSize(sizeBytes: number): void {
  if (sizeBytes > MAX_PDF_BYTES) {
    throw new RequestError('pdf_too_large', `The PDF exceeds the limit of ${MAX_PDF_BYTES} bytes`);
  }
}

/** Throws if `sizeBytes` exceeds MAX_PDF_BYTES or `declaredBytes`. */
export function assertBodySize(sizeBytes: number, declaredBytes: number): void {
  assertPdfSize(sizeBytes);
  if (sizeBytes > declaredBytes) {
    throw new RequestError(
      'checksum_mismatch',
      `The body exceeds the declared ${declaredBytes} bytes`,
    );
  }
}

/** Yields CHUNK_BYTES at a time, then the remainder. Every chunk is a view of one reused buffer. */
async function* splitIntoChunks(source: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const chunk = Buffer.alloc(CHUNK_BYTES);
  let chunkLength = 0;
  for await (const data of source) {
    for (let offset = 0; offset < data.length;) {
      const copiedBytes = data.copy(chunk, chunkLength, offset);
      offset += copiedBytes;
      chunkLength += copiedBytes;
      if (chunkLength === CHUNK_BYTES) {
        yield chunk;
        chunkLength = 0;
      }
    }
  }
  if (chunkLength > 0) yield chunk.subarray(0, chunkLength);
}

/**
 * Yields `source` in chunks, each valid until the next is requested. Throws on a missing signature
 * or an excess size as soon as it is seen, and at the end if the content differs from `expected`.
 */
export async function* verifyPdfStream(
  source: AsyncIterable<Buffer>,
  expected: Pick<Handover, 'sha256' | 'sizeBytes'>,
): AsyncGenerator<Buffer> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  for await (const chunk of splitIntoChunks(source)) {
    if (sizeBytes === 0 && chunk.toString('latin1', 0, PDF_SIGNATURE.length) !== PDF_SIGNATURE) {
      throw new RequestError('invalid_pdf', `The body does not start with ${PDF_SIGNATURE}`);
    }
    sizeBytes += chunk.length;
    assertBodySize(sizeBytes, expected.sizeBytes);
    hash.update(chunk);
    yield chunk;
  }

  const sha256 = hash.digest('hex');
  if (sha256 !== expected.sha256 || sizeBytes !== expected.sizeBytes) {
    throw new RequestError(
      'checksum_mismatch',
      `Expected ${expected.sizeBytes} bytes with SHA-256 ${expected.sha256}, received ${sizeBytes} bytes with SHA-256 ${sha256}`,
    );
  }
}
