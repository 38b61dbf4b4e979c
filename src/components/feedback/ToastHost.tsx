import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { Notice } from '../../domain/notice';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { OUTLINE_WIDTH, RADII, SPACING } from '../../theme/tokens';
import { LinkButton } from '../controls/LinkButton';
import { useKeyboardHeight } from '../keyboard/useKeyboardHeight';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { TONES } from './tones';

/** Keeps a toast above a pinned footer and above Home's floating controls. */
const FOOTER_CLEARANCE = 104;

function NoticeToast({ notice, onHide }: { notice: Notice; onHide: () => void }) {
  const colors = useColors();
  const { kind, message, action } = notice;
  const { icon, color } = TONES[kind];
  return (
    <View
      style={[
        layoutStyles.row,
        styles.toast,
        !action && styles.passive,
        { backgroundColor: colors.card, borderColor: colors[color] },
      ]}
    >
      <Icon name={icon} color={color} />
      <AppText role="alert" variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <LinkButton
          label={action.label}
          onPress={() => {
            onHide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  success: () => null,
  notice: ({ props, isVisible, hide }: ToastConfigParams<Notice>) =>
    isVisible ? <NoticeToast notice={props} onHide={hide} /> : null,
};

/** Rendered last in the app, so that toasts are above every sheet. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardHeight();
  return (
    <View testID="toasts" style={[styles.host, { bottom: keyboardHeight }]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottom + FOOTER_CLEARANCE}
        avoidKeyboard={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
  toast: {
    maxWidth: 420,
    flexShrink: 1,
    marginHorizontal: SPACING.large,
    paddingHorizontal: SPACING.medium,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.35)',
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.medium },
});
