import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DateField } from './DateField';

async function openPicker(value: string) {
  const onChange = jest.fn();
  render(<DateField label="Test date" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button'));
  await act(() => jest.runOnlyPendingTimersAsync());
  return onChange;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['Next month', 'Sunday 28 February 2027', '2027-02-28'],
  ['Previous month', 'Tuesday 1 December 2026', '2026-12-01'],
  ['Next year', 'Monday 31 January 2028', '2028-01-31'],
  ['Previous year', 'Thursday 1 January 2026', '2026-01-01'],
])('%s, then %s, selects %s', async (stepName, dayName, expectedDate) => {
  const onChange = await openPicker('2027-01-31');

  fireEvent.press(screen.getByRole('button', { name: stepName }));
  fireEvent.press(screen.getByRole('radio', { name: dayName }));

  expect(onChange.mock.calls).toEqual([[expectedDate]]);
});

test.each([
  ['2027-08-01', 31],
  ['2028-02-10', 29],
])('the month of %s has %i days', async (value, expectedCount) => {
  await openPicker(value);

  expect(screen.getAllByRole('radio')).toHaveLength(expectedCount);
});
