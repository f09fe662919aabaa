import { describe, expect } from 'vitest';
import { buildPdf } from '../dev/sampleData.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { it as baseIt } from './support/fixtures.js';
import { readBytes, readError, readPage } from './support/responses.js';
import { sendUnderRowLock } from './support/rowLock.js';

const UNAVAILABLE = { status: 503, code: 'database_unavailable' };

const it = baseIt
  .extend('proxy', ({ databaseUrl }) => startDatabaseProxy(databaseUrl))
  .extend('instance', ({ startInstance, proxy }) => startInstance({ DATABASE_URL: proxy.url }));

describe('a dropped database connection', () => {
  it('fails the health check until the database is back', async ({ client, proxy }) => {
    proxy.dropConnections();
    expect(await readError(client.send('/health'))).toEqual(UNAVAILABLE);

    proxy.acceptConnections();
    expect(await (await client.send('/health')).json()).toEqual({ status: 'ok' });
  });

  it('is not reported to the recipient as an unknown link', async ({ client, proxy }) => {
    const handover = await client.publishHandover();
    proxy.dropConnections();

    const page = await readPage(client.openLink(handover));
    expect(page.status).toBe(503);
    expect(page.getTexts('h1')).toEqual(["This page isn't available right now"]);
  });

  it('fails an upload in progress, which can then be retried', async ({
    client,
    instance,
    proxy,
  }) => {
    const pdf = buildPdf(400_000);
    const handover = await client.createHandover({}, pdf);
    const upload = client.startUpload(handover, pdf.length);
    upload.stream.write(pdf.subarray(0, 300_000));
    await expect.poll(instance.countChunks).toBe(1);

    proxy.dropConnections();
    upload.stream.end(pdf.subarray(300_000));
    expect(await upload.result).toEqual(UNAVAILABLE);

    proxy.acceptConnections();
    await client.uploadPdf(handover, pdf);
    expect(pdf.equals(await readBytes(client.downloadPdf(handover)))).toBe(true);
  });

  it('mid-statement returns the comment and keeps it out of the log', async ({
    client,
    instance,
    pool,
  }) => {
    const handover = await client.publishHandover();
    const [response] = await sendUnderRowLock(
      pool,
      () => [client.submitForm(handover, { comment: 'Retest circuit 12' })],
      (processIds) => pool.query('select pg_terminate_backend($1)', processIds),
    );

    const page = await readPage(response);
    expect(page.status).toBe(503);
    expect(page.getTexts('blockquote')).toEqual(['Retest circuit 12']);
    expect(instance.logLines.join('')).toContain('"code":"57P01"');
    expect(instance.logLines.join('')).not.toContain('Retest circuit 12');
  });
});
