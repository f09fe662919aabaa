import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';

import { t } from '../i18n';
import { CHROME_FONT_SCALE, RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text, type ColorName } from './Text';
import { Touchable } from './Touchable';
import { useAndroidBack } from './useAndroidBack';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface OverflowMenuProps {
  /** False entries are left out. */
  items: (MenuItem | false)[];
  label?: string;
  color?: ColorName;
}

export function OverflowMenu({
  items,
  label = t('common.moreActions'),
  color,
}: OverflowMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  // Paper closes the menu on Android's back button, but lets the event go on to leave the screen.
  useAndroidBack(isOpen, () => setIsOpen(false));

  function openMenu(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  const anchor = <IconButton icon="dots-vertical" label={label} color={color} onPress={openMenu} />;
  // Every row of a list has a menu, so a closed one mounts only its button.
  if (!isOpen) return anchor;

  return (
    <Menu visible anchor={anchor} onDismiss={() => setIsOpen(false)} contentStyle={styles.menu}>
      {items
        .filter((item) => item !== false)
        .map((item) => (
          <Touchable
            key={item.label}
            label={item.label}
            style={styles.item}
            onPress={() => {
              setIsOpen(false);
              item.onPress();
            }}
          >
            <Icon name={item.icon} color={item.isDestructive ? 'fail' : 'neutral'} />
            <Text
              color={item.isDestructive ? 'fail' : 'text'}
              maxFontSizeMultiplier={CHROME_FONT_SCALE}
            >
              {item.label}
            </Text>
          </Touchable>
        ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: RADIUS.card },
  item: {
    minHeight: SIZE.button,
    minWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
