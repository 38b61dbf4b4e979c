import { createContext } from 'react';

/** What the header's back button does. Null on a screen that has none. */
export const BackContext = createContext<(() => void) | null>(null);
