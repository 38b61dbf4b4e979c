import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../../components/items/Gradient';
import { getLaneSpans } from '../../../domain/combos/lanes';
import { getTotalDurationSec, type ResolvedSegment } from '../../../domain/combos/timeline';
import type { ZoneId } from '../../../domain/vehicle/zone';
import { useColors } from '../../../theme/ThemeContext';

interface TimelineLaneProps {
  segments: readonly ResolvedSegment[];
  zoneId: ZoneId;
}

export function TimelineLane({ segments, zoneId }: TimelineLaneProps) {
  const colors = useColors();
  const totalSec = getTotalDurationSec(segments);
  const toPercent = (seconds: number) => `${(100 * seconds) / totalSec}%` as const;

  return (
    <View style={[styles.lane, { backgroundColor: colors.divider }]}>
      {getLaneSpans(segments, zoneId).map(({ startSec, durationSec, colours, isCarriedOver }) => (
        <View
          key={startSec}
          style={[
            styles.span,
            {
              left: toPercent(startSec),
              width: toPercent(durationSec),
              backgroundColor: colors.card,
            },
          ]}
        >
          <Gradient
            colours={colours}
            style={[styles.fill, startSec > 0 && styles.gap, isCarriedOver && styles.carriedOver]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { flex: 1, marginVertical: 2.5, borderRadius: 4 },
  span: { position: 'absolute', top: 0, bottom: 0 },
  fill: { flex: 1, borderRadius: 4 },
  gap: { marginLeft: 1.5 },
  carriedOver: { opacity: 0.4 },
});
