import { Children, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme/tokens';

const MIN_BUTTON_WIDTH = 120;

/** Gives its buttons equal widths, and stacks them when large text leaves too little room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
  cell: { flexGrow: 1, flexShrink: 1 },
});
