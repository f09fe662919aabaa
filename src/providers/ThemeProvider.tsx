import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import type { ThemeMode } from '../domain/settings';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';
import { createPaperTheme } from '../theme/libraryThemes';
import { ColorsContext } from '../theme/themedStyles';

export function ThemeProvider({
  mode,
  children,
}: PropsWithChildren<{ mode: ThemeMode }>): ReactNode {
  const systemScheme = useColorScheme();
  const reducesMotion = useReducedMotion();
  const scheme = mode === 'system' ? systemScheme : mode;
  const colors = scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const theme = useMemo(() => createPaperTheme(colors, reducesMotion), [colors, reducesMotion]);

  return (
    <ColorsContext value={colors}>
      {/* The header is dark in both themes. */}
      <StatusBar style="light" />
      <PaperProvider theme={theme}>
        {/* `PaperProvider` resets `animation.scale` to 1, which would ignore reduced motion. */}
        <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>
      </PaperProvider>
    </ColorsContext>
  );
}
