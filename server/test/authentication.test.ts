import { describe, expect } from 'vitest';
import { buildNewHandover } from '../dev/sampleData.js';
import { DEV_UPLOAD_KEY } from '../dev/settings.js';
import { SAMPLE_PDF } from './support/client.js';
import { it } from './support/fixtures.js';
import { readError } from './support/responses.js';

const INVALID_KEY = { status: 401, code: 'invalid_upload_key' };
const INVALID_TOKEN = { status: 401, code: 'invalid_management_token' };

const getLinkToken = (handover) => handover.linkPath.replace('/h/', '');

describe('the upload key', () => {
  it('identifies a Megohm server', async ({ client }) => {
    const response = await client.send('/api/connection', { token: DEV_UPLOAD_KEY });
    expect(await response.json()).toEqual({ service: 'megohm', maxPdfBytes: 104_857_600 });
  });

  it.for(['', 'wrong', `${DEV_UPLOAD_KEY}x`])('is refused as "%s"', async (token, { client }) => {
    expect(await readError(client.send('/api/connection', { token }))).toEqual(INVALID_KEY);
  });

  it('is required to create a handover', async ({ client }) => {
    expect(await readError(client.postHandover(buildNewHandover(SAMPLE_PDF), 'wrong'))).toEqual(
      INVALID_KEY,
    );
  });

  it('is checked before the body is parsed', async ({ client }) => {
    expect(await readError(client.postHandover('{', 'wrong'))).toEqual(INVALID_KEY);
  });
});

describe('the management token', () => {
  it.for(['requestStatus', 'uploadPdf', 'revokeHandover'])(
    'has no substitute in %s',
    async (method, { client }) => {
      const handover = await client.createHandover();
      const otherHandover = await client.createHandover();

      for (const managementToken of [
        '',
        otherHandover.managementToken,
        DEV_UPLOAD_KEY,
        getLinkToken(handover),
      ]) {
        expect(await readError(client[method]({ ...handover, managementToken }))).toEqual(
          INVALID_TOKEN,
        );
      }
      expect(await client.getStatus(handover)).toMatchObject({ status: 'uploading' });
    },
  );

  it('does not open the page', async ({ client }) => {
    const { managementToken } = await client.publishHandover();
    expect((await client.send(`/h/${managementToken}`)).status).toBe(404);
  });
});

describe('tokens', () => {
  it('are not stored in plain text', async ({ client, pool }) => {
    const handover = await client.publishHandover();
    const storedText = JSON.stringify((await pool.query('select * from handovers')).rows);

    expect(storedText).toContain(handover.id);
    expect(storedText).not.toContain(handover.managementToken);
    expect(storedText).not.toContain(getLinkToken(handover));
  });

  it('are not logged', async ({ client, instance }) => {
    const handover = await client.publishHandover();
    await client.submitForm(handover);
    await client.downloadPdf(handover);
    await client.send(`${handover.linkPath}/unknown`);

    const log = instance.logLines.join('');
    expect(log).toContain('"method":"GET","route":"/h/:token/pdf","status":200');
    expect(log).not.toContain(getLinkToken(handover));
    expect(log).not.toContain(handover.managementToken);
    expect(log).not.toContain(DEV_UPLOAD_KEY);
  });
});
