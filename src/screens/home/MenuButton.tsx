import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/text/Icon';
import { layoutStyles } from '../../theme/layoutStyles';
import { FIXED_COLORS, LIGHT_COLORS, OUTLINE_WIDTH, RADII } from '../../theme/tokens';

interface MenuButtonProps {
  isOpen: boolean;
  onPress: () => void;
}

export function MenuButton({ isOpen, onPress }: MenuButtonProps) {
  return (
    <Touchable
      aria-label={isOpen ? 'Close menu' : 'Menu'}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[layoutStyles.center, styles.button]}
    >
      <Icon name={isOpen ? 'close' : 'grid'} size={24} color="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 56,
    height: 56,
    borderRadius: RADII.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: LIGHT_COLORS.outline,
    backgroundColor: FIXED_COLORS.primary,
  },
});
