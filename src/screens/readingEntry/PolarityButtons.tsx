import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { RESULT_APPEARANCE } from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDoubleTapGuard } from '../../components/useDoubleTapGuard';
import { PASS_FAIL, type PassFail } from '../../domain/reading';
import { t } from '../../i18n';
import { useColors } from '../../theme/themedStyles';
import { CHROME_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import type { ReadingEntry } from './useReadingEntry';

interface PolarityButtonsProps {
  value: PassFail | null;
  nextLabel: string;
  entry: ReadingEntry;
}

/** Correct moves on at once. Incorrect stays, so that the fitter can log the defect. */
export function PolarityButtons({ value, nextLabel, entry }: PolarityButtonsProps): ReactNode {
  const colors = useColors();
  // Without this, a double tap would pass the next circuit untested.
  const { isLocked, lockControl } = useDoubleTapGuard({ startsLocked: true });

  function choosePolarity(passFail: PassFail): void {
    lockControl();
    if (passFail === 'pass') entry.setValueAndAdvance({ passFail });
    else entry.setValue({ passFail });
  }

  return (
    <>
      <Row role="radiogroup" aria-label={t('terms.readingKind.polarity')}>
        {PASS_FAIL.map((passFail) => {
          const isSelected = passFail === value;
          const color = isSelected ? 'card' : passFail;
          const backgroundColor = isSelected ? colors[passFail] : colors.tint[passFail];
          const label = t(`terms.polarity.${passFail}`);
          return (
            <Touchable
              key={passFail}
              role="radio"
              aria-checked={isSelected}
              label={label}
              disabled={isLocked}
              onPress={() => choosePolarity(passFail)}
              style={[styles.button, { backgroundColor }]}
            >
              <Icon name={RESULT_APPEARANCE[passFail].icon} size={40} color={color} />
              <Text preset="figure" color={color} maxFontSizeMultiplier={CHROME_FONT_SCALE}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Button label={nextLabel} onPress={entry.advanceReading} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
