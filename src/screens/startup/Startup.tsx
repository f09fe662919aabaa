import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { RootNavigator } from '../../navigation/RootNavigator';
import { SettingsProvider, useSetting } from '../../providers/SettingsProvider';
import { StorageProvider } from '../../providers/StorageProvider';
import { FONT_ASSETS } from '../../theme/fonts';
import { AppShell } from './AppShell';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { useFileCleanup } from './useFileCleanup';
import { useOpenStorage } from './useOpenStorage';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts have loaded and the database has opened or failed. */
export function Startup(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { state, retryOpen } = useOpenStorage();
  const isLoading = state.status === 'opening' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (state.status === 'failed') {
    return (
      <AppShell themeMode="system">
        <DatabaseErrorScreen error={state.error} onRetry={retryOpen} />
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
