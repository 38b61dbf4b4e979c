import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/lists/ListRow';
import { AppText } from '../../components/text/AppText';
import { formatCount } from '../../domain/text';
import { ZONE_LABELS, type Zone } from '../../domain/vehicle/zone';
import { layoutStyles } from '../../theme/layoutStyles';
import { FIXED_COLORS, RADII } from '../../theme/tokens';
import { ZONE_COLOURS } from './zoneColours';

interface ZoneRowProps {
  zone: Zone;
  /** The zone's index in the wiring order. */
  index: number;
  onPress: () => void;
}

export function ZoneRow({ zone, index, onPress }: ZoneRowProps) {
  const ledCountText = formatCount(zone.ledCount, 'LED');
  return (
    <ListRow
      title={ZONE_LABELS[zone.id]}
      subtitle={zone.reversed ? `${ledCountText} · Reversed` : ledCountText}
      leading={
        <View
          aria-hidden
          style={[layoutStyles.center, styles.tile, { backgroundColor: ZONE_COLOURS[zone.id] }]}
        >
          <AppText variant="section" maxFontSizeMultiplier={1.4} style={styles.number}>
            {index + 1}
          </AppText>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: RADII.tile },
  number: { color: FIXED_COLORS.previewBackground },
});
