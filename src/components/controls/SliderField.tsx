import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IntegerRange } from '../../domain/limits';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../text/AppText';

interface SliderFieldProps {
  label: string;
  value: number;
  range: IntegerRange;
  formatValue?: (value: number) => string;
  disabled?: boolean;
  /** Called for every step of a drag. */
  onChange: (value: number) => void;
}

/** Follows the finger during a drag, and shows `value` again on release. */
export function SliderField({
  label,
  value,
  range,
  formatValue = String,
  disabled,
  onChange,
}: SliderFieldProps) {
  const colors = useColors();
  const [dragValue, setDragValue] = useState<number | null>(null);
  const shownValue = dragValue ?? value;

  function handleValueChange(nextValue: number) {
    const roundedValue = Math.round(nextValue);
    setDragValue((current) => (current === null ? null : roundedValue));
    if (roundedValue !== shownValue) onChange(roundedValue);
  }

  return (
    <View>
      <View aria-hidden style={layoutStyles.row}>
        <AppText variant="label" style={layoutStyles.fill}>
          {label}
        </AppText>
        <AppText variant="label" color={disabled ? 'secondaryText' : 'accentText'}>
          {formatValue(shownValue)}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: formatValue(shownValue) }}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={shownValue}
        aria-disabled={disabled}
        value={shownValue}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        tapToSeek
        disabled={disabled}
        thumbSize={24}
        thumbTintColor={disabled ? colors.secondaryText : colors.sliderThumb}
        minimumTrackTintColor={disabled ? colors.secondaryText : colors.ring}
        maximumTrackTintColor={colors.sliderTrack}
        onSlidingStart={() => setDragValue(value)}
        onValueChange={handleValueChange}
        onSlidingComplete={() => setDragValue(null)}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
