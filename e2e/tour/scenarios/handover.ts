import { PDF_ROUTE } from '../../../dev/server/pdfRoute';
import { ExportPage } from '../../pages/exportPage';
import { blockRequests } from '../blockRequests';
import type { TourPage } from '../TourPage';

export async function visitExport(tour: TourPage) {
  const exportPage = new ExportPage(tour.page);
  await tour.launchWithSamples('&simulate=pdf-failure');
  await tour.tapButton(/^DB-03/);
  await exportPage.openFromEditor();
  await tour.inspectState('incomplete', 'Text summary');
  await tour.tapButton('Create PDF');
  await tour.inspectState('failure', "Couldn't create PDF, try again");

  await tour.launchWithSamples();
  await tour.tapButton(/^MCC-1/);
  await exportPage.openFromEditor();
  await tour.inspectState('ready', /^No PDF yet/);
  await exportPage.createPdf();
  await tour.inspectState('issued', /^Revision 1 ·/);
  await tour.tapButtons(/^Actions for/, 'Show checksum');
  await tour.inspectDialog('checksum');
}

export async function visitPack(tour: TourPage) {
  await tour.launchWithSamples();
  await tour.tapButtons('Select sheets', 'Select all', 'Create pack');
  await tour.inspectState('form', '2 sheets are incomplete');

  const releaseRequests = await blockRequests(tour.page, `**${PDF_ROUTE}`);
  await tour.tapButton('Create PDF');
  await tour.inspectState('progress', 'Adding sheet 1 of 4');
  releaseRequests();
  await tour.page.waitForEvent('download', { timeout: 60_000 });
  await tour.inspectState('issued', 'Saved in the handover log');

  await tour.tapButtons('Back', 'Close', 'Handover log');
  await tour.inspectState('log', 'Share again');
  await tour.tapButtons('Actions for Handover pack', 'Delete pack');
  await tour.inspectDialog('delete');
}
