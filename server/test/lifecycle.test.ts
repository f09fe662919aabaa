import { describe, expect, vi } from 'vitest';
import { SAMPLE_PDF } from './support/client.js';
import { it } from './support/fixtures.js';
import { readBytes, readError, readPage } from './support/responses.js';

const EXPIRY_TIME = '2027-02-07T02:00:00Z';

describe.for([
  {
    status: 'expired',
    heading: 'This link has expired',
    closeLink: () => vi.setSystemTime(EXPIRY_TIME),
  },
  {
    status: 'revoked',
    heading: 'This link was revoked',
    closeLink: (client, handover) => client.revokeHandover(handover),
  },
])('a link that is $status', ({ status, heading, closeLink }) => {
  it('shows neither the handover nor its PDF', async ({ client }) => {
    const handover = await client.publishHandover();
    await closeLink(client, handover);

    const page = await readPage(client.openLink(handover));
    expect(page.status).toBe(410);
    expect(page.getTexts('h1')).toEqual([heading]);
    expect(page.html).not.toContain('Plant B');
    expect((await client.downloadPdf(handover)).status).toBe(410);
  });

  it('keeps its acknowledgement readable', async ({ client, instance }) => {
    const handover = await client.publishHandover();
    await client.submitForm(handover, { comment: 'Thanks' });
    await closeLink(client, handover);
    await instance.runCleanup();

    expect(await client.getStatus(handover)).toMatchObject({
      status,
      acknowledgement: { decision: 'received', name: 'Dana Client', comment: 'Thanks' },
    });
  });

  it('refuses an acknowledgement and returns its comment', async ({ client }) => {
    const handover = await client.publishHandover();
    await closeLink(client, handover);

    const page = await readPage(client.submitForm(handover, { comment: 'Retest' }));
    expect(page.getTexts('blockquote')).toEqual(['Retest']);
    expect(await client.getStatus(handover)).toMatchObject({ status, acknowledgement: null });
  });

  it('refuses an upload', async ({ client }) => {
    const handover = await client.publishHandover();
    await closeLink(client, handover);
    expect(await readError(client.uploadPdf(handover))).toEqual({
      status: 410,
      code: `handover_${status}`,
    });
  });

  it('has only its own PDF deleted', async ({ client, instance }) => {
    const otherHandover = await client.publishHandover({ expiresInDays: 31 });
    await closeLink(client, await client.publishHandover());
    await instance.runCleanup();

    expect(await instance.countChunks()).toBe(1);
    expect(await readBytes(client.downloadPdf(otherHandover))).toEqual(SAMPLE_PDF);
  });
});

describe('revoking', () => {
  it('deletes the PDF immediately', async ({ client, instance }) => {
    await client.revokeHandover(await client.publishHandover());
    expect(await instance.countChunks()).toBe(0);
  });

  it('is idempotent', async ({ client }) => {
    const handover = await client.publishHandover();
    await client.revokeHandover(handover);
    vi.setSystemTime('2027-01-09T00:00:00Z');

    const response = await client.revokeHandover(handover);
    expect(await response.json()).toMatchObject({
      status: 'revoked',
      revokedAt: '2027-01-08T02:00:00.000Z',
    });
  });

  it('leaves an expired link expired', async ({ client }) => {
    const handover = await client.publishHandover();
    vi.setSystemTime(EXPIRY_TIME);

    const response = await client.revokeHandover(handover);
    expect(await response.json()).toMatchObject({ status: 'expired', revokedAt: null });
  });
});

describe('the cleanup', () => {
  it('runs when an instance starts', async ({ client, instance, startInstance }) => {
    await client.publishHandover();
    vi.setSystemTime(EXPIRY_TIME);
    await startInstance();
    await expect.poll(instance.countChunks).toBe(0);
  });

  it('completes a revocation that failed before deleting the PDF', async ({
    client,
    instance,
    pool,
  }) => {
    await client.publishHandover();
    await pool.query('update handovers set revoked_at = now()');
    await instance.runCleanup();
    expect(await instance.countChunks()).toBe(0);
  });

  it('deletes the chunks of an attempt that a retry superseded', async ({
    client,
    instance,
    pool,
  }) => {
    const handover = await client.publishHandover();
    await pool.query("insert into pdf_chunks values ($1, gen_random_uuid(), 0, '%PDF-')", [
      handover.id,
    ]);
    await instance.runCleanup();

    expect(await instance.countChunks()).toBe(1);
    expect(await readBytes(client.downloadPdf(handover))).toEqual(SAMPLE_PDF);
  });
});
