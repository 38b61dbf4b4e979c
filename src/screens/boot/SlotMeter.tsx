import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/items/Gradient';
import { AppText } from '../../components/text/AppText';
import { formatBootSlotUsage, getSlotSegments } from '../../domain/boot/bootSelection';
import { MAX_SEGMENT_COUNT } from '../../domain/limits';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import type { BootSetup } from './useBootSetup';

/** The longest combo and a follow-on effect. */
const MAX_CELL_COUNT = MAX_SEGMENT_COUNT + 1;

/** One cell for each of the controller's boot slots, in the colours of what it holds. */
export function SlotMeter({ setup: { controller, selection } }: { setup: BootSetup }) {
  const colors = useColors();
  const { maxBootSlots } = controller.capabilities;
  const segments = getSlotSegments(selection, controller.vehicle);
  return (
    <View style={layoutStyles.row}>
      <View style={styles.cells}>
        {Array.from({ length: Math.min(maxBootSlots, MAX_CELL_COUNT) }, (_, index) => (
          <View key={index} style={[styles.cell, { backgroundColor: colors.divider }]}>
            {segments[index] && (
              <Gradient colours={segments[index].light.colours} style={layoutStyles.fill} />
            )}
          </View>
        ))}
      </View>
      <AppText variant="label" color={segments.length > maxBootSlots ? 'warningText' : 'text'}>
        {formatBootSlotUsage(segments.length, maxBootSlots)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flex: 1, flexDirection: 'row', gap: SPACING.tiny },
  cell: { flex: 1, height: 10, overflow: 'hidden', borderRadius: RADII.pill },
});
