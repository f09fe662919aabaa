import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { FONT } from './tokens';

/** Sets every colour role, so that none of Paper's default purple can show. */
export function createPaperTheme(colors: Colors, reducesMotion: boolean): MD3Theme {
  const isDark = colors === DARK_COLORS;
  const inverse = isDark ? LIGHT_COLORS : DARK_COLORS;
  const raised = isDark ? colors.divider : colors.card;
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    animation: { scale: reducesMotion ? 0 : 1 },
    fonts: configureFonts({
      config: { fontFamily: FONT.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.tint.primary,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.tint.primary,
      onSecondaryContainer: colors.primary,
      tertiary: colors.warning,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.tint.warning,
      onTertiaryContainer: colors.warning,
      error: colors.fail,
      onError: colors.onPrimary,
      errorContainer: colors.tint.fail,
      onErrorContainer: colors.fail,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.neutral,
      surfaceDisabled: colors.tint.neutral,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: inverse.tint.neutral,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.primary,
      shadow: colors.photoBackdrop,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: raised,
        level3: colors.card,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export function createNavigationTheme(colors: Colors): Theme {
  return {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.alert,
    },
  };
}
