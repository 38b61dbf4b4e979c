import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import type { Capabilities } from '../../../domain/controller/controller';
import { formatCount, formatDuration } from '../../../domain/text';
import { useColors } from '../../../theme/ThemeContext';
import { RADII, SPACING } from '../../../theme/tokens';

const MIN_TILE_WIDTH = 76;

function CountTile({ count, label }: { count: number; label: string }) {
  const backgroundColor = useColors().controlFill;
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View accessible style={[styles.tile, { backgroundColor, flexBasis }]}>
      <AppText variant="title">{count}</AppText>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

export function CapabilitySummary({ capabilities }: { capabilities: Capabilities }) {
  const { bootSequence, maxBootSlots, maxSegments, maxSegmentSec, maxLedCount } = capabilities;
  const comboLimit = `${formatCount(maxSegments, 'segment')} of up to ${formatDuration(maxSegmentSec)}`;
  return (
    <>
      <View style={styles.tiles}>
        <CountTile count={maxSegments} label="Segments" />
        <CountTile count={bootSequence ? maxBootSlots : 0} label="Boot slots" />
        <CountTile count={capabilities.supportedPatterns.length} label="Patterns" />
      </View>
      <AppText variant="caption" color="secondaryText">
        {`Drives up to ${maxLedCount} LEDs. Plays combos with ${comboLimit} without your phone.`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.small,
    borderRadius: RADII.tile,
  },
});
