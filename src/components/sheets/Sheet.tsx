import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { OUTLINE_WIDTH, RADII, SPACING } from '../../theme/tokens';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { useKeyboardEvent } from '../keyboard/useKeyboardEvent';
import { useScrollToFocusedField } from '../keyboard/useScrollToFocusedField';
import { Coverable } from '../layout/Coverable';
import { Footer } from '../layout/Footer';
import { useBackHandler } from '../layout/useBackHandler';
import { VisibilityContext } from '../layout/VisibilityContext';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useIsCoveredBySheet, useSheetRegistration } from './SheetStack';

/** The header's Close button already gives screen readers and keyboards the backdrop's action. */
const BACKDROP_PROPS = { 'aria-hidden': true, tabIndex: -1 } as const;

interface SheetProps extends SheetHeaderProps {
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a `SheetList`. It then owns its margins. */
  hasOwnScroll?: boolean;
  isSwipeEnabled?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It fills its parent, so render it as a later
 * sibling of the `Screen` or `Sheet` that it covers, never inside one.
 */
export function Sheet({
  footer,
  hasOwnScroll,
  isSwipeEnabled = true,
  onClose,
  children,
  ...header
}: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<ActionSheetRef>(null);
  const scrollRef = useScrollToFocusedField();
  // The library's swipe gesture keeps the `onClose` of its first render.
  const onCloseRef = useRef(onClose);
  const isCovered = useIsCoveredBySheet(useSheetRegistration());
  const isScreenVisible = use(VisibilityContext);
  const [repositionCount, setRepositionCount] = useState(0);
  const repositionSheet = () => setRepositionCount((count) => count + 1);
  const slideOut = () => sheetRef.current?.hide();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.show();
  }, []);
  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);
  useKeyboardEvent('keyboardDidShow', repositionSheet);
  useBackHandler(isScreenVisible && !isCovered, slideOut);
  useAnnouncement(header.title);

  const containerStyle = {
    ...styles.container,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  // The library positions the sheet only when the sheet's own size changes. Changing it by a
  // point makes the sheet follow a fold, and a keyboard that changes its height.
  const paddingTop = repositionCount % 2;

  return (
    <Coverable isCovered={isCovered} style={styles.overlay}>
      <View
        // A flattened view would not receive VoiceOver's escape gesture.
        collapsable={false}
        onAccessibilityEscape={slideOut}
        onLayout={repositionSheet}
        style={layoutStyles.fill}
      >
        <SafeAreaInsetsContext value={{ ...insets, top: insets.top + SPACING.medium }}>
          <ActionSheet
            ref={sheetRef}
            // A modal would cover both panes and the toasts.
            isModal={false}
            closeOnPressBack={false}
            gestureEnabled={isSwipeEnabled}
            headerAlwaysVisible
            defaultOverlayOpacity={1}
            overlayColor={colors.backdrop}
            backdropProps={BACKDROP_PROPS}
            disableElevation
            containerStyle={containerStyle}
            indicatorStyle={{
              ...styles.handle,
              backgroundColor: isSwipeEnabled ? colors.sliderTrack : colors.card,
            }}
            onClose={() => onCloseRef.current()}
          >
            <View
              role="dialog"
              aria-label={header.title}
              style={[layoutStyles.shrink, { paddingTop }]}
            >
              <SheetHeader {...header} onClose={slideOut} />
              {hasOwnScroll ? (
                children
              ) : (
                <ScrollView
                  ref={scrollRef}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              )}
              {footer ? <Footer>{footer}</Footer> : null}
            </View>
          </ActionSheet>
        </SafeAreaInsetsContext>
      </View>
    </Coverable>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  container: {
    maxWidth: 600,
    paddingTop: SPACING.tiny,
    borderWidth: OUTLINE_WIDTH,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: { width: 36, height: 4 },
  content: { gap: SPACING.medium, padding: SPACING.screen, paddingTop: SPACING.small },
});
