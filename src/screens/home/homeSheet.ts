import { createContext, use } from 'react';

export type HomeSheet = { kind: 'detail'; itemId: string } | { kind: 'editFavorites' };

export const OpenHomeSheetContext = createContext<((sheet: HomeSheet) => void) | null>(null);

export function useOpenHomeSheet(): (sheet: HomeSheet) => void {
  const openSheet = use(OpenHomeSheetContext);
  if (!openSheet) throw new Error('useOpenHomeSheet was called outside OpenHomeSheetContext');
  return openSheet;
}
