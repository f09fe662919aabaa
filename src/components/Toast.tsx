import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { t } from '../i18n';
import { CONTENT_COLUMN, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../theme/tokens';

const DURATION_MS = 3000;
const UNDO_DURATION_MS = 5000;

export const useIsToastVisible = create(() => false);

export interface ToastContent {
  message: string;
  onUndo?: () => void;
}

/** Covers the header's title, which leaves the content, the keys and the back button in view. */
export function Toast({
  message,
  onUndo,
  onDismiss,
}: ToastContent & { onDismiss: () => void }): ReactNode {
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    useIsToastVisible.setState(true);
    return () => useIsToastVisible.setState(false);
  }, []);

  return (
    <View style={[styles.anchor, { top }, !onUndo && styles.passive]}>
      <Snackbar
        visible
        duration={onUndo ? UNDO_DURATION_MS : DURATION_MS}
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
  anchor: { ...CONTENT_COLUMN, position: 'absolute', pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: {
    borderRadius: RADIUS.card,
    margin: 6,
    marginLeft: SIZE.touchTarget,
    marginRight: SPACING.sm,
  },
  action: { minHeight: SIZE.touchTarget },
});
