import { useSyncExternalStore } from 'react';
import type { RecordOf } from '@/domain/records/collections';
import { userSpace } from '@/domain/records/space';
import { shardKey } from '@/src/store/recordStore';
import { useSession } from './useSession';

const watchNothing = () => () => undefined;

/** For what wraps the sign-in screens too, and so cannot use the hooks that need an account. */
export function useSessionRecord<Name extends 'profile' | 'standing'>(collection: Name) {
  const sync = useSession().signedIn?.sync;
  return useSyncExternalStore(
    sync?.store.subscribe ?? watchNothing,
    () =>
      sync?.store.getState().shards[shardKey({ space: userSpace(sync.userId), collection })]?.[0],
  ) as RecordOf<Name> | undefined;
}
