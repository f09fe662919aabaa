import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/tokens';

/** Lays children out side by side, centred vertically. */
export function Row({ wraps, style, ...props }: ViewProps & { wraps?: boolean }): ReactNode {
  return <View {...props} style={[styles.row, wraps && styles.wrapping, style]} />;
}

/** Lays children out top to bottom, with the gap that separates cards. */
export function Stack({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.stack, style]} />;
}

/** Gives children equal widths, and wraps them where a narrow screen or large text needs it. */
export function Columns({
  minWidth = 128,
  children,
}: PropsWithChildren<{ minWidth?: number }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.columns}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.column, { flexBasis: minWidth * fontScale }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
