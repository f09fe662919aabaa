import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { RootNavigator } from '../../navigation/RootNavigator';
import { SettingsProvider, useSetting } from '../../providers/SettingsProvider';
import { StorageProvider } from '../../providers/StorageProvider';
import { FONT_ASSETS } from '../../theme/fonts';
import { AppShell } from './AppShell';
import { RecoveryScreen } from './RecoveryScreen';
import { useFileCleanup, useOutgoingFileCleanup } from './useFileCleanup';
import { useOpenStorage } from './useOpenStorage';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts have loaded and the database has opened or failed. */
export function Startup(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { state, reopenStorage } = useOpenStorage();
  const isLoading = state.status === 'opening' || (!areFontsLoaded && !fontError);

  useOutgoingFileCleanup();
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (state.status === 'failed') {
    return (
      <AppShell themeMode="system">
        <RecoveryScreen error={state.error} onReopen={reopenStorage} />
      </AppShell>
    );
  }
  return (
    <StorageProvider value={state.storage}>
      <SettingsProvider value={state.settingsStore}>
        <OpenedApp />
      </SettingsProvider>
    </StorageProvider>
  );
}

function OpenedApp(): ReactNode {
  useFileCleanup();
  return (
    <AppShell themeMode={useSetting('themeMode')}>
      <RootNavigator />
    </AppShell>
  );
}
