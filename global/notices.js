import { createContext, use } from 'react';

export const NoticeContext = createContext(null);

/** `notify(text)` shows a short message at the foot of the screen. */
export const useNotify = () => use(NoticeContext);
