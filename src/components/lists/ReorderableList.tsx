import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';
import DraggableFlatList, {
  type DraggableFlatListProps,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { useColors } from '../../theme/ThemeContext';
import { playHaptic } from '../feedback/playHaptic';
import { Divider } from './Divider';
import { ReorderableRow } from './ReorderableRow';

export interface ReorderProps<T> {
  items: readonly T[];
  getKey: (item: T) => string;
  /** Names the row's handle for screen readers. */
  getName: (item: T, index: number) => string;
  renderRow: (item: T, index: number) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

interface Row<T> {
  item: T;
  index: number;
  key: string;
}

interface ReorderableListProps<T> extends ReorderProps<T> {
  rowStyle: StyleProp<ViewStyle>;
  listProps: Partial<DraggableFlatListProps<Row<T>>>;
}

/** The only user of the drag library. Screens use it as `ReorderableCard` or `ReorderSheet`. */
export function ReorderableList<T>(props: ReorderableListProps<T>) {
  const { items, getKey, getName, renderRow, onMove, rowStyle, listProps } = props;
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [dropCount, setDropCount] = useState(0);
  // New keys after each drop reset the library's drag state and remount the rows, which avoids a
  // flicker under the New Architecture (computerjazz/react-native-draggable-flatlist#602).
  const rows = items.map((item, index) => ({
    item,
    index,
    key: `${getKey(item)}/${index}/${dropCount}`,
  }));

  function moveRow(fromIndex: number, toIndex: number) {
    onMove(fromIndex, toIndex);
    setSelectedIndex(selectedIndex === fromIndex ? toIndex : null);
    playHaptic();
    AccessibilityInfo.announceForAccessibility(
      `Moved to position ${toIndex + 1} of ${items.length}`,
    );
  }

  function dropRow(fromIndex: number, toIndex: number) {
    if (fromIndex === toIndex) setSelectedIndex(fromIndex);
    else moveRow(fromIndex, toIndex);
    setDropCount(dropCount + 1);
  }

  function renderItem({ item: { item, index }, drag, isActive }: RenderItemParams<Row<T>>) {
    return (
      <View style={[rowStyle, { backgroundColor: isActive ? colors.controlFill : colors.card }]}>
        {index > 0 && <Divider />}
        <ReorderableRow
          name={getName(item, index)}
          canMoveUp={index > 0}
          canMoveDown={index < items.length - 1}
          showsMoveButtons={index === selectedIndex}
          // The library misses the end of a very short touch, and would stay in its drag.
          onHandlePress={() => dropRow(index, index)}
          onDoneMoving={() => setSelectedIndex(null)}
          onDragStart={drag}
          onMoveBy={(offset) => moveRow(index, index + offset)}
        >
          {renderRow(item, index)}
        </ReorderableRow>
      </View>
    );
  }

  return (
    <DraggableFlatList
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={renderItem}
      onDragEnd={({ from, to }) => dropRow(from, to)}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
