import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../../theme/ThemeContext';
import { OUTLINE_WIDTH, RADII, SPACING } from '../../theme/tokens';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The outlined section that every screen is made of. */
export function Card({ style, children }: CardProps) {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.outline }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.medium,
    padding: SPACING.medium,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.card,
  },
});
