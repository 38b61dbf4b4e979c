import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { OUTLINE_WIDTH, SPACING } from '../../theme/tokens';
import { Card } from '../layout/Card';
import { ReorderableList, type ReorderProps } from './ReorderableList';

/** Above the distance at which a scroll starts, so that only a held handle starts a drag. */
const DRAG_ACTIVATION_DISTANCE = 12;

interface ReorderableCardProps<T> extends ReorderProps<T> {
  /** Inside the card, above the rows. */
  cardHeader?: ReactNode;
  contentAbove?: ReactNode;
  contentBelow?: ReactNode;
}

/**
 * The whole body of a `Screen` with `hasOwnScroll`: a card of draggable rows between other content.
 * The list has to be the scroll container, so that a drag near an edge scrolls the screen.
 */
export function ReorderableCard<T>({
  cardHeader,
  contentAbove,
  contentBelow,
  ...props
}: ReorderableCardProps<T>) {
  const colors = useColors();
  const paddingBottom = SPACING.screen + useSafeAreaInsets().bottom;
  return (
    <ReorderableList
      {...props}
      rowStyle={[styles.row, { borderColor: colors.outline }]}
      listProps={{
        activationDistance: DRAG_ACTIVATION_DISTANCE,
        containerStyle: layoutStyles.fill,
        contentContainerStyle: [styles.content, { paddingBottom }],
        ListHeaderComponent: (
          <View style={layoutStyles.stack}>
            {contentAbove}
            <Card style={[styles.cardTop, !cardHeader && styles.cardEdge]}>{cardHeader}</Card>
          </View>
        ),
        ListFooterComponent: (
          <View style={layoutStyles.stack}>
            <Card style={[styles.cardBottom, styles.cardEdge]} />
            {contentBelow}
          </View>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.tiny, paddingHorizontal: SPACING.screen },
  row: {
    paddingHorizontal: SPACING.medium,
    borderLeftWidth: OUTLINE_WIDTH,
    borderRightWidth: OUTLINE_WIDTH,
  },
  cardTop: {
    paddingBottom: 5,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  cardBottom: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  cardEdge: { padding: 5 },
});
