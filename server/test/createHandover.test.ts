import { describe, expect } from 'vitest';
import { buildNewHandover, buildSheet } from '../dev/sampleData.js';
import { SAMPLE_PDF } from './support/client.js';
import { it } from './support/fixtures.js';
import { readError, readPage } from './support/responses.js';

describe('creating a handover', () => {
  it('returns a 256-bit link on the public origin', async ({ client }) => {
    expect((await client.createHandover()).url).toMatch(
      /^https:\/\/handover\.example\/h\/[\w-]{43}$/,
    );
  });

  it('starts as uploading and expires in 30 days by default', async ({ client }) => {
    const handover = await client.createHandover();
    expect(await client.getStatus(handover)).toEqual({
      id: handover.id,
      status: 'uploading',
      acknowledgement: null,
      createdAt: '2027-01-08T02:00:00.000Z',
      expiresAt: '2027-02-07T02:00:00.000Z',
      revokedAt: null,
    });
  });

  it('applies expiresInDays', async ({ client }) => {
    expect((await client.createHandover({ expiresInDays: 7 })).expiresAt).toBe(
      '2027-01-15T02:00:00.000Z',
    );
  });

  it('accepts 1,000 sheets with the longest multi-byte titles', async ({ client }) => {
    const sheets = Array(1000).fill(buildSheet({ title: '盤'.repeat(1100) }));
    const page = await readPage(client.openLink(await client.publishHandover({ sheets })));
    expect(page.getTexts('.sheet')).toHaveLength(1000);
  });

  it('accepts text that PostgreSQL cannot store as it stands', async ({ client }) => {
    const sheets = [buildSheet({ title: 'DB\u0000-03 \ud83d' })];
    const page = await readPage(client.openLink(await client.publishHandover({ sheets })));
    expect(page.getTexts('.sheet h3')).toEqual(['DB-03 \ufffd']);
  });

  it.for([
    ['title', { title: 'x'.repeat(1101) }],
    ['sha256', { sha256: 'abc' }],
    ['sizeBytes', { sizeBytes: 0 }],
    ['expiresInDays', { expiresInDays: 366 }],
    ['sheets', { sheets: [] }],
    ['sheets', { sheets: Array(1001).fill(buildSheet()) }],
    ['sheets.0.revision', { sheets: [buildSheet({ revision: 0 })] }],
    ['sheets.0.recommendation', { sheets: [buildSheet({ recommendation: 'pass' })] }],
    ['sheets.0.isIncomplete', { sheets: [buildSheet({ isIncomplete: undefined })] }],
  ])('names an invalid %s', async ([field, overrides], { client }) => {
    const response = await client.postHandover(buildNewHandover(SAMPLE_PDF, overrides));
    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({
      error: { code: 'invalid_request', message: expect.stringContaining(`${field}: `) },
    });
  });

  it.for([
    [104_857_600, { status: 201 }],
    [104_857_601, { status: 413, code: 'pdf_too_large' }],
  ])('answers sizeBytes %i with %j', async ([sizeBytes, expected], { client }) => {
    expect(
      await readError(client.postHandover(buildNewHandover(SAMPLE_PDF, { sizeBytes }))),
    ).toEqual(expected);
  });
});

describe('the JSON error shape', () => {
  it('covers malformed JSON', async ({ client }) => {
    expect(await readError(client.postHandover('{'))).toEqual({
      status: 400,
      code: 'invalid_request',
    });
  });

  it('covers an oversized JSON body', async ({ client }) => {
    expect(await readError(client.postHandover(' '.repeat(4_194_305)))).toEqual({
      status: 413,
      code: 'request_too_large',
    });
  });

  it.for([
    ['/api/unknown', 404, 'route_not_found'],
    ['/api/handovers/not-a-uuid', 400, 'invalid_request'],
    ['/api/handovers/7b0c1f0e-52a1-4c53-9d0b-6a1f3f8f2c11', 404, 'handover_not_found'],
  ])('covers %s', async ([path, status, code], { client }) => {
    expect(await readError(client.send(path))).toEqual({ status, code });
  });
});
