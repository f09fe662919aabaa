import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import type { Appearance } from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { UNIT_BY_KIND, type Reading } from '../../domain/reading';
import { isBlank, joinParts } from '../../domain/text';
import { t } from '../../i18n';
import {
  formatLimitBasis,
  formatPassLimit,
  formatReadingName,
  formatReadingValue,
  formatTestSetting,
  getValueParts,
} from '../../i18n/formatReading';
import { useEditorNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { getReadingAppearance } from './readingAppearance';

const SUPERSEDED: Appearance = { label: t('terms.superseded'), tone: 'neutral', icon: 'history' };

/** Adds a word joiner, so that a conductor pair such as "L–E" stays on one line. */
function preventBreakAfterDash(text: string): string {
  return text.replaceAll('–', '–\u2060');
}

function describeTest(reading: Reading): string {
  if (reading.kind === 'polarity') return '';
  const limit = formatPassLimit(reading.passLimit, UNIT_BY_KIND[reading.kind]);
  return joinParts([formatTestSetting(reading), `${limit} (${formatLimitBasis(reading)})`]);
}

interface ReadingRowProps {
  reading: Reading;
  isSuperseded: boolean;
}

/** A circuit's row names its kind, and opens the reading with Next staying in that circuit. */
export const ReadingRow = memo(function ReadingRow({
  reading,
  isSuperseded,
}: ReadingRowProps): ReactNode {
  const navigation = useEditorNavigation();
  const { id, circuitId } = reading;
  const { text, unit } = getValueParts(reading);
  const appearance = isSuperseded ? SUPERSEDED : getReadingAppearance(reading);
  const name = formatReadingName(reading, []);
  const title = circuitId ? name : reading.conductor.trim() || t('readings.noConductor');
  const overriddenLabel = reading.overrideResult !== null && t('terms.overridden');
  const retestLabel = reading.retestOfId !== null && t('terms.retest');
  const details = describeTest(reading);
  const labelParts = [name, retestLabel, formatReadingValue(reading), appearance.label];

  return (
    <Touchable
      label={joinParts([...labelParts, overriddenLabel], ', ')}
      accessibilityHint={details}
      onPress={() =>
        navigation.navigate('Reading', { readingId: id, circuitId: circuitId ?? undefined })
      }
      style={styles.row}
    >
      <Row wraps>
        <Text preset="strong" numberOfLines={3} style={styles.title}>
          {preventBreakAfterDash(title)}
        </Text>
        <Text
          preset="figure"
          color={isSuperseded ? 'neutral' : 'text'}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
          {unit && <Text preset="secondary" color="neutral">{` ${unit}`}</Text>}
        </Text>
        <Badge {...appearance} />
      </Row>
      <Row wraps>
        {details !== '' && (
          <Text preset="secondary" color="neutral" style={styles.details}>
            {details}
          </Text>
        )}
        {retestLabel && <Badge label={retestLabel} tone="primary" />}
        {overriddenLabel && <Badge label={overriddenLabel} tone="warning" />}
      </Row>
      {!isBlank(reading.note) && (
        <Text preset="secondary" numberOfLines={2}>
          {reading.note}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 56, justifyContent: 'center', gap: 2, paddingVertical: SPACING.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 84 },
  value: { flexShrink: 1 },
  details: { flexGrow: 1, flexShrink: 1 },
});
