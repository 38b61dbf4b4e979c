import type { Notice } from '../../domain/notice';
import type { ColorToken } from '../../theme/tokens';
import type { IconName } from '../text/Icon';

export type Tone = Notice['kind'];

/** Each tone has an icon, so that colour never carries the meaning alone. */
export const TONES: Record<Tone, { icon: IconName; color: ColorToken }> = {
  success: { icon: 'checkmark-circle', color: 'successText' },
  info: { icon: 'information-circle', color: 'accentText' },
  warning: { icon: 'warning', color: 'warningText' },
  error: { icon: 'alert-circle', color: 'dangerText' },
};
