import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/** Whether a passcode prompt hides this part of the app. */
export const useIsCovered = () => use(CoveredContext);
