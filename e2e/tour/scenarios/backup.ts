import { BackupPage } from '../../pages/backupPage';
import type { TourPage } from '../TourPage';

export async function visitBackup(tour: TourPage) {
  const backup = new BackupPage(tour.page);
  await tour.launchWithSamples('&simulate=backup-reminder');
  await tour.inspectState('reminder', 'Time for a backup');
  await tour.tapButton('Time for a backup');
  await tour.inspectState('none', 'Total');
  const file = await backup.receiveFile('Back up');
  await tour.inspectState('created', 'Backup file made');
  await backup.pickBackup(file.subarray(0, 2000));
  await tour.inspectState('truncated-file', 'This file is incomplete');
  await backup.pickBackup(file);
  await tour.inspectState('nothing-new', 'Nothing new in this file');

  await tour.tapButton('Back');
  await tour.openSheet('DB-03', 'Identity');
  await tour.fillField('Location', 'Level 2 switchroom');
  await tour.tapButton('Back');
  await backup.openFromRecords();
  await backup.pickBackup(file);
  await tour.inspectState('differing-sheet', 'Both versions are kept');
  await tour.tapButtons('Add to this phone', 'Done');
  await backup.returnToRecords();
  await tour.inspectState('restored-copy', /^Restored copy/);
}

export async function visitRecovery(tour: TourPage) {
  const backup = new BackupPage(tour.page);
  await tour.launchWithSamples();
  await backup.openFromRecords();
  const file = await backup.receiveFile('Back up');

  await tour.page.goto('/?simulate=newer-database');
  await tour.inspectState('newer-database', 'Update Megohm to open your records');
  await tour.page.goto('/?simulate=corrupt-database');
  await tour.inspectState('corrupt-database', 'Your records file is damaged');
  await tour.tapButton('Start again with no sheets');
  await tour.inspectDialog('start-again');
  await backup.pickBackup(file);
  await tour.inspectState('restore-preview', 'Ready to restore');
  await tour.tapButton('Add to this phone');
  await tour.inspectState('restored', 'Restore complete');
  await tour.tapButtons('Done', 'I understand');
  await backup.openFromRecords();
  await tour.inspectState('set-aside', 'Share records set aside');
}
