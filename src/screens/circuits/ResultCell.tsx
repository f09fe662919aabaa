import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrow } from '../../components/useIsNarrow';
import type { Circuit } from '../../domain/circuit';
import { hasValue, type Reading, type ReadingKind } from '../../domain/reading';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatReadingName, formatReadingValue, getValueParts } from '../../i18n/formatReading';
import { useEditorNavigation } from '../../navigation/routes';
import { createThemedStyles, useColors } from '../../theme/themedStyles';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { getReadingAppearance } from '../readings/readingAppearance';

/** Five cells need this window width at a font scale of 1. With less, they wrap after three. */
const SINGLE_ROW_WIDTH = 310;

interface ResultCellProps {
  kind: ReadingKind;
  circuit: Circuit;
  /** Undefined if the circuit has no test of this kind. */
  reading: Reading | undefined;
}

/** Opens its reading with Next going down the board. */
export const ResultCell = memo(function ResultCell({
  kind,
  circuit,
  reading,
}: ResultCellProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useEditorNavigation();
  const { width, fontScale } = useWindowDimensions();
  const size = width / fontScale < SINGLE_ROW_WIDTH && styles.wrapped;
  const isNarrow = useIsNarrow();
  const heading = t(`circuits.cell.${kind}`);

  if (!reading) {
    return (
      <View accessible style={[styles.cell, size]}>
        <Text preset="caption" color="neutral" isCentered>
          {`${heading}\n${t('circuits.noTest')}`}
        </Text>
      </View>
    );
  }

  const appearance = getReadingAppearance(reading);
  const isOverridden = reading.overrideResult !== null;
  const tone = reading.overrideResult === 'pass' ? 'warning' : appearance.tone;
  const { text } = getValueParts(reading);
  const labelParts = [
    formatReadingName(reading, [circuit]),
    formatReadingValue(reading),
    appearance.label,
    isOverridden && t('terms.overridden'),
  ];
  return (
    <Touchable
      label={joinParts(labelParts, ', ')}
      onPress={() => navigation.navigate('Reading', { readingId: reading.id })}
      style={[
        styles.cell,
        size,
        hasValue(reading) ? { backgroundColor: colors.tint[tone] } : styles.untested,
      ]}
    >
      <Text preset="caption" color={tone} numberOfLines={1}>
        {heading}
      </Text>
      <View style={[styles.value, { minHeight: TYPOGRAPHY.label.lineHeight * fontScale }]}>
        {tone !== 'neutral' && (
          <Icon
            name={isOverridden ? 'pencil' : appearance.icon}
            size={(isNarrow ? 11 : 13) * fontScale}
            color={tone}
          />
        )}
        {reading.passFail === null && (
          <Text preset={isNarrow ? 'chip' : 'label'} color={tone} numberOfLines={1}>
            {text || '–'}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flexGrow: 1,
    flexBasis: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm,
  },
  wrapped: { flexBasis: '30%' },
  untested: { borderStyle: 'dashed', borderColor: colors.outline },
  value: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 1,
  },
}));
