import { hash } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildPdf, buildSheet } from '../dev/sampleData.js';
import { SAMPLE_PDF } from './support/client.js';
import { it } from './support/fixtures.js';
import { readPage } from './support/responses.js';

const buildCompleteSheet = (recommendation) => buildSheet({ recommendation });
const buildIncompleteSheet = (recommendation) => buildSheet({ recommendation, isIncomplete: true });
const MIXED_COUNTS = { pass: 1, fail: 2, notTested: 3, overridden: 4 };

async function renderPage(client, overrides) {
  return readPage(client.openLink(await client.publishHandover(overrides)));
}

describe("the recipient's page", () => {
  it('shows what is handed over', async ({ client }) => {
    const page = await renderPage(client, { sheets: [buildSheet({ revision: 2 })] });

    expect(page.getTexts('h1')).toEqual(['DB-03 · Circuit 12']);
    expect(page.getTexts('h1 + p')).toEqual(['Plant B']);
    expect(page.getTexts('.sheet p')).toEqual(['TS-270108-K4Q9 · Revision 2', '7 pass']);
    expect(page.getTexts('a')).toEqual(['Download PDF (2 kB)']);
    expect(page.getTexts('.checksum')).toEqual([hash('sha256', SAMPLE_PDF)]);
  });

  it.for([
    [240_000, 'Download PDF (240 kB)'],
    [2_500_000, 'Download PDF (2.5 MB)'],
  ])('prints %i bytes in decimal units', async ([sizeBytes, expected], { client }) => {
    const handover = await client.publishHandover({}, buildPdf(sizeBytes));
    const page = await readPage(client.openLink(handover));
    expect(page.getTexts('a')).toEqual([expected]);
  });

  it('answers concurrent visits each with its own handover', async ({ client }) => {
    const first = await client.publishHandover({ title: 'First' });
    const second = await client.publishHandover({ title: 'Second' });
    const links = [second, { linkPath: '/h/unknown' }, first, second];

    const pages = await Promise.all(links.map((link) => readPage(client.openLink(link))));
    expect(pages.flatMap((page) => page.getTexts('h1'))).toEqual([
      'Second',
      "We can't find this handover",
      'First',
      'Second',
    ]);
  });

  it('says that acknowledging is not authority to energise', async ({ client }) => {
    const page = await renderPage(client);
    expect(page.getTexts('form .notice')).toEqual([
      'Acknowledging this handover is not authority to energise.',
    ]);
  });

  it('preselects no response', async ({ client }) => {
    const page = await renderPage(client);
    expect(page.getValues('[type=radio]:not([checked])')).toEqual(['received', 'changesRequested']);
  });

  it('labels an empty title and site', async ({ client }) => {
    const page = await renderPage(client, {
      title: '',
      site: '',
      sheets: [buildSheet({ title: '' })],
    });
    expect(page.getTexts('h1, h1 + p, h3')).toEqual([
      'Untitled handover',
      'Site not recorded',
      'Untitled sheet',
    ]);
  });

  it.for([
    [0, '8 Jan 2027, 02:00 UTC'],
    [630, '8 Jan 2027, 12:30 UTC+10:30'],
    [-210, '7 Jan 2027, 22:30 UTC-03:30'],
  ])(
    'prints times at an offset of %i minutes',
    async ([utcOffsetMinutes, expected], { client }) => {
      const page = await renderPage(client, { utcOffsetMinutes });
      expect(page.getTexts('dd')[0]).toBe(expected);
    },
  );
});

describe('the headline', () => {
  it.for([
    ['all accepted', [buildCompleteSheet('accept')], 'Accept', 'pass'],
    [
      'one conditional',
      [buildCompleteSheet('acceptConditional')],
      'Accept with conditions',
      'warning',
    ],
    [
      'one held',
      [buildCompleteSheet('hold'), buildCompleteSheet('acceptConditional')],
      'Hold',
      'warning',
    ],
    ['one rejected', [buildCompleteSheet('hold'), buildCompleteSheet('reject')], 'Reject', 'fail'],
    ['one incomplete', [buildIncompleteSheet('accept')], 'Incomplete', 'warning'],
    ['one with no recommendation', [buildCompleteSheet(null)], 'Incomplete', 'warning'],
    [
      'one accepted with failed readings',
      [buildSheet({ resultCounts: MIXED_COUNTS })],
      'Incomplete',
      'warning',
    ],
    [
      'one accepted with no passed reading',
      [buildSheet({ resultCounts: { pass: 0, fail: 0, notTested: 3, overridden: 0 } })],
      'Incomplete',
      'warning',
    ],
    [
      'one incomplete and one rejected',
      [buildIncompleteSheet('accept'), buildCompleteSheet('reject')],
      'Incomplete',
      'fail',
    ],
  ])('follows the worst sheet: %s', async ([, sheets, headline, tone], { client }) => {
    const page = await renderPage(client, { sheets: [buildCompleteSheet('accept'), ...sheets] });
    expect(page.getTexts(`.verdict.tone-${tone} h2`)).toEqual([headline]);
  });

  it.for([
    ['Provisional recommendation: Accept.', [buildIncompleteSheet('accept')]],
    [
      'Provisional recommendation: Reject.',
      [buildIncompleteSheet('accept'), buildCompleteSheet('reject')],
    ],
    ['Provisional recommendation: Hold.', [buildIncompleteSheet(null), buildCompleteSheet('hold')]],
    ['No recommendation yet.', [buildCompleteSheet('accept'), buildIncompleteSheet(null)]],
  ])('stands above "%s"', async ([expected, sheets], { client }) => {
    const page = await renderPage(client, { sheets });
    expect(page.getTexts('.verdict-summary strong')).toEqual([expected]);
  });
});

describe('a pack', () => {
  it('sums the result counts', async ({ client }) => {
    const page = await renderPage(client, {
      sheets: [buildSheet(), buildSheet({ resultCounts: MIXED_COUNTS })],
    });
    expect(page.getTexts('.counts li')).toEqual([
      '8 Pass',
      '2 Fail',
      '3 Not tested',
      '4 Overridden',
    ]);
  });

  it('does not count a provisional Accept as accepted', async ({ client }) => {
    const sheets = [
      buildSheet(),
      buildSheet(),
      buildIncompleteSheet('accept'),
      buildCompleteSheet('hold'),
    ];
    const page = await renderPage(client, { sheets });
    expect(page.getTexts('.chips .chip')).toEqual(['1 Hold', '1 Incomplete', '2 Accept']);
  });

  it('collapses only its best sheets', async ({ client }) => {
    const sheets = [
      ...Array(5).fill(buildSheet()),
      buildIncompleteSheet('accept'),
      buildCompleteSheet('reject'),
    ];
    const page = await renderPage(client, { sheets });
    expect(page.getTexts('.sheet .chip').slice(0, 2)).toEqual(['Reject', 'Incomplete']);
    expect(page.getTexts('details .chip')).toEqual(['Accept', 'Accept']);
  });
});
