import { ExportPage } from '../../pages/exportPage';
import { LONG_TEXT } from '../longText';
import type { TourPage } from '../TourPage';

async function inspectLongFields(tour: TourPage, stateName: string, labels: string[]) {
  // In reverse order, so that the screen ends scrolled to the first field.
  for (const label of [...labels].reverse()) {
    await tour.fillField(label, LONG_TEXT);
    await tour.page.locator(':focus').blur();
  }
  await tour.inspectState(stateName, tour.page.getByRole('textbox'));
}

export async function visitLongSheet(tour: TourPage) {
  await tour.launchWithSamples();
  await tour.openSheet('DB-03', 'Identity');
  await inspectLongFields(tour, 'identity', ['Site', 'Location', 'Board', 'Circuit', 'Asset tag']);

  await tour.openTab('Readings');
  await tour.tapButtons(/0\.4 MΩ, Fail/, 'Other…');
  await inspectLongFields(tour, 'reading-details', ['Conductor', 'Note']);
  await tour.tapButton('Done');
  await tour.inspectState('reading', 'Below the 1 MΩ minimum');
  await tour.tapButton('Close');
  await tour.inspectState('readings', 'Isolation not proven');
  await tour.tapButtons('Add circuits', 'Add 1 circuit', 'Circuit 1');
  await tour.fillField('Description', LONG_TEXT);
  await tour.tapButton('Done');
  await tour.inspectState('circuit', 'Cont Ω');

  await tour.openTab('Defects');
  await tour.tapButton(/^N–E insulation/);
  await inspectLongFields(tour, 'defect', ['Description', 'Action taken']);
  await tour.tapButton('Done');
  await tour.inspectState('defects', 'Mark rectified');
  await tour.openTab('Estimate');
  await tour.fillField('Labour rate', '999999');
  await inspectLongFields(tour, 'estimate', ['Part 1', 'Note']);
  await tour.openTab('QA');
  await inspectLongFields(tour, 'qa', ['Conditions', 'Reviewer name']);

  const exportPage = new ExportPage(tour.page);
  await exportPage.openFromEditor();
  await tour.inspectState('export', 'Text summary');
  await exportPage.createPdf();
  await tour.tapButtons('Back', 'Back', 'Handover log');
  await tour.inspectState('log', 'Share again');
  await tour.tapButton('Back');
  await tour.inspectState('records', tour.getControl('radio', 'Exported 1'));
  await tour.tapButtons(/^Actions for Level 2/, 'Delete');
  await tour.inspectDialog('delete');
  await tour.tapButtons('Select sheets', 'Select all', 'Create pack');
  await tour.inspectState('pack', '2 sheets are incomplete');
}

export async function visitLongSettings(tour: TourPage) {
  await tour.launchFresh();
  await tour.tapButtons('Settings', 'QA checklist');
  await inspectLongFields(tour, 'checklist', ['Item 1']);
  await tour.tapButtons('Back', 'Test instruments');
  await tour.fillField('Add a make and model', LONG_TEXT);
  await tour.tapButtons('Back', 'Company details');
  await tour.fillField('Company name', LONG_TEXT);
  await tour.tapButton('Back');
  await inspectLongFields(tour, 'home', ['Default technician']);

  await tour.tapButtons('Back', 'New test sheet');
  await tour.getControl('checkbox', /^Level 2/).tap();
  await tour.inspectState('instruments', 'Instruments used');
  await tour.openTab('QA');
  await tour.inspectState('qa', 'Recommendation');
}
