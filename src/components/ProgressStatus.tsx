import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/themedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

interface ProgressStatusProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Inline, because on iOS a closing modal can stop the share sheet or a picker from opening. */
export function ProgressStatus({ label, fraction }: ProgressStatusProps): ReactNode {
  const styles = useStyles();
  // A locked screen would suspend the work.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <Text preset="label">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.sm },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: 6, minWidth: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
