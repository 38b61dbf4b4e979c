import { useColorScheme } from 'react-native';
import { useStoreSelector } from './useStoreValue';

export function useIsDarkTheme(): boolean {
  const systemTheme = useColorScheme();
  const theme = useStoreSelector('settings', (settings) => settings.theme);
  return (theme === 'system' ? systemTheme : theme) === 'dark';
}
