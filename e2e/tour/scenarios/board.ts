import type { TourPage } from '../TourPage';

export async function visitBoard(tour: TourPage) {
  await tour.launchWithSamples();
  await tour.openSheet('DB-07', 'Readings');
  await tour.inspectState('grid', 'Packing lights');
  await tour.tapButton(/^Circuit 1, RCD trip/);
  await tour.inspectState('rcd-reading', '×5');
  await tour.tapButtons('Close', /Packing lights$/);
  await tour.inspectState('circuit', 'Position 1 of 24');
  await tour.tapButton('Delete circuit');
  await tour.inspectDialog('delete-circuit');

  await tour.tapButton('Done');
  await tour.getButton('Add circuits').first().tap();
  await tour.inspectState('add-circuits', 'Number of circuits');
  await tour.chooseOption('Breaker curve', 'Other');
  await tour.chooseOption('Number of circuits', 'Other');
  await tour.fillField('Number of circuits', '5000');
  await tour.inspectState('add-circuits-invalid', /^Add up to/);
}
