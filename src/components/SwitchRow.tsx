import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/themedStyles';
import { RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  /** The colour while on. Green is for a check that has been done. */
  tone?: 'primary' | 'pass';
}

/** The whole row is the switch, since the platform's own switch is too small for a glove. */
export function SwitchRow({
  value,
  onChange,
  tone = 'primary',
  ...props
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const { isLocked, lockControl } = useDoubleTapGuard();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 120 }) }],
  }));
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      tone={value ? tone : 'neutral'}
      disabled={isLocked}
      onPress={() => {
        lockControl();
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles[tone]]}>
          <Animated.View style={[styles.thumb, thumbPosition]}>
            {value && <Icon name="check-bold" size={15} color={tone} />}
          </Animated.View>
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 6,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  primary: { backgroundColor: colors.primary },
  pass: { backgroundColor: colors.pass },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
