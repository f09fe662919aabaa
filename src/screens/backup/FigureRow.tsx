import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';

interface FigureRowProps {
  label: string;
  hint?: string;
  value: string;
  isTotal?: boolean;
}

export function FigureRow({ label, hint, value, isTotal }: FigureRowProps): ReactNode {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      accessibilityHint={hint}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text preset={isTotal ? 'strong' : 'body'}>{label}</Text>
        {hint ? (
          <Text preset="secondary" color="neutral">
            {hint}
          </Text>
        ) : null}
      </View>
      <Text preset="strong">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.lg, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
