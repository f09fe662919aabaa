import { readFile } from 'node:fs/promises';

import type { TourPage } from '../TourPage';

export async function visitSettings(tour: TourPage) {
  await tour.launchFresh();
  await tour.tapButton('Settings');
  await tour.inspectState('home', 'Appearance');

  await tour.tapButton('Company details');
  await tour.inspectState('company-empty', 'Choose logo');
  await tour.fillField('Company name', 'Okafor Electrical');
  await tour.pickImages('Choose logo', [await readFile('assets/icon.png')]);
  await tour.inspectState('company', tour.getControl('img', 'Logo'));

  await tour.tapButtons('Back', 'Default pass limits');
  await tour.inspectState('limits', 'Wiring standard');
  await tour.tapButtons('Back', 'QA checklist');
  await tour.inspectState('checklist', 'Applies to new sheets only');
  await tour.tapButtons('Back', 'Test instruments');
  await tour.inspectState('instruments-empty', /^Tick the ones/);
  await tour.fillField('Add a make and model', 'Megger MFT1741');
  await tour.inspectState('instruments', 'Choose a date');
  await tour.tapButtons('Back', 'Disclaimer');
  await tour.inspectState('disclaimer', 'You set the limits');
  await tour.tapButtons('Back', 'Delete all data');
  await tour.fillField('Type DELETE to confirm', 'DELETE');
  await tour.inspectState('delete-all', /^Every test sheet/);
}
