import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../components/useIsCompact';
import { Touchable } from '../../components/Touchable';
import { useDoubleTapGuard } from '../../components/useDoubleTapGuard';
import type { Key } from '../../domain/keypad';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import type { ReadingEntry } from './useReadingEntry';

const KEY_COLUMNS: Key[][] = [
  ['1', '4', '7', 'comparator'],
  ['2', '5', '8', '0'],
  ['3', '6', '9', '.'],
];

const KEY_LABELS: Partial<Record<Key, string>> = {
  '.': t('readings.entry.keys.point'),
  comparator: t('readings.entry.keys.comparator'),
  backspace: t('readings.entry.keys.backspace'),
};

interface KeypadProps {
  isRcd: boolean;
  nextLabel: string;
  entry: ReadingEntry;
}

/** System number pads lack ">", "<" and "OL", and their keys are too small for gloves. */
export const Keypad = memo(function Keypad({ isRcd, nextLabel, entry }: KeypadProps): ReactNode {
  const styles = useStyles();
  const keyHeight = useIsCompact() ? SIZE.touchTarget : 62;

  // A double tap on a list row must not append a digit to the reading that it opens.
  const { isLocked } = useDoubleTapGuard({ startsLocked: true });
  // A skipped circuit would put every later value on the wrong way.
  const nextGuard = useDoubleTapGuard();

  function renderKey(key: Key): ReactNode {
    const isFunction = key.length > 1;
    return (
      <Touchable
        key={key}
        label={KEY_LABELS[key] ?? key}
        disabled={isLocked}
        onPress={() => entry.pressKey(key)}
        onLongPress={key === 'backspace' ? () => entry.pressKey('clear') : undefined}
        style={[styles.key, { height: keyHeight }, isFunction && styles.functionKey]}
      >
        {key === 'backspace' ? (
          <Icon name="backspace-outline" size={26} color="primary" />
        ) : (
          <Text
            preset="strong"
            color={isFunction ? 'primary' : 'text'}
            allowFontScaling={false}
            style={key !== 'No trip' && styles.symbol}
          >
            {key === 'comparator' ? '> / <' : key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {KEY_COLUMNS.map((keys) => (
        <View key={keys[0]} style={styles.column}>
          {keys.map(renderKey)}
        </View>
      ))}
      <View style={styles.column}>
        {renderKey('backspace')}
        {renderKey(isRcd ? 'No trip' : 'OL')}
        <Touchable
          label={nextLabel}
          disabled={nextGuard.isLocked}
          onPress={() => {
            nextGuard.lockControl();
            entry.advanceReading();
          }}
          style={[styles.key, styles.nextKey]}
        >
          <Text preset="cardTitle" color="onPrimary" allowFontScaling={false}>
            {nextLabel}
          </Text>
        </Touchable>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  keypad: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, gap: SPACING.sm },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint.neutral,
  },
  functionKey: { backgroundColor: colors.tint.primary },
  nextKey: { flex: 1, backgroundColor: colors.primary },
  symbol: { fontSize: 24, lineHeight: 30 },
}));
