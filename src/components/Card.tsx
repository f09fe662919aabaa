import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/themedStyles';
import { RADIUS, SHADOW, SPACING } from '../theme/tokens';

const CARD_PADDING = 14;

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.list}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

/** One row of a card whose rows a virtualized list renders separately. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      <View style={!isFirst && styles.divided}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    padding: CARD_PADDING,
    gap: SPACING.md,
    boxShadow: SHADOW.card,
  },
  list: { paddingVertical: 0, gap: 0 },
  segment: { backgroundColor: colors.card, paddingHorizontal: CARD_PADDING },
  firstSegment: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    boxShadow: SHADOW.lowerEdge,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
