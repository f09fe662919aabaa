import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { expoClipboard } from './expoClipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

it('writes the text without reading it back', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await expoClipboard.copyText('Plant B');

  expect(setStringAsync).toHaveBeenLastCalledWith('Plant B');
  expect(getStringAsync).not.toHaveBeenCalled();
});

it('rejects when the text was not written', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(expoClipboard.copyText('Plant B')).rejects.toThrow('did not write');
});
