import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { findWorstReading } from '../../domain/board';
import type { Circuit } from '../../domain/circuit';
import { READING_KINDS, type Reading } from '../../domain/reading';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatCircuitName, formatProtection } from '../../i18n/formatReading';
import { useEditorNavigation } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/themedStyles';
import { CHROME_FONT_SCALE, RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { ResultCell } from './ResultCell';

interface CircuitCardProps {
  circuit: Circuit;
  readings: Reading[];
}

/** One way of the board, with the worst result of each kind of test. */
export function CircuitCard({ circuit, readings }: CircuitCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useEditorNavigation();
  const description = circuit.description.trim();
  const design = joinParts([
    circuit.phaseCount === 3 && '3Ø',
    formatProtection(circuit.protection),
  ]);

  return (
    <Card style={styles.card}>
      <Touchable
        label={joinParts([formatCircuitName(circuit), circuit.isSpare && t('terms.spare')], ', ')}
        accessibilityHint={design}
        onPress={() => navigation.navigate('Circuit', { circuitId: circuit.id })}
        style={styles.heading}
      >
        <View style={styles.number}>
          <Text preset="chip" color="neutral" numberOfLines={1}>
            {circuit.number}
          </Text>
        </View>
        <Text preset="strong" numberOfLines={2} maxFontSizeMultiplier={CHROME_FONT_SCALE} fillsRow>
          {description || t('terms.circuitNumber', { number: circuit.number })}
        </Text>
        {circuit.isSpare ? (
          <Badge label={t('terms.spare')} tone="neutral" />
        ) : (
          <Text
            preset="secondary"
            color="neutral"
            numberOfLines={2}
            maxFontSizeMultiplier={CHROME_FONT_SCALE}
            style={styles.design}
          >
            {design}
          </Text>
        )}
        <Icon name="chevron-right" size={18} color="neutral" />
      </Touchable>
      {readings.length > 0 && (
        <View style={styles.cells}>
          {READING_KINDS.map((kind) => (
            <ResultCell
              key={kind}
              kind={kind}
              circuit={circuit}
              reading={findWorstReading(readings, kind)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginTop: 10, paddingVertical: 0, paddingHorizontal: 10, gap: 0 },
  heading: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  number: {
    minWidth: 26,
    maxWidth: 72,
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.tint.neutral,
  },
  design: { maxWidth: '34%', textAlign: 'right', marginRight: -SPACING.xs },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingBottom: 10 },
}));
