import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { LinkButton } from '../controls/LinkButton';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';

interface ReorderableRowProps {
  name: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  showsMoveButtons: boolean;
  onHandlePress: () => void;
  onDoneMoving: () => void;
  onDragStart: () => void;
  onMoveBy: (offset: 1 | -1) => void;
  children: ReactNode;
}

/** A row with a handle. A tap on the handle offers buttons that move the row without a drag. */
export function ReorderableRow(props: ReorderableRowProps) {
  const { name, canMoveUp, canMoveDown, onMoveBy } = props;
  return (
    <View>
      <View style={styles.row}>
        <View style={layoutStyles.fill}>{props.children}</View>
        <Touchable
          aria-label={`Reorder ${name}`}
          accessibilityActions={[
            ...(canMoveUp ? [{ name: 'moveUp', label: 'Move up' }] : []),
            ...(canMoveDown ? [{ name: 'moveDown', label: 'Move down' }] : []),
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onMoveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          onPressIn={props.onDragStart}
          onPress={props.onHandlePress}
          style={[layoutStyles.touchTarget, styles.handle]}
        >
          <Icon name="reorder-three" size={26} color="secondaryText" />
        </Touchable>
      </View>
      {props.showsMoveButtons && (
        <View style={[layoutStyles.wrappingRow, styles.buttons]}>
          <LinkButton
            icon="arrow-up"
            label="Move up"
            disabled={!canMoveUp}
            onPress={() => onMoveBy(-1)}
          />
          <LinkButton
            icon="arrow-down"
            label="Move down"
            disabled={!canMoveDown}
            onPress={() => onMoveBy(1)}
          />
          <IconButton
            icon="checkmark"
            label="Done moving"
            color="accentText"
            onPress={props.onDoneMoving}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  handle: { marginRight: -SPACING.small },
  buttons: { justifyContent: 'space-between', rowGap: 0, marginRight: -SPACING.small },
});
