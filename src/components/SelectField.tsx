import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import DropDownPicker, { type RenderListItemPropsInterface } from 'react-native-dropdown-picker';

import { createThemedStyles } from '../theme/themedStyles';
import { CHROME_FONT_SCALE, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The list opens in the form's flow, so no card can overlap it and it needs no scrolling. */
export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  // The picker's own rows have no role or state, and its `onChangeValue` fires without a tap.
  function renderOption(option: RenderListItemPropsInterface<Value>): ReactElement {
    return (
      <Touchable
        label={option.label}
        role="radio"
        aria-checked={option.isSelected}
        style={[styles.option, option.isSelected && styles.selectedOption]}
        onPress={() => {
          setIsOpen(false);
          onChange(option.value);
        }}
      >
        <Text color={option.isSelected ? 'primary' : 'text'} fillsRow>
          {option.label}
        </Text>
        {option.isSelected && <Icon name="check" color="primary" />}
      </Touchable>
    );
  }

  return (
    <View>
      <DropDownPicker
        open={isOpen}
        setOpen={setIsOpen}
        onOpen={Keyboard.dismiss}
        items={options}
        value={value}
        setValue={() => undefined}
        renderListItem={renderOption}
        listMode="SCROLLVIEW"
        scrollViewProps={{ scrollEnabled: false }}
        dropDownDirection="BOTTOM"
        maxHeight={options.length * SIZE.touchTarget * 2}
        closeOnBackPressed={Platform.OS === 'android'}
        zIndex={0}
        props={{
          accessibilityRole: 'button',
          'aria-label': `${label}, ${selectedLabel}`,
          'aria-expanded': isOpen,
        }}
        ArrowDownIconComponent={() => <Icon name="chevron-down" color="neutral" />}
        ArrowUpIconComponent={() => <Icon name="chevron-up" color="neutral" />}
        style={styles.box}
        textStyle={styles.value}
        dropDownContainerStyle={styles.list}
      />
      <View aria-hidden style={styles.label}>
        <Text preset="caption" color="neutral" maxFontSizeMultiplier={CHROME_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: SIZE.field,
    paddingHorizontal: SPACING.md,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  label: { position: 'absolute', top: 9, left: SPACING.md + 1, pointerEvents: 'none' },
  value: { ...TYPOGRAPHY.body, color: colors.text, paddingTop: 18 },
  list: {
    position: 'relative',
    top: 0,
    borderTopWidth: 0,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  option: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
  },
  selectedOption: { backgroundColor: colors.tint.primary },
}));
