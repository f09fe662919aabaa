import type { TourPage } from '../TourPage';

export async function visitDefects(tour: TourPage) {
  await tour.launchWithSamples();
  await tour.openSheet('DB-03', 'Estimate');
  await tour.inspectState('estimate', '$295.00');
  await tour.openTab('Defects');
  await tour.inspectState('list', '1 open · 1 rectified');
  await tour.tapButton(/^N–E insulation/);
  await tour.inspectState('defect', 'Severity');
  await tour.tapButton('Delete defect');
  await tour.inspectDialog('delete');
  await tour.tapButtons('Done', 'Mark rectified');
  await tour.inspectState('undo-toast', 'Marked rectified');
}

export async function visitPhotos(tour: TourPage) {
  await tour.launchWithSamples('&simulate=missing-photo');
  await tour.openSheet('MCC-1', 'Photos');
  await tour.inspectState('grid', 'Photo file missing');
  await tour.tapButton(/^Photo 2/);
  await tour.inspectState('viewer', 'Next photo');
  await tour.tapButton('Delete photo');
  await tour.inspectDialog('delete');
  await tour.tapButton('Done');
  await tour.openTab('Defects');
  await tour.tapButton('Add defect');
  await tour.inspectState('link-to-defect', 'Linked photo');
}

export async function visitPhotoFaults(tour: TourPage) {
  await tour.launchWithSamples('&simulate=camera-denied,library-denied');
  await tour.openSheet('DB-03', 'Photos');
  await tour.tapButton('Add photo');
  await tour.inspectDialog('camera-denied', 'Choose from library');
  await tour.inspectState('library-denied', 'Photo access is off');

  await tour.launchWithSamples('&simulate=low-storage');
  await tour.openSheet('DB-03', 'Photos');
  await tour.tapButton('Add photo');
  await tour.inspectDialog('low-storage');

  await tour.launchWithSamples();
  await tour.openSheet('DB-03', 'Photos');
  await tour.pickImages('Choose from library', [Buffer.from('Not a JPEG')]);
  await tour.inspectDialog('unreadable');

  await Promise.all([tour.page.waitForEvent('filechooser'), tour.tapButton('Add photo')]);
  await tour.page.reload();
  await tour.inspectDialog('interrupted');
}
