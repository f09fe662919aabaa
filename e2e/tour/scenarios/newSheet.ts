import type { TourPage } from '../TourPage';

export async function visitNewSheet(tour: TourPage) {
  await tour.page.goto('/');
  await tour.inspectState('disclaimer', 'I understand');
  await tour.tapButton('I understand');
  await tour.inspectState('records-empty', 'No test sheets yet');
  await tour.tapButton('Handover log');
  await tour.inspectState('log-empty', 'Nothing handed over yet');

  await tour.tapButtons('Back', 'New test sheet');
  await tour.inspectState('identity', 'Where');
  await tour.tapButton(/^Equipment type/);
  await tour.inspectState('equipment-types', 'Motor circuit');
  await tour.getControl('radio', 'Motor circuit').tap();
  await tour.tapButton(/^Test date/);
  await tour.inspectState('date-picker', tour.getButton('Next month'));
  await tour.tapButton('Cancel');

  await tour.openTab('Safety');
  await tour.inspectState('safety', 'Prove isolation');
  await tour.openTab('Readings');
  await tour.inspectState('readings', 'Start with the standard tests');
  await tour.tapButton('Add reading');
  await tour.inspectDialog('reading-kinds');
  await tour.tapButton('Protective device');
  await tour.chooseOption('Breaker curve', 'C');
  await tour.inspectDialog('standards', 'AS/NZS 3000');
  await tour.inspectState('protective-device', 'Standard for this sheet');
  await tour.tapButton('Done');

  await tour.openTab('Defects');
  await tour.inspectState('defects', 'No defects logged');
  await tour.openTab('Photos');
  await tour.inspectState('photos', 'No photos yet');
  await tour.openTab('Estimate');
  await tour.fillField('Labour rate', '1,200');
  await tour.inspectState('estimate-invalid', /^The comma could mean thousands/);
  await tour.openTab('Identity');
  await tour.inspectState('identity-invalid', 'Enter the site');
  await tour.openTab('QA');
  await tour.tapButton('Mark ready');
  await tour.inspectState('qa-blockers', /things to finish first/);
}
