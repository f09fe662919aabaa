import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createThemedStyles, useColors } from '../theme/themedStyles';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Columns } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** The colour and icon while selected. */
  tone?: Tone;
  icon?: IconName;
  /** Why the choice is refused. It shows a lock and stays tappable, so a tap can explain. */
  refusalReason?: string;
}

interface ChoiceGroupProps<Value> {
  label: string;
  showsLabel?: boolean;
  choices: Choice<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: Value) => void;
  minChoiceWidth?: number;
}

/** Large radio buttons. */
export function ChoiceGroup<Value>({
  label,
  showsLabel = false,
  choices,
  value,
  onChange,
  minChoiceWidth = 72,
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {showsLabel && (
        <Text preset="secondary" color="neutral">
          {label}
        </Text>
      )}
      <Columns minWidth={minChoiceWidth}>
        {choices.map((choice) => (
          <ChoiceButton
            key={String(choice.value)}
            choice={choice}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Columns>
    </View>
  );
}

interface ChoiceButtonProps {
  choice: Choice<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function ChoiceButton({ choice, isSelected, onPress }: ChoiceButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { label, icon, refusalReason, tone = 'primary' } = choice;
  const isRefused = refusalReason !== undefined;
  const idleColor = isRefused ? 'neutral' : 'text';
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      accessibilityHint={refusalReason}
      onPress={onPress}
      style={[
        styles.choice,
        isRefused && styles.refused,
        isSelected && { borderColor: colors[tone], backgroundColor: colors.tint[tone] },
      ]}
    >
      {isRefused && <Icon name="lock-outline" size={18} color="neutral" />}
      {isSelected && icon && <Icon name={icon} size={16} color={tone} />}
      <Text preset="label" color={isSelected ? tone : idleColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: SPACING.sm },
  choice: {
    flexGrow: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    padding: 2,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
  },
  refused: { borderStyle: 'dashed', borderColor: colors.outline, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, fontSize: 15 },
}));
