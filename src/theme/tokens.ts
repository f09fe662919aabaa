import type { TextStyle, ViewStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { sm: 6, field: 10, card: 12, header: 20, pill: 999 } as const;

export const SIZE = { touchTarget: 48, button: 52, field: 58 } as const;

export const SHADOW = {
  card: '0px 1px 3px rgba(0, 0, 0, 0.1)',
  lowerEdge: '0px 2px 2px rgba(0, 0, 0, 0.07)',
  floating: '0px 4px 12px rgba(0, 0, 0, 0.28)',
} as const;

/** Keeps content at a readable width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
} as const satisfies ViewStyle;

/** Each weight is a font family of its own, because Android does not select loaded fonts by weight. */
export const FONT = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  screenTitle: { fontFamily: FONT.bold, fontSize: 26, lineHeight: 32 },
  cardTitle: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 },
  figure: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

/** The largest system text scale for text in fixed chrome: headers, tabs and keys. */
export const CHROME_FONT_SCALE = 1.3;
