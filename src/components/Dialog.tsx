import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { t } from '../i18n';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

const MIN_HEIGHT_WITH_ICON = 500;

export interface DialogContent<Value extends string = string> {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  actions: { value: Value; label: string; icon?: IconName; variant?: ButtonVariant }[];
  /** Defaults to "Cancel", or to "OK" for a dialog with no actions. */
  dismissLabel?: string;
}

interface DialogProps extends DialogContent {
  onClose: (value: string | null) => void;
}

export function Dialog({
  title,
  message,
  icon,
  tone = 'primary',
  actions,
  dismissLabel = t(actions.length > 0 ? 'common.cancel' : 'common.ok'),
  onClose,
}: DialogProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForIcon = height / fontScale >= MIN_HEIGHT_WITH_ICON;
  // The buttons stay in view under a long message, and scroll only if they exceed this height.
  const maxHeight = height * 0.72;
  return (
    <Portal>
      <PaperDialog visible onDismiss={() => onClose(null)} style={styles.dialog}>
        <View role="alertdialog" aria-modal aria-label={title} style={styles.frame}>
          <ScrollView
            contentContainerStyle={styles.content}
            bounces={false}
            persistentScrollbar
            tabIndex={0}
          >
            {icon && hasRoomForIcon && <IconDisc icon={icon} tone={tone} size={48} />}
            <Text preset="cardTitle" role="heading">
              {title}
            </Text>
            {message ? <Text color="neutral">{message}</Text> : null}
          </ScrollView>
          <ScrollView
            bounces={false}
            style={[styles.actionList, { maxHeight }]}
            contentContainerStyle={[styles.actions, actions.length > 0 && styles.withTextButton]}
          >
            {actions.map(({ value, ...action }) => (
              <Button key={value} {...action} onPress={() => onClose(value)} />
            ))}
            <Button
              label={dismissLabel}
              variant={actions.length > 0 ? 'text' : 'primary'}
              onPress={() => onClose(null)}
            />
          </ScrollView>
        </View>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    maxHeight: '92%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADIUS.header,
  },
  frame: { marginTop: 0, flexShrink: 1 },
  content: { padding: SPACING.xl, paddingBottom: 0, gap: SPACING.md },
  actionList: { flexGrow: 0, flexShrink: 0 },
  actions: { padding: SPACING.xl, paddingTop: SPACING.lg, gap: SPACING.sm },
  withTextButton: { paddingBottom: SPACING.md },
});
