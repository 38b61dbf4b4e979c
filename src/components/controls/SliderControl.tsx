import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { IntegerRange } from '../../domain/limits';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Adjustable } from './Adjustable';

export interface SliderProps {
  label: string;
  value: number;
  range: IntegerRange;
  formatValue: (value: number) => string;
  disabled?: boolean;
  /** Called for every step of a drag. */
  onChange: (value: number) => void;
}

interface SliderControlProps extends SliderProps {
  thumbColor: string;
  fillColor: string;
  trackColor: string;
}

/** Follows the finger during a drag, and shows `value` again on release. */
export function SliderControl({
  label,
  value,
  range,
  formatValue,
  disabled,
  onChange,
  ...tints
}: SliderControlProps) {
  // The native slider ignores a new `value` during a drag, so a revert has to wait for the release.
  const [dragValue, setDragValue] = useState<number | null>(null);
  const shownValue = dragValue ?? value;

  function handleValueChange(nextValue: number) {
    const roundedValue = Math.round(nextValue);
    setDragValue((current) => (current === null ? null : roundedValue));
    if (roundedValue !== shownValue) onChange(roundedValue);
  }

  return (
    // On iOS, the library's accessibility props reach only a wrapper of the native slider.
    <Adjustable
      label={label}
      value={shownValue}
      valueText={formatValue(shownValue)}
      range={range}
      disabled={disabled}
      onChange={onChange}
    >
      <Slider
        testID="slider"
        value={shownValue}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        tapToSeek
        disabled={disabled}
        thumbSize={24}
        thumbTintColor={tints.thumbColor}
        minimumTrackTintColor={tints.fillColor}
        maximumTrackTintColor={tints.trackColor}
        onSlidingStart={() => setDragValue(value)}
        onValueChange={handleValueChange}
        onSlidingComplete={() => setDragValue(null)}
        style={styles.slider}
      />
    </Adjustable>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
