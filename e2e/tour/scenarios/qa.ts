import type { TourPage } from '../TourPage';

export async function visitQa(tour: TourPage) {
  await tour.launchWithSamples();
  await tour.openSheet('DB-03', 'QA');
  await tour.chooseOption('Recommendation', 'Accept');
  await tour.inspectDialog('accept-refused');
  await tour.inspectState('hold', 'Recommendation');
  await tour.tapButton('Back');

  await tour.openSheet('MCC-1', 'Identity');
  await tour.inspectState('identity', 'Where');
  await tour.openTab('Safety');
  await tour.inspectState('safety', 'Prove isolation');
  await tour.openTab('Labels');
  await tour.inspectState('labels', 'Label status');
  await tour.chooseOption('Label status', 'Missing');
  await tour.inspectDialog('return-to-draft');

  await tour.openTab('QA');
  await tour.tapButtons('Witness', 'Sign');
  await tour.inspectState('signature-invalid', 'Draw the signature in the box');
  await tour.fillField('Name', 'Dana Whitlock');
  await tour.drawSignature();
  await tour.tapButton('Close');
  await tour.inspectDialog('discard-signature');
  await tour.tapButton('Sign');
  await tour.inspectState('ready', /^Dana Whitlock ·/);
  await tour.tapButton('Witness');
  await tour.inspectState('signature', 'Remove signature');
  await tour.tapButton('Remove signature');
  await tour.inspectDialog('remove-signature');
}
