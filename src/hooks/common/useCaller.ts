import { useCallback } from 'react';
import { Refusal } from '@/domain/server/refusal';
import type { Caller } from '@/src/api/calls';
import { useRuntime } from '../session/runtime';

/** Calls a server function. With no network it refuses at once. */
export function useCaller(): Caller {
  const { backend, session } = useRuntime();
  return useCallback<Caller>(
    async (call, input) => {
      if (!session.store.getState().connected) throw new Refusal('offline');
      return backend.call(call, input);
    },
    [backend, session],
  );
}
