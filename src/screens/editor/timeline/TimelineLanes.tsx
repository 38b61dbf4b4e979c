import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../../components/text/AppText';
import type { PreviewClock } from '../../../components/vehicle/usePreviewClock';
import { getTotalDurationSec, type ResolvedSegment } from '../../../domain/combos/timeline';
import { ZONE_LABELS, type ZoneId } from '../../../domain/vehicle/zone';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useColors } from '../../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { TimelineLane } from './TimelineLane';

const SCRUB_ACTIVATION_DISTANCE = 4;

interface TimelineLanesProps {
  segments: readonly ResolvedSegment[];
  zoneIds: readonly ZoneId[];
  clock: PreviewClock;
}

/** One lane for each zone. A tap or a sideways drag pauses the preview and moves its clock. */
export function TimelineLanes({
  segments,
  zoneIds,
  clock: { elapsedMs, setPlaying },
}: TimelineLanesProps) {
  const colors = useColors();
  const width = useSharedValue(1);
  const loopMs = getTotalDurationSec(segments) * 1000;

  const seekTo = ({ x }: { x: number }) => {
    'worklet';
    elapsedMs.set(clamp((x / width.get()) * loopMs, 0, loopMs - 1));
  };
  const startScrub = (position: { x: number }) => {
    'worklet';
    scheduleOnRN(setPlaying, false);
    seekTo(position);
  };
  const drag = Gesture.Pan()
    .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
    .onStart(startScrub)
    .onUpdate(seekTo);
  const scrub = Gesture.Race(drag, Gesture.Tap().onStart(startScrub));

  const playheadPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: ((elapsedMs.get() % loopMs) / loopMs) * width.get() }],
  }));

  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.labels}>
        {zoneIds.map((zoneId) => (
          <AppText key={zoneId} variant="caption" color="secondaryText" style={styles.label}>
            {ZONE_LABELS[zoneId]}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={scrub}>
        <View
          testID="timeline"
          style={layoutStyles.fill}
          onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        >
          {zoneIds.map((zoneId) => (
            <TimelineLane key={zoneId} segments={segments} zoneId={zoneId} />
          ))}
          <Animated.View
            style={[styles.playhead, { backgroundColor: colors.text }, playheadPosition]}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', gap: SPACING.medium, minHeight: MIN_TOUCH_SIZE },
  labels: { justifyContent: 'space-around' },
  label: { paddingVertical: 1 },
  playhead: { position: 'absolute', top: -2, bottom: -2, left: -1, width: 2, borderRadius: 1 },
});
