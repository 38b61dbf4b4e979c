import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useColors } from '../../theme/ThemeContext';
import { OUTLINE_WIDTH, SPACING } from '../../theme/tokens';
import { useKeyboardHeight } from '../keyboard/useKeyboardHeight';

/** The height of a header, a field and a footer. A phone in landscape has less above its keyboard. */
const MIN_HEIGHT_ABOVE_KEYBOARD = 280;

interface FooterProps {
  bottomInset?: number;
  children: ReactNode;
}

/** Holds the pinned buttons of a screen or a sheet. */
export function Footer({ bottomInset = 0, children }: FooterProps) {
  const colors = useColors();
  const keyboardHeight = useKeyboardHeight();
  const isKeyboardOpen = keyboardHeight > 0;
  const visibleHeight = useWindowDimensions().height - keyboardHeight;
  if (isKeyboardOpen && visibleHeight < MIN_HEIGHT_ABOVE_KEYBOARD) return null;

  const paddingBottom = SPACING.medium + (isKeyboardOpen ? 0 : bottomInset);
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom, backgroundColor: colors.card, borderColor: colors.outline },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.small,
    paddingTop: SPACING.medium,
    paddingHorizontal: SPACING.screen,
    borderTopWidth: OUTLINE_WIDTH,
  },
});
