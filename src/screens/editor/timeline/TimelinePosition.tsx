import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../../components/text/AppText';
import type { PreviewClock } from '../../../components/vehicle/usePreviewClock';
import { clampToRange } from '../../../domain/limits';
import { formatClockTime } from '../../../domain/text';
import { layoutStyles } from '../../../theme/layoutStyles';

const SEEK_STEP_COUNT = 20;

interface TimelinePositionProps {
  clock: PreviewClock;
  totalSec: number;
}

/** Shows the position in whole seconds, and lets a screen reader scrub. */
export function TimelinePosition({
  clock: { elapsedMs, setPlaying },
  totalSec,
}: TimelinePositionProps) {
  const [positionSec, setPositionSec] = useState(0);
  const text = `${formatClockTime(positionSec)} / ${formatClockTime(totalSec)}`;

  useAnimatedReaction(
    () => Math.floor(elapsedMs.get() / 1000) % totalSec,
    (currentSec, previousSec) => {
      if (currentSec !== previousSec) scheduleOnRN(setPositionSec, currentSec);
    },
  );

  function seekBy(direction: 1 | -1) {
    const nextSec = positionSec + direction * Math.ceil(totalSec / SEEK_STEP_COUNT);
    setPlaying(false);
    elapsedMs.set(clampToRange(nextSec, { min: 0, max: totalSec - 1 }) * 1000);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Timeline"
      aria-valuemin={0}
      aria-valuemax={totalSec}
      aria-valuenow={positionSec}
      aria-valuetext={text}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        seekBy(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={[layoutStyles.touchTarget, styles.position]}
    >
      <AppText variant="label" style={styles.digits}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { flexGrow: 1, alignItems: 'flex-start' },
  digits: { fontVariant: ['tabular-nums'] },
});
