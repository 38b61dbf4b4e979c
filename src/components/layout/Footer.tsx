import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/ThemeContext';
import { OUTLINE_WIDTH, SPACING } from '../../theme/tokens';

interface FooterProps {
  bottomInset?: number;
  children: ReactNode;
}

/** Holds the pinned buttons of a screen or a sheet. */
export function Footer({ bottomInset = 0, children }: FooterProps) {
  const colors = useColors();
  const paddingBottom = SPACING.medium + bottomInset;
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
