import { createContext, useMemo } from 'react';
import type { RecordStore } from '@/src/store/recordStore';
import { useSync } from '../session/useSession';

export interface Tab {
  isChosen(): boolean;
  onChosen(listener: () => void): () => void;
}

export const TabStoreContext = createContext<RecordStore | null>(null);

/** The store as one tab hears it: behind another tab it is not drawn again until it is chosen. */
export function useTabStore(tab: Tab): RecordStore {
  const { store } = useSync();
  return useMemo(
    () => ({
      ...store,
      subscribe(listener) {
        const notify = () => tab.isChosen() && listener(store.getState(), store.getState());
        const stops = [store.subscribe(notify), tab.onChosen(notify)];
        return () => stops.forEach((stop) => stop());
      },
    }),
    [store, tab],
  );
}
