import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { t } from '../i18n';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/themedStyles';
import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Fills a screen that has nothing to list. Its children are the buttons that lead on. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={96} />
      <Text preset="figure" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="neutral" isCentered style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'title' | 'message'> {
  onRetry: () => void;
}

export function ErrorState({ onRetry, ...text }: ErrorStateProps): ReactNode {
  return (
    <EmptyState {...text} icon="alert-circle-outline" tone="fail">
      <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  title: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  message: { maxWidth: 340 },
  actions: { marginTop: SPACING.xl, minWidth: 220, maxWidth: '100%', gap: SPACING.sm },
});
