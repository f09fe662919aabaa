import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildReading, buildSheet } from '../../../test/builders';
import { fillField, pressButton, pressControl, renderEditor } from '../../../test/renderApp';
import type { Reading } from '../../domain/reading';

async function openReading(fields: Partial<Reading> = {}) {
  await renderEditor(buildSheet({ readings: [buildReading(fields)] }), 'Readings');
  await pressButton(/ L–E, /);
}

it('explains the result of a value typed on the keypad', async () => {
  await openReading();
  await pressButton('Decimal point');
  await pressButton('4');
  expect(await screen.findByText('Below the 1 MΩ minimum')).toBeOnTheScreen();
});

it('replaces an earlier value instead of appending to it', async () => {
  await openReading({ valueText: '>999' });
  await pressButton('Decimal point');
  await pressButton('4');
  expect(screen.getByLabelText('Measured value')).toHaveDisplayValue('0.4');
});

it('brings a replaced value back with Undo', async () => {
  await openReading({ valueText: '>999' });
  await pressButton('4');
  await pressButton('Undo');
  expect(screen.getByLabelText('Measured value')).toHaveDisplayValue('>999');
});

it('brings an override back with its replaced value', async () => {
  await openReading({ valueText: '250', overrideResult: 'fail', note: 'Unstable' });
  await pressButton('4');
  await pressButton('Undo');
  expect(await screen.findByText('Overridden from Pass')).toBeOnTheScreen();
});

it("opens a conductor's own reading instead of relabelling a failure", async () => {
  const readings = [buildReading({ valueText: '0.4' }), buildReading({ conductor: 'N–E' })];
  await renderEditor(buildSheet({ readings }), 'Readings');
  await pressButton(/ L–E, /);
  await pressControl('radio', 'N–E');
  expect(await screen.findByText(/^Reading 2 of 2/)).toBeOnTheScreen();
});

it('stays on a value that is unfinished', async () => {
  await openReading();
  await pressButton('Decimal point');
  await pressButton('Done');
  expect(await screen.findByText('Correct or clear this value first')).toBeOnTheScreen();
});

it('warns of an unusually low test voltage', async () => {
  await openReading({ testVoltageV: 50 });
  expect(await screen.findByText(/Check the test voltage/)).toBeOnTheScreen();
});

it('announces the result', async () => {
  await openReading();
  await fillField('Measured value', '250');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'L–E. 250 MΩ. Pass. Meets the 1 MΩ minimum',
  );
});

it('shows no Pass beside invalid text', async () => {
  await openReading({ valueText: '1,20' });
  await fillField('Measured value', '1,200');
  expect(await screen.findByText(/^The comma could mean thousands/)).toBeOnTheScreen();
  expect(screen.queryByText('Pass')).not.toBeOnTheScreen();
});

it("echoes a value with a unit in the reading's own unit", async () => {
  await openReading();
  await fillField('Measured value', '550k');
  expect(await screen.findByText('= 0.55 MΩ')).toBeOnTheScreen();
});

it('passes No trip at half the rated current', async () => {
  await openReading({ kind: 'rcdTrip' });
  await pressControl('radio', '×½');
  await pressButton('No trip');
  expect(await screen.findByText('Pass')).toBeOnTheScreen();
});

it('keeps a failure at ×1 when the fitter moves on to ×½', async () => {
  await openReading({ kind: 'rcdTrip', valueText: 'No trip' });
  await pressControl('radio', '×½');
  await pressButton('No, add a ×½ reading');
  await pressButton('Close');
  expect(await screen.findByRole('button', { name: /No trip, Fail/ })).toBeOnTheScreen();
});

it('fills in the description of a defect logged from a failure', async () => {
  await openReading({ valueText: '0.4' });
  await pressButton('Log defect');
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(
    'Insulation resistance L–E failed: 0.4 MΩ (min 1 MΩ)',
  );
});

it('asks for a reason before overriding', async () => {
  await openReading({ valueText: '0.4' });
  await pressButton('Override');
  await pressControl('radio', 'Pass');
  await pressButton('Save override');
  expect(await screen.findByText('Say why the result is overridden')).toBeOnTheScreen();
});

it('shows a typed limit as entered', async () => {
  await openReading();
  await pressButton(/^Edit limit/);
  await fillField('New minimum', '2,5');
  await pressButton('Save limit');
  expect(await screen.findByText('Limit min 2.5 MΩ (entered)')).toBeOnTheScreen();
});

it('keeps the failed value on the list after a retest', async () => {
  await openReading({ valueText: '0.4' });
  await pressButton('Retest');
  await pressButton('OL');
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: /0\.4 MΩ, Superseded/ })).toBeOnTheScreen();
});
