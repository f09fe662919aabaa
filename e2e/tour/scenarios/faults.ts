import type { Locator } from '@playwright/test';

import type { TourPage } from '../TourPage';

export async function visitFullDisk(tour: TourPage) {
  await tour.launchWithSamples('&simulate=full-disk');
  await tour.openSheet('DB-03', 'Identity');
  await tour.fillField('Location', 'Level 2 switchroom');
  await tour.inspectState('editor', 'Not saved');
  await tour.tapButton('Back');
  await tour.inspectDialog('leave', 'Leave without saving');

  await tour.tapButton('Settings');
  await tour.fillField('Default technician', 'Sam Okafor');
  await tour.tapButtons('Backup and restore', 'Back up');
  await tour.inspectState('backup', /free storage/);
}

/** Opens each screen that reads the database while the checkbox `faultLabel` is ticked. */
async function visitQueryScreens(tour: TourPage, faultLabel: string, expected: Locator) {
  const fault = tour.page.getByLabel(faultLabel);
  await tour.inspectState('records', expected);
  await tour.tapButton('Handover log');
  await tour.inspectState('log', expected);
  await fault.uncheck();
  await tour.tapButtons('Back', 'Select sheets', 'Select all');
  await tour.getText('4 selected').waitFor();

  await fault.check();
  await tour.tapButton('Create pack');
  await tour.inspectState('pack', expected);
  await fault.uncheck();
  await tour.tapButtons('Back', 'Close');

  await fault.check();
  await tour.tapButton(/^DB-03/);
  await tour.inspectState('editor', expected);
  await fault.uncheck();
}

export async function visitReadFailure(tour: TourPage) {
  await tour.page.goto('/?samples=1&simulate=read-failure');
  await visitQueryScreens(tour, 'Reads fail', tour.getButton('Try again'));
}

export async function visitSlowDisk(tour: TourPage) {
  await tour.page.goto('/?samples=1&simulate=slow-disk');
  await visitQueryScreens(tour, 'Disk busy', tour.getControl('progressbar', 'Loading'));

  await tour.openTab('Photos');
  // The picker opens only after a database write, which a blocked read would also block.
  const [chooser] = await Promise.all([
    tour.page.waitForEvent('filechooser'),
    tour.tapButton('Choose from library'),
  ]);
  await tour.page.getByLabel('Disk busy').check();
  await chooser.setFiles('assets/icon.png');
  await tour.inspectState('adding-photo', 'Adding photo 1 of 1');
  await tour.page.getByLabel('Disk busy').uncheck();
  await tour.getButton('Photo 1').waitFor();
  await tour.getButton('Add photo').waitFor();

  await tour.tapButtons('Back', 'Settings', 'Backup and restore');
  await tour.page.getByLabel('Disk busy').check();
  await tour.tapButton('Back up');
  await tour.inspectState('backup', 'Making the backup');
}

export async function visitCrash(tour: TourPage) {
  await tour.launchFresh('?simulate=crash');
  await tour.tapButton('New test sheet');
  await tour.inspectState('screen', 'Something went wrong');
}
