import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { filterCatalog, type LibraryFilter } from '../../domain/library/libraryFilter';
import { useStoreValue } from '../../hooks/useStoreValue';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { LibraryCard } from './LibraryCard';
import { LibraryEmptyState } from './LibraryEmptyState';

const PREFERRED_COLUMN_WIDTH = 190;

interface LibraryGridProps {
  filter: LibraryFilter;
  onClearFilter: () => void;
  onOpenItem: (itemId: string) => void;
}

export function LibraryGrid({ filter, onClearFilter, onOpenItem }: LibraryGridProps) {
  const items = filterCatalog(useStoreValue('catalog'), filter);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.medium;
  const { fontScale } = useWindowDimensions();
  const [paneWidth, setPaneWidth] = useState(2 * PREFERRED_COLUMN_WIDTH);
  const listRef = useRef<FlashListRef<(typeof items)[number]>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <View
      style={layoutStyles.fill}
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width)}
    >
      <FlashList
        ref={listRef}
        data={items}
        numColumns={Math.max(1, Math.round(paneWidth / (PREFERRED_COLUMN_WIDTH * fontScale)))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LibraryCard item={item} onOpen={onOpenItem} />}
        ListEmptyComponent={
          <View style={styles.empty}>
            <LibraryEmptyState filter={filter} onClearFilter={onClearFilter} />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingBottom,
          paddingHorizontal: SPACING.screen - SPACING.medium / 2,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ empty: { paddingTop: SPACING.large } });
