import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { BLACK } from '../../domain/effects/colour';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

interface GradientProps {
  colours: readonly string[];
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The diagonal gradient of an effect. A single colour runs into a darker shade of itself. */
export function Gradient({ colours, style, children }: GradientProps) {
  const firstColour = colours[0] ?? BLACK;
  const secondColour = colours[1] ?? colord(firstColour).darken(0.18).toHex();
  return (
    <LinearGradient
      colors={[firstColour, secondColour, ...colours.slice(2)]}
      start={START}
      end={END}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
