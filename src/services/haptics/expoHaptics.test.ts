import { notificationAsync } from 'expo-haptics';

import { expoHaptics } from './expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

it.each(['success', 'warning', 'error'] as const)('plays the %s notification', (intent) => {
  expoHaptics.playFeedback(intent);

  expect(notificationAsync).toHaveBeenLastCalledWith(intent);
});
