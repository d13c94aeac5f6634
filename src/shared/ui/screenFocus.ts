import {createContext} from 'react';

/** False while another screen lies over this one. */
export const ScreenFocusContext = createContext(true);
