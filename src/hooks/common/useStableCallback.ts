import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life, which calls the latest one given. */
export function useStableCallback<Args extends unknown[]>(callback: (...args: Args) => void) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
