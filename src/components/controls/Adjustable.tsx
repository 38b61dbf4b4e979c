import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent, type StyleProp, type ViewStyle } from 'react-native';
import { clampToRange, type IntegerRange } from '../../domain/limits';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const MAX_STEP_COUNT = 20;

interface AdjustableProps {
  label: string;
  value: number;
  valueText: string;
  range: IntegerRange;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onChange: (value: number) => void;
  children: ReactNode;
}

/** Presents its content to screen readers as one slider, which a swipe up or down steps. */
export function Adjustable(props: AdjustableProps) {
  const { value, range, disabled } = props;

  function stepValue({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const step = Math.ceil((range.max - range.min) / MAX_STEP_COUNT);
    const nextValue = clampToRange(value + (actionName === 'increment' ? step : -step), range);
    if (!disabled && nextValue !== value) props.onChange(nextValue);
  }

  return (
    <View
      accessible
      // React Native gives role="slider" no trait on iOS.
      accessibilityRole="adjustable"
      aria-label={props.label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      aria-valuetext={props.valueText}
      aria-disabled={disabled}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={stepValue}
      style={props.style}
    >
      <View aria-hidden>{props.children}</View>
    </View>
  );
}
