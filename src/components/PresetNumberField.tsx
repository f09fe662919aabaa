import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDecimal, type NumberRules } from '../domain/decimal';
import { t } from '../i18n';
import { SPACING } from '../theme/tokens';
import { Chip, ChipGroup } from './Chip';
import { NumberField } from './NumberField';
import { Text } from './Text';

interface PresetNumberFieldProps {
  label: string;
  presets: readonly number[];
  unit?: string;
  rules?: NumberRules;
  error?: string;
  value: number | null;
  onChange: (value: number | null) => void;
}

/** A positive number: one tap for a usual value, or "Other" to type one. */
export function PresetNumberField({
  label,
  presets,
  unit,
  rules,
  error,
  value,
  onChange,
}: PresetNumberFieldProps): ReactNode {
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const isOther = isOtherChosen || (value !== null && !presets.includes(value));
  return (
    <View style={styles.container}>
      <Text preset="secondary" color="neutral">
        {unit ? `${label} (${unit})` : label}
      </Text>
      <ChipGroup label={label}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={formatDecimal(preset)}
            isSelected={!isOther && preset === value}
            onPress={() => {
              setIsOtherChosen(false);
              onChange(preset);
            }}
          />
        ))}
        <Chip
          label={t('common.other')}
          isSelected={isOther}
          onPress={() => {
            setIsOtherChosen(true);
            // The preset no longer applies, even if nothing valid is typed in its place.
            if (!isOther) onChange(null);
          }}
        />
      </ChipGroup>
      {isOther && (
        <NumberField
          label={label}
          suffix={unit}
          rules={{ ...rules, isPositive: true }}
          error={error}
          autoFocus={isOtherChosen}
          value={value}
          onChange={(typedValue) => {
            setIsOtherChosen(true);
            onChange(typedValue);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
});
