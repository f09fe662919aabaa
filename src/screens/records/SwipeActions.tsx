import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import type { MenuItem } from '../../components/OverflowMenu';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDoubleTapGuard } from '../../components/useDoubleTapGuard';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';

interface SwipeActionsProps {
  actions: MenuItem[];
  /** From 0, closed, to 1, open. */
  progress: SharedValue<number>;
  onAction: () => void;
}

/** Hidden from screen readers and keyboards, which have the same actions in the row's menu. */
export function SwipeActions({ actions, progress, onAction }: SwipeActionsProps): ReactNode {
  const styles = useStyles();
  const { isLocked, lockControl } = useDoubleTapGuard();
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View aria-hidden style={[styles.actions, fade]}>
      {actions.map(({ label, icon, isDestructive, onPress }) => {
        const color = isDestructive ? 'onHeader' : 'onPrimary';
        return (
          <Touchable
            key={label}
            label={label}
            tabIndex={-1}
            disabled={isLocked}
            style={[styles.action, isDestructive && styles.destructive]}
            onPress={() => {
              lockControl();
              onAction();
              onPress();
            }}
          >
            <Icon name={icon} color={color} />
            <Text preset="chip" color={color} allowFontScaling={false}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: 5, paddingRight: SPACING.md },
  action: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  destructive: { backgroundColor: colors.alert },
}));
