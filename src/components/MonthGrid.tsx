import type { Dayjs } from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createTimestamp, getCalendarDate, type CalendarDate } from '../domain/time';
import { createThemedStyles } from '../theme/themedStyles';
import { CHROME_FONT_SCALE, RADIUS, SIZE } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
/** Always six weeks, so that the controls around the grid do not move between months. */
const WEEK_OFFSETS = [0, 1, 2, 3, 4, 5];

export interface MonthGridProps {
  /** The first day of the month. */
  month: Dayjs;
  value: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
}

export function MonthGrid({ month, value, onSelect }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const today = getCalendarDate(createTimestamp());
  const firstMonday = month.subtract((month.day() + 6) % 7, 'day');

  function renderDay(day: Dayjs): ReactNode {
    const date = day.format('YYYY-MM-DD');
    if (!day.isSame(month, 'month')) return <View key={date} style={styles.day} />;
    const isSelected = date === value;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        label={day.format('dddd D MMMM YYYY')}
        onPress={() => onSelect(date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
      >
        <Text
          preset="strong"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={CHROME_FONT_SCALE}
        >
          {day.date()}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {DAY_OFFSETS.map((offset) => (
          <Text
            key={offset}
            preset="chip"
            color="neutral"
            fillsRow
            isCentered
            maxFontSizeMultiplier={CHROME_FONT_SCALE}
          >
            {firstMonday.add(offset, 'day').format('ddd')}
          </Text>
        ))}
      </View>
      {WEEK_OFFSETS.map((weekOffset) => (
        <View key={weekOffset} style={styles.week}>
          {DAY_OFFSETS.map((offset) => renderDay(firstMonday.add(weekOffset * 7 + offset, 'day')))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row' },
  day: {
    flex: 1,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.field,
  },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
