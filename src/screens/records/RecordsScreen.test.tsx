import { screen } from '@testing-library/react-native';

import { buildCompleteSheet, buildSheet } from '../../../test/builders';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';

const SHEETS = [
  buildSheet({ site: 'Plant B', board: 'DB-03' }),
  buildCompleteSheet({ site: 'Café Mill', board: 'MSB', status: 'ready' }),
];

it('leads from the disclaimer to the empty state', async () => {
  await renderApp({ settings: { disclaimerAccepted: false } });
  await pressButton('I understand');
  expect(await screen.findByText('No test sheets yet')).toBeOnTheScreen();
});

it('lists a new sheet on return from the editor', async () => {
  await renderApp();
  await pressButton('New test sheet');
  await fillField('Board', 'DB-03');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /^DB-03, .*Draft/ })).toBeOnTheScreen();
});

it('shows Accept on an incomplete sheet as provisional', async () => {
  await renderApp({ sheets: [buildCompleteSheet({ testerProved: false })] });
  expect(await screen.findByText('Provisional: Accept')).toBeOnTheScreen();
});

it('counts the matches of a search', async () => {
  await renderApp({ sheets: SHEETS });
  await fillField('Search site, board or tag', 'cafe');
  expect(await screen.findByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
});

it('says so when no sheet has the chosen status', async () => {
  await renderApp({ sheets: SHEETS });
  await pressControl('radio', 'Exported 0');
  expect(await screen.findByText('No matching sheets')).toBeOnTheScreen();
});

it('opens a duplicate with no safety checks or answers', async () => {
  await renderApp({ sheets: SHEETS });
  await pressButton('Actions for MSB');
  await pressButton('Duplicate');
  expect(await screen.findByText('Safety 0/3 · QA 0/7')).toBeOnTheScreen();
});

it('selects every sheet that matches the search', async () => {
  await renderApp({ sheets: SHEETS });
  await pressButton('Select sheets');
  await fillField('Search site, board or tag', 'plant');
  await pressButton('Select all');
  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});
