import { useState, type ReactNode } from 'react';
import {
  TextInput as NativeTextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { TextInput } from 'react-native-paper';

import { exceedsLength, MAX_TEXT_LENGTH, truncateToLength } from '../domain/text';
import { t } from '../i18n';
import { createThemedStyles } from '../theme/themedStyles';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

/** Paper places the label at a fixed offset, so the field must make room as text scales. */
const MAX_FONT_SCALE = 1.5;

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoFocus'
  | 'inputMode'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'secureTextEntry'
  | 'submitBehavior'
>;

export interface TextFieldProps extends InputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  error?: string;
  suffix?: string;
  maxLength?: number;
  /** The least number of lines that a multiline field shows. */
  lineCount?: number;
  /** For tags and reference numbers, which autocorrect would damage. */
  isCode?: boolean;
  isRequired?: boolean;
}

/** Refuses text above `maxLength` with a message, where a native limit would cut it silently. */
export function TextField({
  label,
  value,
  onChange,
  onBlur,
  error,
  suffix,
  maxLength = MAX_TEXT_LENGTH,
  lineCount = 3,
  isCode = false,
  isRequired = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [wasTooLong, setWasTooLong] = useState(false);

  const message = wasTooLong ? t('common.textTooLong', { maxLength }) : error;
  const hasError = message !== undefined;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const labelGap = Math.max(0, fontScale - 1) * SPACING.md;

  function handleChangeText(text: string): void {
    const isTooLong = exceedsLength(text, maxLength) && text.length >= value.length;
    setWasTooLong(isTooLong);
    if (!isTooLong) onChange(text);
    // An empty field has nothing to protect, so it keeps as much of a long paste as fits.
    else if (value === '') onChange(truncateToLength(text, maxLength));
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        <TextInput
          label={isRequired ? `${label} *` : label}
          aria-label={label}
          accessibilityHint={isRequired ? t('common.required') : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // Paper restarts the label's animation whenever `value` changes, and needs to know only
          // whether there is text. The text itself goes straight to the native input.
          value={value === '' ? '' : 'filled'}
          render={(nativeProps) => <NativeTextInput {...nativeProps} value={value} />}
          error={hasError}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          autoCorrect={!isCode}
          autoCapitalize={isCode ? 'characters' : 'sentences'}
          autoComplete="off"
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          style={[styles.input, { marginTop: labelGap / 2 }]}
          contentStyle={[
            { marginTop: labelGap },
            inputProps.multiline && {
              minHeight: SIZE.field + (lineCount - 1) * TYPOGRAPHY.body.lineHeight,
            },
          ]}
          underlineStyle={styles.underline}
          {...inputProps}
        />
        {suffix ? (
          <Text color="neutral" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
      </View>
      {hasError && <ErrorText message={message} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
  focused: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
  invalid: { borderColor: colors.fail, boxShadow: `0px 0px 0px 1px ${colors.fail}` },
  input: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.md, backgroundColor: 'transparent' },
  underline: { display: 'none' },
  suffix: { paddingRight: SPACING.md },
}));
