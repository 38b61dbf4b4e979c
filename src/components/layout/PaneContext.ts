import { createContext } from 'react';

export type Pane = 'full' | 'left' | 'right';

/** The part of the window that a screen or a sheet occupies. */
export const PaneContext = createContext<Pane>('full');
