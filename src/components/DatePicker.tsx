import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { t } from '../i18n';
import { createThemedStyles } from '../theme/themedStyles';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const STEPS = {
  previousYear: { icon: 'chevron-double-left', monthCount: -12 },
  previousMonth: { icon: 'chevron-left', monthCount: -1 },
  nextMonth: { icon: 'chevron-right', monthCount: 1 },
  nextYear: { icon: 'chevron-double-right', monthCount: 12 },
} as const;

interface DatePickerProps extends Omit<MonthGridProps, 'month'> {
  title: string;
  onDismiss: () => void;
}

/** A calendar with targets of `SIZE.touchTarget`. One tap selects a date. */
export function DatePicker({ title, value, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const styles = useStyles();
  const [month, setMonth] = useState(() => dayjs(value ?? undefined).startOf('month'));
  // A double tap on the field must not select the day that appears under the finger.
  const { isLocked } = useDoubleTapGuard({ startsLocked: true });
  useAnnouncement(month.format('MMMM YYYY'));

  function renderStep(name: keyof typeof STEPS): ReactNode {
    return (
      <Touchable
        label={t(`common.calendar.${name}`)}
        onPress={() => setMonth(month.add(STEPS[name].monthCount, 'month'))}
        style={styles.step}
      >
        <Icon name={STEPS[name].icon} size={26} color="primary" />
      </Touchable>
    );
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <View style={[styles.backdrop, isLocked && styles.locked]}>
        <Touchable label={t('common.close')} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View style={styles.dialog}>
          <Text preset="cardTitle" role="heading" isCentered numberOfLines={1}>
            {title}
          </Text>
          <View style={styles.calendar}>
            <View style={styles.navigation}>
              {renderStep('previousYear')}
              {renderStep('previousMonth')}
              <Text preset="strong" fillsRow isCentered numberOfLines={1} adjustsFontSizeToFit>
                {month.format('MMM YYYY')}
              </Text>
              {renderStep('nextMonth')}
              {renderStep('nextYear')}
            </View>
            <MonthGrid month={month} value={value} onSelect={onSelect} />
            <Button label={t('common.cancel')} variant="text" onPress={onDismiss} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  locked: { pointerEvents: 'box-only' },
  dialog: {
    width: '100%',
    maxWidth: SIZE.touchTarget * 7 + SPACING.sm * 2,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.header,
    backgroundColor: colors.card,
  },
  calendar: { width: '100%', maxWidth: SIZE.touchTarget * 7, alignSelf: 'center' },
  navigation: { flexDirection: 'row', alignItems: 'center', marginVertical: SPACING.sm },
  step: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
