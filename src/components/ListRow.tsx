import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  icon?: IconName;
  tone?: Tone;
  /** Defaults to a chevron. It must not be a control of its own. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** A tappable row of a `ListCard`. */
export function ListRow({
  title,
  subtitle,
  subtitleTone = 'neutral',
  icon,
  tone,
  trailing = <Icon name="chevron-right" color="neutral" />,
  ...props
}: ListRowProps): ReactNode {
  return (
    <Touchable {...props} label={title} accessibilityValue={{ text: subtitle }} style={styles.row}>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text preset="strong" numberOfLines={4}>
          {title}
        </Text>
        {subtitle ? (
          <Text preset="secondary" color={subtitleTone} numberOfLines={4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
