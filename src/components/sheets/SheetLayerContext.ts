import { createContext } from 'react';

/** The order in which the layout draws sheets, whatever order they opened in. */
export const SHEET_LAYERS = { screen: 0, home: 1, connection: 2 };

export const SheetLayerContext = createContext(SHEET_LAYERS.screen);
