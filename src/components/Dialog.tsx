import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { t } from '../i18n';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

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
  return (
    <Portal>
      <PaperDialog visible onDismiss={() => onClose(null)} style={styles.dialog}>
        <View role="alertdialog" aria-modal aria-label={title} style={styles.frame}>
          <ScrollView contentContainerStyle={styles.content} bounces={false}>
            {icon && <IconDisc icon={icon} tone={tone} size={48} />}
            <Text preset="cardTitle" role="heading">
              {title}
            </Text>
            {message ? <Text color="neutral">{message}</Text> : null}
            <View style={styles.actions}>
              {actions.map(({ value, ...action }) => (
                <Button key={value} {...action} onPress={() => onClose(value)} />
              ))}
              <Button
                label={dismissLabel}
                variant={actions.length > 0 ? 'text' : 'primary'}
                onPress={() => onClose(null)}
              />
            </View>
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
  content: { padding: SPACING.xl, paddingBottom: SPACING.lg, gap: SPACING.md },
  actions: { marginTop: SPACING.sm, gap: SPACING.sm },
});
