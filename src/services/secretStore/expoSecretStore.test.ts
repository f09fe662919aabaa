import { setItemAsync } from 'expo-secure-store';

import { expoSecretStore } from './expoSecretStore';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
}));

it('stores a secret for this device only', async () => {
  await expoSecretStore.setSecret('uploadKey', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('uploadKey', 'secret', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});
