import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';

interface ColourDotProps {
  colour: string;
  label: string;
  size: number;
  isSelected: boolean;
  onPress: () => void;
}

export function ColourDot({ colour, label, size, isSelected, onPress }: ColourDotProps) {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={layoutStyles.touchTarget}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.ring : 'transparent' }]}>
        <View style={[styles.dot, { width: size, height: size, backgroundColor: colour }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 3, borderRadius: RADII.pill },
  // The border keeps white visible on a light card, and black on a dark one.
  dot: { borderRadius: RADII.pill, borderWidth: 1, borderColor: 'rgba(128, 128, 128, 0.4)' },
});
