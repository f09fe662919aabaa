import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '../domain/text';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/themedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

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
  const isOutcome = tone === 'fail' || tone === 'pass';
  useAnnouncement(isOutcome ? joinParts([title, message], '. ') : '');
  return (
    <View
      role={tone === 'fail' ? 'alert' : undefined}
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
