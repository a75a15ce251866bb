import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStableCallback } from './useStableCallback';

export function useOnForeground(onForeground: () => void) {
  const notify = useStableCallback(onForeground);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') notify();
    });
    return () => subscription.remove();
  }, [notify]);
}
