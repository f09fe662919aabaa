import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useColors } from '../theme/themedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  pass: 'check-circle-outline',
  warning: 'alert-outline',
  fail: 'alert-circle-outline',
};

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  title?: string;
  message?: string;
}

/** A tinted message within a screen's content. */
export function Notice({ tone, title, message, children }: NoticeProps): ReactNode {
  const colors = useColors();
  return (
    <View
      role={tone === 'fail' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.tint[tone] }]}
    >
      <Icon name={ICONS[tone]} color={tone} />
      <View style={styles.content}>
        {title ? (
          <Text preset="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text preset="secondary">{message}</Text> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card },
  content: { flex: 1, gap: SPACING.xs, justifyContent: 'center' },
});
