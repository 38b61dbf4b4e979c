import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { ConnectionPill } from './ConnectionPill';
import { MenuButton } from './MenuButton';

interface FloatingControlsProps {
  onOpenMenu: () => void;
  /** Lets the content scroll clear of the controls, which grow with the text size. */
  onHeightChange: (height: number) => void;
}

export function FloatingControls({ onOpenMenu, onHeightChange }: FloatingControlsProps) {
  const { background } = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.medium;
  return (
    <LinearGradient
      colors={[colord(background).alpha(0).toRgbString(), background]}
      locations={[0, 0.3]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.controls, { paddingBottom }]}
    >
      <ConnectionPill />
      <MenuButton isOpen={false} onPress={onOpenMenu} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.medium,
    paddingTop: SPACING.screen,
    paddingHorizontal: SPACING.screen,
  },
});
