import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { Colors } from '../theme/colors';
import { useColors } from '../theme/themedStyles';
import { TYPOGRAPHY } from '../theme/tokens';

export type ColorName = Exclude<keyof Colors, 'tint'>;

interface TextProps extends NativeTextProps {
  preset?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Takes the free width of a row. */
  fillsRow?: boolean;
}

export function Text({
  preset = 'body',
  color = 'text',
  isCentered,
  fillsRow,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        presets[preset],
        { color: colors[color] },
        isCentered && styles.centered,
        fillsRow && styles.fill,
        style,
      ]}
    />
  );
}

const presets = StyleSheet.create(TYPOGRAPHY);
const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
