import { createContext } from 'react';

/** How far down the window the screens begin. Keyboard avoidance can't measure that by itself. */
export const TopOffset = createContext(0);
