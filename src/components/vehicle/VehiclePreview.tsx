import { useState } from 'react';
import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { DRAWING_HEIGHT, DRAWING_WIDTH } from '../../data/vehicles/drawings/drawing';
import type { ResolvedSegment } from '../../domain/combos/timeline';
import { createScene } from '../../domain/patterns/scene';
import type { VehicleProfile } from '../../domain/vehicle/vehicleProfile';
import { DARK_COLORS, FIXED_COLORS, OPACITY, RADII, SPACING } from '../../theme/tokens';
import { Icon } from '../text/Icon';
import { VehicleCanvas } from './canvas/VehicleCanvas';
import { applyPerceivedBrightness } from './perceivedBrightness';
import type { PreviewClock } from './usePreviewClock';

const ASPECT_RATIO = DRAWING_WIDTH / DRAWING_HEIGHT;
/** Leaves room for the controls below the preview in a low window. */
const MAX_WINDOW_SHARE = 0.3;

interface VehiclePreviewProps {
  vehicle: VehicleProfile;
  /** An empty list shows the vehicle unlit. */
  segments: readonly ResolvedSegment[];
  /** The controller's output level, from 0 to 100, which scales each light's own brightness. */
  brightness?: number;
  /** The name for screen readers. */
  label: string;
  clock: PreviewClock;
  maxHeight?: number;
}

export function VehiclePreview({
  vehicle,
  segments,
  brightness = 100,
  label,
  clock,
  maxHeight = Infinity,
}: VehiclePreviewProps) {
  const [width, setWidth] = useState(0);
  const { elapsedMs, isAnimated, isPlaying, setPlaying } = clock;
  const heightLimit = Math.min(maxHeight, useWindowDimensions().height * MAX_WINDOW_SHARE);
  // Yoga derives the height from the width before `maxWidth` applies, so both limits are needed.
  const maxSize = { maxHeight: heightLimit, maxWidth: heightLimit * ASPECT_RATIO };
  const scene = createScene(vehicle, applyPerceivedBrightness(segments, brightness));

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.drawing, maxSize]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <VehicleCanvas
            layoutId={vehicle.layoutId}
            scene={scene}
            elapsedMs={elapsedMs}
            scale={width / DRAWING_WIDTH}
          />
        )}
      </View>
      {isAnimated && (
        <Pressable
          role="button"
          aria-label={isPlaying ? 'Pause animation' : 'Play animation'}
          style={({ pressed }) => [styles.overlay, pressed && styles.pressedOverlay]}
          onPress={() => setPlaying(!isPlaying)}
        >
          {!isPlaying && (
            <View style={styles.playBadge}>
              <Icon name="play" size={16} color="onFill" />
            </View>
          )}
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: FIXED_COLORS.previewBackground,
  },
  drawing: { width: '100%', aspectRatio: ASPECT_RATIO },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: SPACING.small,
  },
  pressedOverlay: { backgroundColor: FIXED_COLORS.backdrop, opacity: OPACITY.pressed },
  playBadge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    // Centres the triangle optically.
    paddingLeft: 2,
    borderRadius: RADII.pill,
    backgroundColor: DARK_COLORS.controlFill,
  },
});
