import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Row } from '../../domain/rows';
import { SPACING } from '../../theme/tokens';

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'ListHeaderComponent' | 'onEndReached'
> {
  renderCard: (item: Item) => ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list of cards. The key stops a recycled row from keeping another item's state. */
export function CardList<Item extends Row>({
  renderCard,
  ...props
}: CardListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      {...props}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View key={item.id} style={styles.item}>
          {renderCard(item)}
        </View>
      )}
      ListHeaderComponentStyle={styles.item}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.md }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
});
