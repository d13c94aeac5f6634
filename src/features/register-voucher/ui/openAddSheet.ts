import {createContext, use} from 'react';

export const OpenAddSheetContext = createContext(() => {});

/** Opens the Add sheet over whichever tab is showing. */
export const useOpenAddSheet = () => use(OpenAddSheetContext);
