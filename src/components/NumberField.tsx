import { useState, type ReactNode } from 'react';

import { formatDecimal, parseNumberField, type NumberRules } from '../domain/decimal';
import { joinParts } from '../domain/text';
import { t } from '../i18n';
import { useReportInvalidInput } from './invalidInputContext';
import { TextField, type TextFieldProps } from './TextField';

type SharedProps = Pick<TextFieldProps, 'label' | 'suffix' | 'autoFocus' | 'error' | 'onBlur'> & {
  rules?: NumberRules;
};

interface NumberTextFieldProps extends SharedProps {
  /** Follows the message for invalid text. */
  errorNote?: string;
  text: string;
  onChange: (text: string) => void;
}

/** A number field for a form that holds the text itself and parses it on submit. */
export function NumberTextField({
  text,
  rules,
  error,
  errorNote,
  ...props
}: NumberTextFieldProps): ReactNode {
  const parsed = parseNumberField(text, { ...rules, unit: props.suffix });
  useReportInvalidInput(props.label, !parsed.isValid);
  return (
    <TextField
      {...props}
      value={text}
      error={
        parsed.isValid
          ? error
          : joinParts([t(`common.numberError.${parsed.error}`), errorNote], '\n')
      }
      inputMode={rules?.isInteger ? 'numeric' : 'decimal'}
      isCode
    />
  );
}

interface NumberFieldProps extends Omit<SharedProps, 'onBlur'> {
  /** Shows at least two decimal places, except during an edit. */
  isMoney?: boolean;
  value: number | null;
  onChange: (value: number | null) => void;
}

interface Draft {
  text: string;
  isValid: boolean;
  /** What `text` was reported as. */
  value: number | null;
  /** The value before this edit began. */
  initialValue: number | null;
}

function formatValue(value: number | null, isMoney: boolean): string {
  if (value === null) return '';
  const text = formatDecimal(value);
  const [integerDigits, fractionDigits = ''] = text.split('.');
  return isMoney ? `${integerDigits}.${fractionDigits.padEnd(2, '0')}` : text;
}

/**
 * Reports each valid value as it is typed. Invalid text shows its cause and restores the value
 * from before the edit, so that "1,200" is not left stored as the 1.2 typed on the way to it.
 */
export function NumberField({
  value,
  onChange,
  isMoney = false,
  ...props
}: NumberFieldProps): ReactNode {
  const [lastDraft, setLastDraft] = useState<Draft | null>(null);
  // The draft lapses when the value changes elsewhere, or when its change was not applied.
  const draft = lastDraft?.value === value ? lastDraft : null;

  function handleChange(text: string): void {
    const initialValue = draft ? draft.initialValue : value;
    const parsed = parseNumberField(text, { ...props.rules, unit: props.suffix });
    const nextValue = parsed.isValid ? parsed.value : initialValue;
    setLastDraft({ text, isValid: parsed.isValid, value: nextValue, initialValue });
    onChange(nextValue);
  }

  function handleBlur(): void {
    if (draft) setLastDraft(isMoney && draft.isValid ? null : { ...draft, initialValue: value });
  }

  return (
    <NumberTextField
      {...props}
      text={draft?.text ?? formatValue(value, isMoney)}
      errorNote={
        value === null
          ? t('common.notSavedBlank')
          : t('common.notSavedValue', { value: formatValue(value, isMoney) })
      }
      onChange={handleChange}
      onBlur={handleBlur}
    />
  );
}

interface AmountFieldProps extends Omit<NumberFieldProps, 'onChange'> {
  value: number;
  onChange: (value: number) => void;
}

/** A number field in which blank text means zero. */
export function AmountField({ value, onChange, ...props }: AmountFieldProps): ReactNode {
  const [isZeroTyped, setIsZeroTyped] = useState(false);
  return (
    <NumberField
      {...props}
      value={value === 0 && !isZeroTyped ? null : value}
      onChange={(amount) => {
        setIsZeroTyped(amount === 0);
        onChange(amount ?? 0);
      }}
    />
  );
}
