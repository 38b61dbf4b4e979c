import { createContext, use } from 'react';
import { DARK_COLORS, type ThemeColors } from './tokens';

export const ThemeContext = createContext<ThemeColors>(DARK_COLORS);

export function useColors(): ThemeColors {
  return use(ThemeContext);
}
