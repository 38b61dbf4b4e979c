import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Notifier } from '../ports/notifier';

const SUCCESS_VISIBILITY_MS = 2_500;
const DEFAULT_VISIBILITY_MS = 6_000;

export const toastNotifier: Notifier = {
  showNotice(notice) {
    const visibilityTime =
      notice.kind === 'success' ? SUCCESS_VISIBILITY_MS : DEFAULT_VISIBILITY_MS;
    Toast.show({ type: 'notice', props: notice, visibilityTime });
    AccessibilityInfo.announceForAccessibility(notice.message);
  },
};
