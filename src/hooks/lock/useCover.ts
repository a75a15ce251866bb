import { createContext, use, type ReactElement } from 'react';

/** What a lock is showing in place of this part of the app, if anything. */
export const CoverContext = createContext<ReactElement | null>(null);

export const useCovered = (): boolean => use(CoverContext) !== null;
