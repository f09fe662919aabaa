import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from './secretStore';

export const expoSecretStore: SecretStore = {
  getSecret: (key) => SecureStore.getItemAsync(key),
  setSecret: (key, value) =>
    SecureStore.setItemAsync(key, value, {
      // Keeps the secret from moving to another phone through a backup.
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key),
};
