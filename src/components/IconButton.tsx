import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import type { ColorName } from './Text';
import { Touchable } from './Touchable';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'neutral',
}: IconButtonProps): ReactNode {
  const { isLocked, lockControl } = useDoubleTapGuard();
  return (
    <Touchable
      label={label}
      disabled={isLocked}
      onPress={() => {
        lockControl();
        onPress();
      }}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
