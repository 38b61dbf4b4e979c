import { StyleSheet, View } from 'react-native';
import type { Light, Overrides } from '../../domain/effects/light';
import { BRIGHTNESS_RANGE, RUN_TIME_SEC_RANGE, SPEED_RANGE } from '../../domain/limits';
import { getOneShotDurationSec, hasRunTime, isOneShotPattern } from '../../domain/patterns/pattern';
import { formatPercent } from '../../domain/text';
import { SPACING } from '../../theme/tokens';
import { SliderField } from '../controls/SliderField';
import { ColourEditor } from './ColourEditor';

/** The slider position, one past the longest run time, at which breathing has no end. */
const ENDLESS_POSITION = RUN_TIME_SEC_RANGE.max + 1;

interface LightControlsProps {
  light: Light;
  /** `change` has one key: that of the control that moved. */
  onChange: (change: Overrides) => void;
}

export function LightControls({ light, onChange }: LightControlsProps) {
  const { pattern } = light;
  const formatSpeed = (speed: number) =>
    isOneShotPattern(pattern) ? `${speed} · lasts ${getOneShotDurationSec(speed)} s` : `${speed}`;

  return (
    <View style={styles.controls}>
      <ColourEditor colours={light.colours} onChange={(colours) => onChange({ colours })} />
      <View>
        <SliderField
          label="Brightness"
          value={light.brightness}
          range={BRIGHTNESS_RANGE}
          formatValue={formatPercent}
          onChange={(brightness) => onChange({ brightness })}
        />
        {pattern !== 'static' && (
          <SliderField
            label="Speed"
            value={light.speed}
            range={SPEED_RANGE}
            formatValue={formatSpeed}
            onChange={(speed) => onChange({ speed })}
          />
        )}
        {hasRunTime(pattern) && (
          <SliderField
            label="Run time"
            value={light.runTimeSec ?? ENDLESS_POSITION}
            range={
              pattern === 'breathe'
                ? { ...RUN_TIME_SEC_RANGE, max: ENDLESS_POSITION }
                : RUN_TIME_SEC_RANGE
            }
            formatValue={(value) => (value === ENDLESS_POSITION ? 'No end' : `${value} s`)}
            onChange={(value) =>
              onChange({ runTimeSec: value === ENDLESS_POSITION ? null : value })
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The last slider's touch target already has space below its track.
  controls: { gap: SPACING.medium, marginBottom: -SPACING.small },
});
