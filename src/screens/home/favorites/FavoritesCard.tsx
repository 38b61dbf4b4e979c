import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { LinkButton } from '../../../components/controls/LinkButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Card } from '../../../components/layout/Card';
import { CardHeader } from '../../../components/layout/CardHeader';
import { useFavoriteItems } from '../../../hooks/selectors';
import { clampToRange } from '../../../domain/limits';
import { useOpenHomeSheet } from '../homeSheet';
import { useOpenScreen } from '../useOpenScreen';
import { AddFavoriteTile, FavoriteTile } from './FavoriteTile';

const MIN_COLUMN_WIDTH = 72;
const COLUMN_COUNT_RANGE = { min: 2, max: 4 };
const CELL_PADDING = 5;
/** With the Add tile, this fills whole rows of 2, 3 or 4 columns. */
const COLLAPSED_TILE_COUNT = 23;

export function FavoritesCard() {
  const openScreen = useOpenScreen();
  const openSheet = useOpenHomeSheet();
  const items = useFavoriteItems();
  const { fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(Infinity);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_TILE_COUNT);
  const columnCount = clampToRange(
    Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale)),
    COLUMN_COUNT_RANGE,
  );
  const cellStyle = { width: `${100 / columnCount}%`, padding: CELL_PADDING } as const;
  const openLibrary = () => openScreen('Library');

  return (
    <Card>
      <CardHeader icon="heart" title="Favorites">
        {items.length > 0 && (
          <IconButton
            icon="swap-vertical"
            label="Edit favorites"
            size={20}
            color="accentText"
            onPress={() => openSheet({ kind: 'editFavorites' })}
          />
        )}
        <LinkButton label="Library" hasChevron onPress={openLibrary} />
      </CardHeader>
      {items.length === 0 ? (
        <EmptyState
          icon="heart-outline"
          title="No favorites yet"
          message="Tap the heart on an effect to keep it here, one tap away."
          action={{ label: 'Browse effects', onPress: openLibrary }}
        />
      ) : (
        <View
          style={styles.grid}
          onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
        >
          {shownItems.map((item) => (
            <View key={item.id} style={cellStyle}>
              <FavoriteTile item={item} />
            </View>
          ))}
          <View style={cellStyle}>
            <AddFavoriteTile onPress={openLibrary} />
          </View>
        </View>
      )}
      {items.length > COLLAPSED_TILE_COUNT && (
        <LinkButton
          label={isExpanded ? 'Show fewer' : `Show all ${items.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
});
