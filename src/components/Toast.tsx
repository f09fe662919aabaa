import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { CONTENT_COLUMN, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../theme/tokens';

const DURATION_MS = 4000;

export interface ToastContent {
  message: string;
  onUndo?: () => void;
}

/** Appears under the header's buttons, clear of the keyboard, the keypad and the tab bar. */
export function Toast({
  message,
  onUndo,
  onDismiss,
}: ToastContent & { onDismiss: () => void }): ReactNode {
  const top = useSafeAreaInsets().top + SIZE.touchTarget + SPACING.xs;
  return (
    <View style={[styles.anchor, { top }, !onUndo && styles.passive]}>
      <Snackbar
        visible
        duration={DURATION_MS}
        onDismiss={onDismiss}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
        pointerEvents={onUndo ? 'auto' : 'none'}
        action={
          onUndo && {
            label: t('common.undo'),
            onPress: onUndo,
            labelStyle: TYPOGRAPHY.label,
            contentStyle: styles.action,
          }
        }
      >
        {message}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { ...CONTENT_COLUMN, position: 'absolute' },
  passive: { pointerEvents: 'none' },
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: { borderRadius: RADIUS.card, marginHorizontal: SPACING.md },
  action: { minHeight: SIZE.touchTarget },
});
