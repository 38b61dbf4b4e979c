import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Adjustable } from '../../../components/controls/Adjustable';
import { AppText } from '../../../components/text/AppText';
import type { PreviewClock } from '../../../components/vehicle/usePreviewClock';
import { formatClockTime } from '../../../domain/text';
import { layoutStyles } from '../../../theme/layoutStyles';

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

  function seekTo(nextSec: number) {
    setPlaying(false);
    elapsedMs.set(nextSec * 1000);
  }

  return (
    <Adjustable
      label="Timeline"
      value={positionSec}
      valueText={text}
      range={{ min: 0, max: totalSec - 1 }}
      onChange={seekTo}
      style={[layoutStyles.touchTarget, styles.position]}
    >
      <AppText variant="label" style={styles.digits}>
        {text}
      </AppText>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  position: { flexGrow: 1, alignItems: 'flex-start' },
  digits: { fontVariant: ['tabular-nums'] },
});
