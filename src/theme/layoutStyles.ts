import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from './tokens';

/** The arrangements that most components need. */
export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  stack: { gap: SPACING.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
