import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { AmountField } from './NumberField';

function MoneyField() {
  const [value, setValue] = useState(0);
  return <AmountField label="Unit cost" isMoney value={value} onChange={setValue} />;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['12.5', '12.50'],
  ['90', '90.00'],
  ['0.125', '0.125'],
  ['1,200', '1,200'],
  ['', ''],
])('a money field shows "%s" as "%s" after blur', (text, expectedText) => {
  render(<MoneyField />);
  const field = screen.getByLabelText('Unit cost');

  fireEvent.changeText(field, text);
  expect(field).toHaveDisplayValue(text);
  fireEvent(field, 'blur');

  expect(field).toHaveDisplayValue(expectedText);
});
