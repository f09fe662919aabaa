import { describe, expect } from 'vitest';
import { buildSheet } from '../dev/sampleData.js';
import { it } from './support/fixtures.js';
import { readPage } from './support/responses.js';

const MARKUP = `"'></title></textarea><script>alert(1)</script>&amp;`;
const MARKUP_FORM = { name: MARKUP, company: MARKUP, comment: MARKUP };

const EXPECTED_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
  'x-content-type-options': 'nosniff',
  'content-security-policy':
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
};

describe('HTML stays text', () => {
  it("in every field of the sender's", async ({ client }) => {
    const sheets = [buildSheet({ title: MARKUP, sheetNumber: MARKUP })];
    const handover = await client.publishHandover({ title: MARKUP, site: MARKUP, sheets });
    const page = await readPage(client.openLink(handover));

    expect(page.html).not.toContain('<script');
    expect(page.getTexts('h1, h1 + p, h3, h3 + p')).toEqual([
      MARKUP,
      MARKUP,
      MARKUP,
      `${MARKUP} · Revision 1`,
    ]);
  });

  it('in every field of a refused form', async ({ client }) => {
    const handover = await client.publishHandover();
    const page = await readPage(client.submitForm(handover, { ...MARKUP_FORM, decision: MARKUP }));

    expect(page.html).not.toContain('<script');
    expect(page.getValues('#name, #company')).toEqual([MARKUP, MARKUP]);
    expect(page.getTexts('textarea')).toEqual([MARKUP]);
  });

  it('in every field of the receipt', async ({ client }) => {
    const handover = await client.publishHandover();
    await client.submitForm(handover, MARKUP_FORM);
    const page = await readPage(client.openLink(handover));

    expect(page.html).not.toContain('<script');
    expect(page.getTexts('#acknowledgement dd, blockquote')).toEqual([
      MARKUP,
      MARKUP,
      '8 Jan 2027, 02:00 UTC',
      MARKUP,
    ]);
  });

  it('in a comment returned by an error page', async ({ client }) => {
    const page = await readPage(client.submitForm({ linkPath: '/h/unknown' }, MARKUP_FORM));

    expect(page.html).not.toContain('<script');
    expect(page.getTexts('blockquote')).toEqual([MARKUP]);
  });
});

describe('response headers', () => {
  it('protect the handover page', async ({ client }) => {
    const response = await client.openLink(await client.publishHandover());
    expect(Object.fromEntries(response.headers)).toMatchObject(EXPECTED_HEADERS);
  });

  it.for(['/h/unknown', '/h/%00%ff', '/'])(
    'protect the not-found page at %s',
    async (path, { client }) => {
      const response = await client.send(path);
      expect(Object.fromEntries(response.headers)).toMatchObject(EXPECTED_HEADERS);
      expect(response.status).toBe(404);
      expect((await readPage(response)).getTexts('h1')).toEqual(["We can't find this handover"]);
    },
  );

  it('let the stylesheet be cached', async ({ client }) => {
    const { html } = await readPage(client.send('/'));
    const response = await client.send(html.match(/\/assets\/\w+-page\.css/)[0]);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'text/css; charset=utf-8',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });
});
