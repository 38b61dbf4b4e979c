import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getGradientColours } from '../../domain/effects/gradient';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

interface GradientProps {
  colours: readonly string[];
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The diagonal gradient of an effect. */
export function Gradient({ colours, style, children }: GradientProps) {
  return (
    <LinearGradient colors={getGradientColours(colours)} start={START} end={END} style={style}>
      {children}
    </LinearGradient>
  );
}
