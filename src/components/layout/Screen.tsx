import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { useScrollToFocusedField } from '../keyboard/useScrollToFocusedField';
import { useIsCoveredBySheet } from '../sheets/SheetStack';
import { Coverable } from './Coverable';
import { Footer } from './Footer';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  /** Without a title there is no header. */
  title?: string;
  headerActions?: ReactNode;
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a list. It then owns its margins. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

/** Keeps a screen inside the safe areas and above the keyboard. Render its sheets after it. */
export function Screen({ title, headerActions, footer, hasOwnScroll, children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scrollRef = useScrollToFocusedField();
  const isCovered = useIsCoveredBySheet();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const paddingBottom = SPACING.screen + (footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layoutStyles.fill, { backgroundColor: colors.background }]}
    >
      <Coverable isCovered={isCovered} style={[layoutStyles.fill, safeArea]}>
        {title !== undefined && <ScreenHeader title={title} actions={headerActions} />}
        {hasOwnScroll ? (
          children
        ) : (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <Footer bottomInset={insets.bottom}>{footer}</Footer> : null}
      </Coverable>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.medium,
    paddingTop: SPACING.tiny,
    paddingHorizontal: SPACING.screen,
  },
});
