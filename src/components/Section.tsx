import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown under the content. */
  hint?: string;
}

export function Section({ title, hint, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text preset="label" color="neutral" role="heading" style={styles.inset}>
        {title}
      </Text>
      {children}
      {hint ? (
        <Text preset="secondary" color="neutral" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  inset: { paddingHorizontal: SPACING.xs },
});
