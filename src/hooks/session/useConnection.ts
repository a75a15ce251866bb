import { useEffect } from 'react';
import { useOnForeground } from '../common/useOnForeground';
import { useSession, useSync } from './useSession';

/** Connects once the first screen is drawn, and again whenever the network may have returned. */
export function useConnection() {
  const sync = useSync();
  const { connected } = useSession();

  useEffect(() => {
    const timer = setTimeout(() => void sync.setConnected(connected));
    return () => clearTimeout(timer);
  }, [sync, connected]);

  useOnForeground(() => {
    if (sync.store.getState().offline) void sync.setConnected(connected);
  });
}
