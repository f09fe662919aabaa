import type { Page } from '@playwright/test';

import { expireHandover } from '../../../server/dev/expireHandover';
import { buildNewHandover, buildPdf, buildSheet } from '../../../server/dev/sampleData';
import { DEV_UPLOAD_KEY } from '../../../server/dev/settings';
import { DATABASE_URL, SERVER_PORT } from '../../support/handoverServer';
import { LONG_TEXT } from '../longText';
import type { TourPage } from '../TourPage';

const API_URL = `http://localhost:${SERVER_PORT}/api/handovers`;

const PACK_SHEETS = [
  buildSheet({ title: 'MCC-1 · Pump P-204' }),
  buildSheet({ title: 'MSB · Incomer', recommendation: 'acceptConditional' }),
  buildSheet({
    recommendation: 'reject',
    resultCounts: { pass: 5, fail: 1, notTested: 1, overridden: 1 },
  }),
  buildSheet({ title: 'DB-07 · 24 circuits', recommendation: 'hold', isIncomplete: true }),
];

async function publishHandover({ request }: Page, fields?: Parameters<typeof buildNewHandover>[1]) {
  const pdf = buildPdf(240_000);
  const creation = await request.post(API_URL, {
    headers: { Authorization: `Bearer ${DEV_UPLOAD_KEY}` },
    data: buildNewHandover(pdf, fields),
    failOnStatusCode: true,
  });
  const { id, url, managementToken } = await creation.json();
  const headers = { Authorization: `Bearer ${managementToken}` };
  await request.put(`${API_URL}/${id}/pdf`, {
    headers: { ...headers, 'Content-Type': 'application/pdf' },
    data: pdf,
    failOnStatusCode: true,
  });
  return { id, url, revokeLink: () => request.post(`${API_URL}/${id}/revoke`, { headers }) };
}

export async function visitRecipientPage(tour: TourPage) {
  const { page } = tour;
  const sheet = await publishHandover(page);
  await page.goto(sheet.url);
  await tour.inspectState('sheet', 'Acknowledge this handover');
  await tour.fillField('Your name', 'Dana Whitlock');
  await tour.getControl('radio', /^Changes requested/).check();
  await tour.tapButton('Send acknowledgement');
  await tour.inspectState('invalid', /Not sent yet/);
  await tour.getControl('radio', /^Received/).check();
  await tour.tapButton('Send acknowledgement');
  await tour.inspectState('received', /This acknowledgement is final/);

  const pack = await publishHandover(page, { title: 'Plant B shutdown', sheets: PACK_SHEETS });
  await page.goto(pack.url);
  await tour.inspectState('pack', 'Handover pack');

  const sheets = [buildSheet({ title: LONG_TEXT, isIncomplete: true })];
  const { url } = await publishHandover(page, { title: LONG_TEXT, site: LONG_TEXT, sheets });
  await page.goto(url);
  await tour.inspectState('long-text', 'Acknowledge this handover');
  const name = LONG_TEXT.slice(0, 200);
  await page.request.post(url, {
    form: { name, company: name, decision: 'changesRequested', comment: LONG_TEXT },
  });
  await tour.fillField('Your name', 'Dana Whitlock');
  await tour.getControl('radio', /^Received/).check();
  await tour.tapButton('Send acknowledgement');
  await tour.inspectState('already-acknowledged', /was already acknowledged/);

  await pack.revokeLink();
  await page.goto(pack.url);
  await tour.inspectState('revoked', 'This link was revoked');
  await expireHandover(DATABASE_URL, sheet.id);
  await page.goto(sheet.url);
  await tour.inspectState('expired', 'This link has expired');
  await page.goto(sheet.url.slice(0, -1));
  await tour.inspectState('not-found', /find this handover/);
}
