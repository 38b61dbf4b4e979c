import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { OPACITY } from '../../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Looks disabled but stays pressable, so that a press can explain why. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: a button by default, which dims while it is pressed. */
export function Touchable({ isDimmed, style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        (isDimmed || props.disabled) && { opacity: OPACITY.disabled },
        pressed && { opacity: OPACITY.pressed },
      ]}
      {...props}
    />
  );
}
