import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/ThemeContext';
import { SPACING, type ColorToken } from '../../theme/tokens';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  color?: ColorToken;
  fill?: ColorToken;
}

export function Badge({ label, color = 'warningText', fill = 'controlFill' }: BadgeProps) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, borderRadius: 6, paddingHorizontal: SPACING.small, paddingVertical: 2 },
});
