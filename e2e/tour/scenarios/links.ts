import { ExportPage } from '../../pages/exportPage';
import { LinksPage } from '../../pages/linksPage';
import { SERVER_PORT } from '../../support/handoverServer';
import { blockRequests } from '../blockRequests';
import type { TourPage } from '../TourPage';

const API_PATTERN = '**/api/**';

export async function visitServerSettings(tour: TourPage) {
  await tour.launchFresh();
  await tour.tapButtons('Settings', 'Handover server');
  await tour.inspectState('empty', 'Share PDFs as links');
  await tour.tapButton('Test connection');
  await tour.inspectState('invalid', 'Enter the upload key for this server');
  await tour.fillField('Server address', `localhost:${SERVER_PORT}`);
  await tour.fillField('Upload key', 'an-incorrect-upload-key');
  await tour.tapButton('Test connection');
  await tour.inspectState('wrong-key', 'The upload key is wrong');
  await tour.tapButton('Back');
  await tour.inspectDialog('unsaved', 'Leave');
  await tour.tapButton('Back');

  await new LinksPage(tour.page).connectServer();
  await tour.tapButtons('Settings', 'Handover server', 'Test connection');
  await tour.inspectState('connected', 'Connected');
  await tour.tapButton('Remove server');
  await tour.inspectDialog('remove');
}

async function openConnectedExport(tour: TourPage) {
  await tour.launchWithSamples();
  await new LinksPage(tour.page).connectServer();
  await tour.tapButton(/^MCC-1/);
  await new ExportPage(tour.page).openFromEditor();
}

export async function visitLinks(tour: TourPage) {
  const { page } = tour;
  const links = new LinksPage(page);
  await openConnectedExport(tour);

  const releaseRequests = await blockRequests(page, '**/api/handovers/*/pdf');
  await tour.tapButton('Share as link');
  await tour.inspectDialog('confirm-upload', 'Upload and share');
  await tour.inspectState('progress', /^(Connecting|Uploading|Finishing)/);
  releaseRequests();
  const url = await links.readSharedUrl();
  await tour.tapButtons('Back', 'Back', 'Handover log');
  await tour.inspectState('awaiting', /^Links checked/);
  await tour.tapButton('Share as link');
  await tour.inspectDialog('existing-link');

  const comment = 'Please relabel the local isolator before we energise.';
  await page.request.post(url, {
    form: { name: 'Dana Whitlock', company: 'Acme', decision: 'changesRequested', comment },
  });
  await tour.tapButton('Check for replies');
  await tour.inspectState('changes-requested', comment);

  await page.route(API_PATTERN, (route) => route.abort());
  await tour.tapButton('Check for replies');
  await tour.inspectState('offline', /There may be newer replies/);
  await tour.tapButton('Revoke');
  await tour.inspectDialog('revoke', 'Revoke link');
  await tour.inspectState('revoke-failed', /The link stays live/);
  await page.unroute(API_PATTERN);
  await tour.tapButtons('OK', 'Revoke', 'Revoke link');
  await tour.inspectState('revoked', 'Revoked');
}

export async function visitSupersededLink(tour: TourPage) {
  const links = new LinksPage(tour.page);
  const exportPage = new ExportPage(tour.page);
  await openConnectedExport(tour);
  await links.shareAsLink();
  await tour.tapButton('Back');
  await tour.openTab('Labels');
  await tour.chooseOption('Label status', 'Missing');
  await tour.tapButton('Edit as Draft');
  await exportPage.openFromEditor();
  await exportPage.createPdf();
  await tour.inspectState('export', 'A link to revision 1 is still live');

  await tour.tapButtons('Back', 'Back', 'Handover log');
  await tour.inspectState('log', 'Superseded');
  await tour.getButton('Share again').last().tap();
  await tour.inspectDialog('share-again');
}
