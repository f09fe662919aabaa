import type { TourPage } from '../TourPage';

export async function visitReadings(tour: TourPage) {
  await tour.launchWithSamples();
  await tour.openSheet('DB-03', 'Readings');
  await tour.inspectState('list', 'Isolation not proven');
  await tour.tapButton(/0\.4 MΩ, Fail/);
  await tour.getField('Measured value').press('End');
  await tour.inspectState('fail', 'Below the 1 MΩ minimum');

  await tour.tapButton('More actions');
  await tour.inspectState('menu', tour.getButton('Delete reading'));
  await tour.tapButton('Delete reading');
  await tour.inspectDialog('delete');
  await tour.tapButton('Other…');
  await tour.inspectState('details', 'Reading details');
  await tour.tapButtons('Done', /^Edit limit/);
  await tour.inspectState('limit', 'Pass limit');
  await tour.tapButtons('Close', 'Override', 'Save override');
  await tour.inspectState('override', 'Choose Pass or Fail');

  await tour.tapButtons('Close', 'Retest');
  await tour.inspectState('retest', /^Retest\. The failed result/);
  await tour.tapButton('Not tested…');
  await tour.inspectDialog('not-tested');
  await tour.fillField('Measured value', '1,200');
  await tour.inspectState('invalid', /^The comma could mean thousands/);
  await tour.fillField('Measured value', '480');
  await tour.inspectState('pass', 'Meets the 1 MΩ minimum');
  await tour.tapButtons('Close', /0\.4 MΩ, Superseded/);
  await tour.inspectState('superseded', 'Superseded by a retest');

  await tour.tapButtons('Close', /^Polarity/);
  await tour.inspectState('polarity', 'Polarity is correct');
  await tour.tapButton('Close');
  await tour.startReading('RCD trip');
  await tour.tapKeys('320');
  await tour.chooseOption('Test current', '×5');
  await tour.inspectDialog('rcd-multiple');
  await tour.tapButton('Override');
  await tour.chooseOption('Record it as', 'Pass');
  await tour.fillField('Reason', 'Time-delayed RCD, within the maker’s figures');
  await tour.tapButton('Save override');
  await tour.inspectState('overridden', 'Overridden from Fail');
  await tour.tapButton('Close');
  await tour.inspectState('list-overridden', 'Overridden');
}
