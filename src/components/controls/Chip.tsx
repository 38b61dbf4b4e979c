import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { OUTLINE_WIDTH, RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  leading?: ReactNode;
  onPress: () => void;
}

export function Chip({ label, role, isSelected, leading, onPress }: ChipProps) {
  const colors = useColors();
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={layoutStyles.touchTarget}
    >
      <View style={[layoutStyles.row, styles.chip, fill]}>
        {leading}
        <AppText variant="label" color={isSelected ? 'onFill' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    gap: 6,
    minHeight: 36,
    marginVertical: SPACING.tiny,
    paddingHorizontal: SPACING.medium,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.pill,
  },
});
