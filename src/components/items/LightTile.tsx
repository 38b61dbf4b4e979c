import { colord } from 'colord';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Light } from '../../domain/effects/light';
import { samplePatternLevels } from '../../domain/patterns/samplePattern';
import { layoutStyles } from '../../theme/layoutStyles';
import { FIXED_COLORS, RADII } from '../../theme/tokens';
import { IconTile } from '../text/IconTile';
import { Gradient } from './Gradient';

const DOT_COUNT = 7;
const MIN_DOT_OPACITY = 0.25;
/** White dots vanish on colours whose perceived brightness is above this. */
const PALE_COLOUR_BRIGHTNESS = 0.8;

interface LightTileProps {
  light: Light;
  dotShape: 'round' | 'wide';
  isApplied: boolean;
  isDimmed: boolean;
  style: StyleProp<ViewStyle>;
}

/** An effect's gradient, with a row of dots sampled from its pattern. */
export function LightTile({ light, dotShape, isApplied, isDimmed, style }: LightTileProps) {
  const isPale = light.colours.every(
    (colour) => colord(colour).brightness() > PALE_COLOUR_BRIGHTNESS,
  );
  const backgroundColor = isPale ? FIXED_COLORS.switchOff : FIXED_COLORS.onFill;
  return (
    <Gradient
      colours={light.colours}
      style={[layoutStyles.center, styles.tile, isDimmed && styles.dimmed, style]}
    >
      {samplePatternLevels(light, DOT_COUNT).map((level, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            styles[dotShape],
            { backgroundColor, opacity: Math.max(MIN_DOT_OPACITY, level) },
          ]}
        />
      ))}
      {isApplied && (
        <View style={styles.check}>
          <IconTile name="checkmark" size={24} color="onFill" fill="scrim" isRound />
        </View>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', gap: 3, paddingHorizontal: 6, borderRadius: RADII.tile },
  dot: { height: 5, flexShrink: 1, borderRadius: RADII.pill },
  dimmed: { opacity: 0.3 },
  check: { position: 'absolute', top: 4, right: 4 },
  round: { width: 5 },
  wide: { width: 12 },
});
