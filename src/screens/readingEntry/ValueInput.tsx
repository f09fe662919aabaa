import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../components/useIsCompact';
import { UNIT_BY_KIND } from '../../domain/reading';
import { assessReading } from '../../domain/readingResult';
import { MAX_TEXT_LENGTH } from '../../domain/text';
import { t } from '../../i18n';
import { formatReadingValue } from '../../i18n/formatReading';
import { useColors } from '../../theme/themedStyles';
import { FONT, SIZE, SPACING } from '../../theme/tokens';
import type { ValueCardProps } from './ValueCard';

/** Approximate advance widths in the bold font, in ems. A text input cannot size to its text. */
const CHARACTER_WIDTH = { separator: 0.34, digit: 0.68, letter: 0.8 };
const MAX_INPUT_WIDTH = 200;

function estimateWidthInEms(text: string): number {
  return Array.from(text).reduce((width, character) => {
    if (/[.,\s]/.test(character)) return width + CHARACTER_WIDTH.separator;
    return width + (/[\d<>]/.test(character) ? CHARACTER_WIDTH.digit : CHARACTER_WIDTH.letter);
  }, 0.2);
}

/** A real text input, so that a hardware keyboard, paste and screen readers work. */
export function ValueInput({ reading, entry, usesKeyboard = false }: ValueCardProps): ReactNode {
  const colors = useColors();
  const [wasOpenedWithValue] = useState(reading.valueText !== '');
  const largestFontSize = useIsCompact() ? 40 : 60;

  if (reading.kind === 'polarity') {
    return (
      <Text preset="screenTitle" isCentered allowFontScaling={false} style={styles.polarity}>
        {formatReadingValue(reading) || '–'}
      </Text>
    );
  }

  const widthInEms = Math.max(0.9, estimateWidthInEms(reading.valueText));
  const fontSize = Math.max(16, Math.min(largestFontSize, MAX_INPUT_WIDTH / widthInEms));
  const width = Math.min(MAX_INPUT_WIDTH, widthInEms * fontSize);
  const hasLetters = /[^\d\s.,<>-]/.test(reading.valueText);
  const isQuantity = assessReading(reading).measurement.type === 'quantity';

  return (
    <Row wraps style={styles.row}>
      <TextInput
        // The keyboard setting takes effect only when the input gains focus.
        key={String(usesKeyboard)}
        aria-label={t('readings.entry.value')}
        value={reading.valueText}
        onChangeText={(valueText) => entry?.setValue({ valueText })}
        onSubmitEditing={entry?.advanceReading}
        readOnly={!entry}
        placeholder="–"
        placeholderTextColor={colors.neutral}
        autoFocus={entry !== undefined}
        selectTextOnFocus={wasOpenedWithValue}
        showSoftInputOnFocus={usesKeyboard}
        blurOnSubmit={false}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="next"
        maxLength={MAX_TEXT_LENGTH}
        allowFontScaling={false}
        style={[styles.input, { width, fontSize, color: colors.text }]}
      />
      {(!hasLetters || isQuantity) && (
        <Text color="neutral" allowFontScaling={false} style={styles.unit}>
          {hasLetters ? `= ${formatReadingValue(reading)}` : UNIT_BY_KIND[reading.kind]}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', alignItems: 'baseline', gap: SPACING.xs },
  input: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    padding: 0,
    fontFamily: FONT.bold,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  unit: { fontSize: 24, lineHeight: 30 },
  polarity: { fontSize: 40, lineHeight: 56 },
});
