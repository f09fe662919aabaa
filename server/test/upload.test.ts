import { describe, expect, vi } from 'vitest';
import { buildPdf } from '../dev/sampleData.js';
import { SAMPLE_PDF } from './support/client.js';
import { it } from './support/fixtures.js';
import { readBytes, readError } from './support/responses.js';

const THREE_CHUNK_PDF = buildPdf(700_000);
const CHECKSUM_MISMATCH = { status: 422, code: 'checksum_mismatch' };
const TOO_LARGE = { status: 413, code: 'pdf_too_large' };

/** Starts uploading THREE_CHUNK_PDF and resolves once its first chunk is stored. */
async function startPartialUpload({ client, countChunks }) {
  const handover = await client.createHandover({}, THREE_CHUNK_PDF);
  const { stream, result } = client.startUpload(handover, THREE_CHUNK_PDF.length);
  stream.write(THREE_CHUNK_PDF.subarray(0, 300_000));
  await expect.poll(countChunks).toBe(1);
  return {
    handover,
    abort: () => stream.destroy(),
    finish() {
      stream.end(THREE_CHUNK_PDF.subarray(300_000));
      return result;
    },
  };
}

describe('uploading a PDF', () => {
  it.for([9, 262_144, 262_145, 3_000_000])(
    'returns %i bytes intact',
    async (sizeBytes, { client }) => {
      const pdf = buildPdf(sizeBytes);
      const handover = await client.publishHandover({}, pdf);
      expect(pdf.equals(await readBytes(client.downloadPdf(handover)))).toBe(true);
    },
  );

  it('is idempotent', async ({ client, instance }) => {
    const response = await client.uploadPdf(await client.publishHandover());
    expect(await response.json()).toMatchObject({ status: 'awaiting' });
    expect(await instance.countChunks()).toBe(1);
  });

  it('refuses a hash mismatch and keeps nothing', async ({ client, instance }) => {
    const handover = await client.createHandover();
    expect(await readError(client.uploadPdf(handover, buildPdf(SAMPLE_PDF.length)))).toEqual(
      CHECKSUM_MISMATCH,
    );
    expect(await instance.countChunks()).toBe(0);
    expect(await client.getStatus(handover)).toMatchObject({ status: 'uploading' });
  });

  it('refuses a body shorter than the declared size', async ({ client }) => {
    const handover = await client.createHandover({ sizeBytes: 2001 });
    expect(await readError(client.uploadPdf(handover))).toEqual(CHECKSUM_MISMATCH);
  });

  it('refuses a Content-Length past the declared size before any body is sent', async ({
    client,
  }) => {
    const upload = client.startUpload(await client.createHandover({ sizeBytes: 2000 }), 2001);
    expect(await upload.result).toEqual(CHECKSUM_MISMATCH);
  });

  it('refuses a chunked body past the declared size before it ends', async ({
    client,
    instance,
  }) => {
    const upload = client.startUpload(await client.createHandover({ sizeBytes: 300_000 }));
    upload.stream.write(THREE_CHUNK_PDF);
    expect(await upload.result).toEqual(CHECKSUM_MISMATCH);
    expect(await instance.countChunks()).toBe(0);
  });

  it('refuses an empty body', async ({ client }) => {
    const handover = await client.createHandover();
    expect(await readError(client.uploadPdf(handover, Buffer.alloc(0)))).toEqual(CHECKSUM_MISMATCH);
  });

  it('cannot replace a published PDF', async ({ client }) => {
    const handover = await client.publishHandover();
    await client.uploadPdf(handover, buildPdf(SAMPLE_PDF.length));
    expect(await readBytes(client.downloadPdf(handover))).toEqual(SAMPLE_PDF);
  });

  it('refuses a file without the PDF signature', async ({ client }) => {
    const file = Buffer.from('<html>Not a PDF</html>');
    const handover = await client.createHandover({}, file);
    expect(await readError(client.uploadPdf(handover, file))).toEqual({
      status: 422,
      code: 'invalid_pdf',
    });
  });

  it('refuses a Content-Length past the limit before any body is sent', async ({ client }) => {
    const upload = client.startUpload(await client.createHandover(), 104_857_601);
    expect(await upload.result).toEqual(TOO_LARGE);
  });

  it('refuses a chunked body past the limit before it ends', async ({ client, instance }) => {
    const upload = client.startUpload(await client.createHandover({ sizeBytes: 104_857_600 }));
    upload.stream.write(Buffer.alloc(106_000_000, '%PDF-'));
    expect(await upload.result).toEqual(TOO_LARGE);
    expect(await instance.countChunks()).toBe(0);
  });
});

describe('a partial upload', () => {
  it('is not served', async ({ client, instance }) => {
    const upload = await startPartialUpload(instance);
    expect((await client.openLink(upload.handover)).status).toBe(404);
    expect((await client.downloadPdf(upload.handover)).status).toBe(404);
    await upload.finish();
  });

  it('is deleted when interrupted, and can be retried', async ({ client, instance }) => {
    const upload = await startPartialUpload(instance);
    upload.abort();
    await expect.poll(instance.countChunks).toBe(0);

    await client.uploadPdf(upload.handover, THREE_CHUNK_PDF);
    expect(THREE_CHUNK_PDF.equals(await readBytes(client.downloadPdf(upload.handover)))).toBe(true);
  });

  it('leaves one intact copy when a retry completes first', async ({ client, instance }) => {
    const upload = await startPartialUpload(instance);
    await client.uploadPdf(upload.handover, THREE_CHUNK_PDF);

    expect(await upload.finish()).toEqual({ status: 200 });
    expect(await instance.countChunks()).toBe(3);
    expect(THREE_CHUNK_PDF.equals(await readBytes(client.downloadPdf(upload.handover)))).toBe(true);
  });

  it('is discarded when the handover is revoked meanwhile', async ({ client, instance }) => {
    const upload = await startPartialUpload(instance);
    await client.revokeHandover(upload.handover);

    expect(await upload.finish()).toEqual({ status: 410, code: 'handover_revoked' });
    expect(await instance.countChunks()).toBe(0);
  });

  it('is kept by the cleanup for an hour', async ({ instance }) => {
    const upload = await startPartialUpload(instance);
    vi.setSystemTime('2027-01-08T02:59:59Z');
    await instance.runCleanup();

    expect(await upload.finish()).toEqual({ status: 200 });
    expect(await instance.countChunks()).toBe(3);
  });

  it('is deleted with its handover after an hour', async ({ instance }) => {
    const upload = await startPartialUpload(instance);
    vi.setSystemTime('2027-01-08T03:00:00Z');
    await instance.runCleanup();

    expect(await instance.countChunks()).toBe(0);
    expect(await upload.finish()).toEqual({ status: 404, code: 'handover_not_found' });
  });

  it('finishes during a graceful shutdown', async ({ instance }) => {
    const upload = await startPartialUpload(instance);
    const pendingStop = instance.stop();

    expect(await upload.finish()).toEqual({ status: 200 });
    await pendingStop;
  });
});
