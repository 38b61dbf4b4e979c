import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { SPACING } from '../../theme/tokens';
import { Divider } from '../lists/Divider';

interface SheetListProps<T> {
  searchField: ReactElement;
  items: readonly T[];
  getKey: (item: T) => string;
  renderRow: (item: T) => ReactElement;
  emptyState: ReactElement;
}

/** A searchable list in a `Sheet` with `hasOwnScroll`. Its height does not change with a search. */
export function SheetList<T>({
  searchField,
  items,
  getKey,
  renderRow,
  emptyState,
}: SheetListProps<T>) {
  return (
    <>
      <View style={styles.search}>{searchField}</View>
      <FlatList
        data={items}
        windowSize={5}
        keyExtractor={getKey}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.tiny },
  list: { height: 520, flexShrink: 1 },
  content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.tiny },
});
