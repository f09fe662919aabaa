import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ResultCounts } from '../domain/readingResult';
import { createThemedStyles } from '../theme/themedStyles';
import { RADIUS } from '../theme/tokens';

const RESULTS = ['pass', 'fail', 'notTested'] as const;

/** Decorative: the counts are always written beside it. */
export function ResultBar({ counts }: { counts: ResultCounts }): ReactNode {
  const styles = useStyles();
  const results = RESULTS.filter((result) => counts[result] > 0);
  return (
    <View style={[styles.bar, results.length === 0 && styles.notTested]}>
      {results.map((result) => (
        <View key={result} style={[styles.segment, styles[result], { flex: counts[result] }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: 6, flexDirection: 'row', gap: 2, borderRadius: RADIUS.pill },
  segment: { minWidth: 6, borderRadius: RADIUS.pill },
  pass: { backgroundColor: colors.passBar },
  fail: { backgroundColor: colors.failBar },
  notTested: { backgroundColor: colors.border },
}));
