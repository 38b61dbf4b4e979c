import { Appearance } from 'react-native';
import type { Settings } from '../domain/settings';

/** Makes what the system draws, such as the keyboard and the share sheet, follow `theme`. */
export function setNativeTheme({ theme }: Settings): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
