import {createContext} from 'react';

/** A screen that is `justShown` may have come up under the second half of a double tap. */
export const ScreenPresence = createContext<'covered' | 'justShown' | 'shown'>('shown');
