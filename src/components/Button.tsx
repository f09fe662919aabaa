import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useColors } from '../theme/themedStyles';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text, type ColorName } from './Text';
import { Touchable } from './Touchable';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export type ButtonVariant = 'primary' | 'tonal' | 'text' | 'danger' | 'dangerTonal';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  tonal: 'primary',
  text: 'primary',
  danger: 'onHeader',
  dangerTonal: 'fail',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  maxFontSizeMultiplier,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { isLocked, lockControl } = useDoubleTapGuard();
  const color = isDisabled ? 'neutral' : LABEL_COLORS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isLocked}
      onPress={() => {
        lockControl();
        onPress();
      }}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text
        preset="strong"
        color={color}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.tint.primary },
  text: {},
  danger: { backgroundColor: colors.alert },
  dangerTonal: { backgroundColor: colors.tint.fail },
  disabled: { backgroundColor: colors.tint.neutral },
}));
