import { createContext } from 'react';

/** False inside a screen or a sheet that another screen or sheet covers. Animations stop there. */
export const VisibilityContext = createContext(true);
