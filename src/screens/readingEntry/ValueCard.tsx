import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { RESULT_APPEARANCE } from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Reading } from '../../domain/reading';
import { assessReading } from '../../domain/readingResult';
import { findRow } from '../../domain/rows';
import { joinParts } from '../../domain/text';
import { formatCircuitName, formatReadingValue, formatTestSetting } from '../../i18n/formatReading';
import { useEditorState } from '../../providers/EditorProvider';
import { useColors } from '../../theme/themedStyles';
import { CHROME_FONT_SCALE, SPACING } from '../../theme/tokens';
import { getReadingAppearance } from '../readings/readingAppearance';
import { describeVerdict } from './describeVerdict';
import type { ReadingEntry } from './useReadingEntry';
import { ValueInput } from './ValueInput';

export interface ValueCardProps {
  reading: Reading;
  /** Omit it to show the value read-only. */
  entry?: ReadingEntry;
  /** Opens the system keyboard, for a value with a unit such as "550k". */
  usesKeyboard?: boolean;
}

/** What is being measured, its value, and the live result with its reason. */
export function ValueCard(props: ValueCardProps): ReactNode {
  const { reading } = props;
  const colors = useColors();
  const circuit = useEditorState((state) => findRow(state.sheet.circuits, reading.circuitId));
  const resultAppearance = RESULT_APPEARANCE[assessReading(reading).result];
  const { tone } = getReadingAppearance(reading);
  const subject = joinParts([circuit && formatCircuitName(circuit), reading.conductor]);
  const explanation = describeVerdict(reading);

  const announcement = joinParts(
    [subject, formatReadingValue(reading), resultAppearance.label, explanation],
    '. ',
  );
  useAnnouncement(announcement);

  return (
    <Card style={[styles.card, { borderColor: tone === 'neutral' ? colors.border : colors[tone] }]}>
      <Row style={styles.centered}>
        {circuit && (
          <Text
            preset="strong"
            numberOfLines={1}
            maxFontSizeMultiplier={CHROME_FONT_SCALE}
            style={styles.shrinking}
          >
            {formatCircuitName(circuit)}
          </Text>
        )}
        <Text
          preset="strong"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={CHROME_FONT_SCALE}
          style={styles.conductor}
        >
          {joinParts([reading.conductor, formatTestSetting(reading)])}
        </Text>
      </Row>
      <ValueInput {...props} />
      <Row wraps style={styles.centered}>
        <Badge {...resultAppearance} />
        <Text
          preset="secondary"
          color={tone === 'warning' ? 'warning' : 'neutral'}
          isCentered
          maxFontSizeMultiplier={CHROME_FONT_SCALE}
          style={styles.shrinking}
        >
          {explanation}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: 320,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
  },
  centered: { justifyContent: 'center', rowGap: SPACING.xs },
  shrinking: { flexShrink: 1 },
  conductor: { maxWidth: '50%', flexShrink: 0 },
});
