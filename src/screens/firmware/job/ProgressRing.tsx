import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing, useDerivedValue, withTiming } from 'react-native-reanimated';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useColors } from '../../../theme/ThemeContext';

const BASE_DIAMETER = 152;
/** The inner width of a card on a 320 pt screen. */
const MAX_DIAMETER = 260;
const STROKE_WIDTH = 10;

interface ProgressRingProps {
  /** Null draws a full ring, and reports no numeric value. */
  percent: number | null;
  label: string;
  valueText: string;
  children: ReactNode;
}

/** Runs clockwise from the top. A Skia circle would start at its right edge. */
function createRingPath(diameter: number): string {
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const arc = `A ${radius} ${radius} 0 0 1 ${center}`;
  return `M ${center} ${center - radius} ${arc} ${center + radius} ${arc} ${center - radius}`;
}

export function ProgressRing({ percent, label, valueText, children }: ProgressRingProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const diameter = Math.min(BASE_DIAMETER * Math.max(1, fontScale), MAX_DIAMETER);
  const size = { width: diameter, height: diameter };
  const path = createRingPath(diameter);
  const end = useDerivedValue(() =>
    withTiming((percent ?? 100) / 100, { duration: 150, easing: Easing.linear }),
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? undefined}
      aria-valuetext={valueText}
      style={[layoutStyles.center, size, styles.ring]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Canvas style={size}>
          <Path path={path} style="stroke" strokeWidth={STROKE_WIDTH} color={colors.divider} />
          <Path
            path={path}
            end={end}
            style="stroke"
            strokeWidth={STROKE_WIDTH}
            strokeCap="round"
            color={colors.ring}
          />
        </Canvas>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2 * STROKE_WIDTH },
});
