import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { upsertRecord } from '../../domain/lists';
import { PaneContext, type Pane } from '../layout/PaneContext';
import { VisibilityContext } from '../layout/VisibilityContext';
import { SheetLayerContext } from './SheetLayerContext';

interface OpenSheet {
  id: string;
  pane: Pane;
  layer: number;
}

function createSheetStack() {
  return createStore<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));
}

const SheetStackContext = createContext(createSheetStack());

/** Tracks the open sheets from bottom to top, so that each layer knows whether it is covered. */
export function SheetStack({ children }: { children: ReactNode }) {
  const [stack] = useState(createSheetStack);
  return <SheetStackContext value={stack}>{children}</SheetStackContext>;
}

function coversPane(sheet: OpenSheet, pane: Pane): boolean {
  return sheet.pane === pane || sheet.pane === 'full' || pane === 'full';
}

/** Whether a sheet covers the caller's pane. With `sheetId`, only those above that sheet count. */
export function useIsCoveredBySheet(sheetId?: string): boolean {
  const pane = use(PaneContext);
  return useStore(use(SheetStackContext), ({ sheets }) =>
    sheets
      .slice(sheets.findIndex(({ id }) => id === sheetId) + 1)
      .some((sheet) => coversPane(sheet, pane)),
  );
}

/** Keeps the calling sheet in the stack while its screen is visible, and returns its id. */
export function useSheetRegistration(): string {
  const id = useId();
  const stack = use(SheetStackContext);
  const pane = use(PaneContext);
  const layer = use(SheetLayerContext);
  const isScreenVisible = use(VisibilityContext);

  useEffect(() => {
    if (!isScreenVisible) return;
    return () =>
      stack.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
  }, [id, isScreenVisible, stack]);

  // A fold changes the pane, which must not change the sheet's position in the stack.
  useEffect(() => {
    if (!isScreenVisible) return;
    const sheets = upsertRecord(stack.getState().sheets, { id, pane, layer });
    stack.setState({ sheets: sheets.sort((first, second) => first.layer - second.layer) });
  }, [id, isScreenVisible, layer, pane, stack]);

  return id;
}

export function useHasOpenSheet(): boolean {
  return useStore(use(SheetStackContext), ({ sheets }) => sheets.length > 0);
}
