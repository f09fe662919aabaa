import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import type { CalendarDate } from '../domain/time';
import { t } from '../i18n';
import { formatDate } from '../i18n/formatValues';
import { createThemedStyles } from '../theme/themedStyles';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { DatePicker } from './DatePicker';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
}

export function DateField({ label, value, onChange }: DateFieldProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatDate(value) : t('common.chooseDate');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date: CalendarDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <View>
      <Touchable label={`${label}, ${text}`} onPress={openPicker} style={styles.box}>
        <View style={styles.text}>
          <Text preset="caption" color="neutral">
            {label}
          </Text>
          <Text color={value ? 'text' : 'neutral'}>{text}</Text>
        </View>
        <Icon name="calendar-outline" color="neutral" />
      </Touchable>
      {isOpen && (
        <DatePicker
          title={label}
          value={value}
          onSelect={selectDate}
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
