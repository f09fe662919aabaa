import { screen } from '@testing-library/react-native';

import {
  buildLink,
  buildRevision,
  createBackupOf,
  mockPickedFile,
} from '../../../test/backupFixture';
import type { Records } from '../../../test/backupFixture';
import { buildCompleteSheet, buildReading } from '../../../test/builders';
import { pressButton, renderApp } from '../../../test/renderApp';
import type { Sheet } from '../../domain/sheet';

const SHEET = buildCompleteSheet({
  number: 'TS-270108-K4Q9',
  updatedAt: '2027-01-08T09:30:00.000+10:00',
});
const RETESTED: Sheet = { ...SHEET, recommendation: 'reject' };

async function openPreview(records: Records, storedSheets: Sheet[] = []) {
  mockPickedFile(await renderApp({ sheets: storedSheets }), await createBackupOf(records));
  await pressButton('Settings');
  await pressButton('Backup and restore');
  await pressButton('Restore');
  await screen.findByText(/^File made/);
}

it('names a sheet that differs', async () => {
  await openPreview({ sheets: [SHEET] }, [RETESTED]);

  expect(screen.getByText('Both versions are kept')).toBeOnTheScreen();
  expect(screen.getByText('TS-270108-K4Q9 · DB-03 · Plant B')).toBeOnTheScreen();
});

it('marks the copy from its row in Records through to the editor', async () => {
  await openPreview({ sheets: [SHEET] }, [RETESTED]);
  for (const name of ['Add to this phone', 'Done', 'Back', 'Back']) await pressButton(name);

  await pressButton(/^DB-03, Restored copy of TS-270108-K4Q9, As last edited 8 Jan 2027.*09:30/);

  await screen.findByDisplayValue('Plant B');
  expect(await screen.findByText('Restored copy of TS-270108-K4Q9')).toBeOnTheScreen();
});

it('names a sheet whose Accept will be withdrawn', async () => {
  await openPreview({ sheets: [{ ...SHEET, readings: [buildReading({ valueText: '0.4' })] }] });

  expect(screen.getByText('Sign-off is withdrawn')).toBeOnTheScreen();
  expect(screen.getByText('TS-270108-K4Q9 · DB-03 · Plant B')).toBeOnTheScreen();
});

it('names the server of the links', async () => {
  const revision = buildRevision(SHEET);

  await openPreview({ sheets: [SHEET], handovers: [revision], links: [buildLink(revision)] });

  expect(screen.getByText(/links belong to https:\/\/handover\.example,/)).toBeOnTheScreen();
});

it('says that invalid settings are left out', async () => {
  await openPreview({ sheets: [SHEET], settings: { serverUrl: 'invalid' } });

  expect(screen.getByText(/^The settings in this file can't be read/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Also restore settings' })).toBeNull();
});
