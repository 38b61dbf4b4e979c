import { StyleSheet } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { ReorderableList, type ReorderProps } from '../lists/ReorderableList';
import { Sheet } from './Sheet';
import type { SheetHeaderProps } from './SheetHeader';

/** The sheet's own pan takes over after 5 pt. Over the handles, the drag has to start sooner. */
const DRAG_PROPS = {
  activationDistance: 2,
  dragHitSlop: { right: 0, width: MIN_TOUCH_SIZE + SPACING.small },
};

function SheetRows<T>(props: ReorderProps<T>) {
  const { simultaneousHandlers } = useScrollHandlers();
  return (
    <ReorderableList
      {...props}
      rowStyle={styles.row}
      listProps={{ ...DRAG_PROPS, simultaneousHandlers, containerStyle: layoutStyles.shrink }}
    />
  );
}

export function ReorderSheet<T>({
  title,
  subtitle,
  onClose,
  ...rows
}: ReorderProps<T> & SheetHeaderProps) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose} hasOwnScroll isSwipeEnabled={false}>
      <SheetRows {...rows} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.screen } });
