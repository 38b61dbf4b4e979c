import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../../components/controls/Touchable';
import { useBackHandler } from '../../components/layout/useBackHandler';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { MENU_COLORS, OUTLINE_WIDTH, RADII, SPACING } from '../../theme/tokens';
import { MenuButton } from './MenuButton';
import { useOpenScreen } from './useOpenScreen';

const ENTRIES = [
  { name: 'Library', icon: 'color-palette', color: MENU_COLORS.library },
  { name: 'Creator', icon: 'layers', color: MENU_COLORS.creator },
  { name: 'Device', icon: 'bluetooth', color: MENU_COLORS.device },
  { name: 'Settings', icon: 'settings', color: MENU_COLORS.settings },
  { name: 'Help', icon: 'help', color: MENU_COLORS.help },
] as const;

export function HomeMenu({ onClose }: { onClose: () => void }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const openScreen = useOpenScreen();
  useBackHandler(true, onClose);

  const overlayStyle = {
    backgroundColor: colors.backdrop,
    paddingTop: insets.top,
    paddingRight: insets.right + SPACING.screen,
    paddingBottom: insets.bottom + SPACING.medium,
  };
  return (
    <Animated.View entering={FadeIn.duration(120)} style={[styles.overlay, overlayStyle]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <ScrollView
        role="menu"
        aria-label="Screens"
        alwaysBounceVertical={false}
        style={styles.menu}
        contentContainerStyle={styles.entries}
      >
        {ENTRIES.map(({ name, icon, color }) => (
          <Touchable
            key={name}
            role="menuitem"
            aria-label={name}
            onPress={() => {
              onClose();
              openScreen(name);
            }}
            style={[styles.entry, { backgroundColor: colors.card, borderColor: colors.outline }]}
          >
            <AppText variant="button">{name}</AppText>
            <View style={[layoutStyles.touchTarget, styles.icon, { backgroundColor: color }]}>
              <Icon name={icon} size={22} color="onFill" />
            </View>
          </Touchable>
        ))}
      </ScrollView>
      <MenuButton isOpen onPress={onClose} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.small,
  },
  menu: { flexGrow: 0 },
  entries: { gap: SPACING.small },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.large,
    padding: SPACING.tiny,
    paddingLeft: 20,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.pill,
  },
  icon: { borderRadius: RADII.pill },
});
