import { Linking } from 'react-native';

import type { SystemSettings } from './systemSettings';

export const expoSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
