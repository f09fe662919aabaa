import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';

import type { CalendarDate } from '../domain/time';
import { t } from '../i18n';
import { formatDate } from '../i18n/formatValues';
import { createThemedStyles } from '../theme/themedStyles';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
}

export function DateField({ label, value, onChange }: DateFieldProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatDate(value) : t('common.chooseDate');

  function handleConfirm({ date }: { date: Date | undefined }): void {
    setIsOpen(false);
    if (date) onChange(dayjs(date).format('YYYY-MM-DD'));
  }

  return (
    <View>
      <Touchable label={`${label}, ${text}`} onPress={() => setIsOpen(true)} style={styles.box}>
        <View style={styles.text}>
          <Text preset="caption" color="neutral">
            {label}
          </Text>
          <Text color={value ? 'text' : 'neutral'}>{text}</Text>
        </View>
        <Icon name="calendar-outline" color="neutral" />
      </Touchable>
      {isOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale={LOCALE}
          label={label}
          date={value ? dayjs(value).toDate() : undefined}
          startWeekOnMonday
          uppercase={false}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
  },
  text: { flex: 1, gap: 2 },
}));
