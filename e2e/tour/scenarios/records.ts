import { RecordsPage } from '../../pages/recordsPage';
import type { TourPage } from '../TourPage';

export async function visitRecords(tour: TourPage) {
  await tour.launchWithSamples();
  await tour.inspectState('list', tour.getControl('radio', 'All 4'));
  await tour.page.getByRole('searchbox').fill('Substation');
  await tour.inspectState('no-matches', 'No matching sheets');

  await tour.tapButtons('Show all sheets', /^Actions for DB-03/);
  await tour.inspectState('menu', tour.getButton('Duplicate'));
  await tour.tapButton('Delete');
  await tour.inspectDialog('delete');
  await tour.tapButtons(/^Actions for DB-03/, 'Select');
  await tour.inspectState('selection', '1 selected');
  await tour.tapButton('Close');

  await new RecordsPage(tour.page).revealSwipeActions(tour.getButton(/^DB-03/));
  await tour.inspectState('swipe', tour.getControl('radio', 'All 4'));
}
