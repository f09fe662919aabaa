import { screen } from '@testing-library/react-native';

import { buildSheet } from '../../../test/builders';
import { fillField, openTab, pressButton, renderApp } from '../../../test/renderApp';

async function openSetting(name: string) {
  await renderApp({ sheets: [buildSheet()] });
  await pressButton('Settings');
  await pressButton(name);
}

async function returnToRecords() {
  await pressButton('Back');
  await pressButton('Back');
}

it('gives a new reading the changed default limit', async () => {
  await openSetting('Default pass limits');
  await fillField('Continuity, max', '0,3');
  await returnToRecords();
  await pressButton(/^DB-03/);
  await openTab('Readings');
  await pressButton('Single-phase');
  expect(await screen.findByText('max 0.3 Ω (default)')).toBeOnTheScreen();
});

it.each([
  ['a new sheet', 'New test sheet', 'Safety 0/3 · QA 0/8'],
  ['no existing sheet', /^DB-03/, 'Safety 0/3 · QA 0/7'],
])('adds a checklist item to %s', async (_, buttonName, completion) => {
  await openSetting('QA checklist');
  await fillField('Add an item', 'Thermal scan booked');
  await returnToRecords();
  await pressButton(buttonName);
  expect(await screen.findByText(completion)).toBeOnTheScreen();
});

it('shows the disclaimer again', async () => {
  await openSetting('Disclaimer');
  expect(await screen.findByText(/^Megohm only creates field records/)).toBeOnTheScreen();
});

it('deletes nothing until DELETE is typed', async () => {
  await openSetting('Delete all data');
  await fillField('Type DELETE to confirm', 'DELET');
  expect(screen.getByRole('button', { name: 'Delete all data' })).toBeDisabled();
});

it('returns to a fresh install after deleting all data', async () => {
  await openSetting('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all data');
  await pressButton('I understand');
  expect(await screen.findByText('No test sheets yet')).toBeOnTheScreen();
});
