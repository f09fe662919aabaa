import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { createThemedStyles } from '../theme/themedStyles';
import { CHROME_FONT_SCALE, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one of a set of choices. Omit it for a chip that acts as a button. */
  isSelected?: boolean;
}

/** Paper's chip is smaller than a gloved fingertip, so it only draws inside a larger control. */
export function Chip({ label, onPress, isSelected }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <ChipSurface label={label} isSelected={isSelected} />
    </Touchable>
  );
}

const ChipSurface = memo(function ChipSurface({
  label,
  isSelected,
}: Omit<ChipProps, 'onPress'>): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.surface}>
      <PaperChip
        mode="outlined"
        accessibilityRole="none"
        maxFontSizeMultiplier={CHROME_FONT_SCALE}
        style={[styles.chip, isSelected && styles.selectedChip]}
        textStyle={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </PaperChip>
    </View>
  );
});

/** A line of chips that scrolls sideways, out to the edges of the screen or card. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** A set of choices that wraps onto further lines. */
export function ChipGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, justifyContent: 'center' },
  surface: { pointerEvents: 'box-only', maxWidth: 240 },
  chip: { borderRadius: RADIUS.pill, borderColor: colors.border, backgroundColor: colors.card },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.tint.primary },
  label: {
    ...TYPOGRAPHY.label,
    color: colors.neutral,
    marginVertical: SPACING.sm,
    marginLeft: SPACING.md,
    marginRight: SPACING.md,
    minWidth: 22,
    textAlign: 'center',
  },
  selectedLabel: { color: colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md, marginVertical: -SPACING.xs },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  rowContent: { gap: 6, paddingHorizontal: SPACING.md },
}));
