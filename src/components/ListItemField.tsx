import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n';
import { SIZE, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface ListItemFieldProps extends TextFieldProps {
  /** Omit it for the list's last row, which adds an item as soon as the user types in it. */
  onRemove?: () => void;
}

/** The text field that names one item of an editable list. */
export function ListItemField({ onRemove, ...fieldProps }: ListItemFieldProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField {...fieldProps} />
      </View>
      {onRemove && (
        <View style={styles.remove}>
          <IconButton
            icon="trash-can-outline"
            label={t('common.removeItem', { name: fieldProps.label })}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  field: { flex: 1 },
  remove: { height: SIZE.field, justifyContent: 'center', marginRight: -SPACING.md },
});
