import { useEffect, useRef } from 'react';
import type { Place } from '@/domain/records/collections';
import { householdSpace } from '@/domain/records/space';
import { placeKey } from '@/src/store/recordStore';
import { useCovered } from '../lock/useCover';
import { useRecordState } from '../records/useRecords';
import { useStanding } from '../session/useProfile';
import { useOwnSpace } from '../session/useSession';

/** False just after signing in, while what a link's entry is filed and split by is on its way. */
export function useLinkReady(): boolean {
  const { householdId } = useStanding();
  const needed: Place[] = [{ space: useOwnSpace(), collection: 'merchantRules' }];
  if (householdId) {
    const space = householdSpace(householdId);
    needed.push({ space, collection: 'categories' }, { space, collection: 'splitSetting' });
  }
  return useRecordState(
    ({ offline, coverage }) =>
      offline || needed.every((place) => coverage[placeKey(place)] === 'all'),
  );
}

/** Acts once in the life of a screen, as soon as it may, and never behind the lock. */
export function useOnceWhen(ready: boolean, act: () => Promise<void>) {
  const covered = useCovered();
  const acted = useRef(false);
  useEffect(() => {
    if (!ready || covered || acted.current) return;
    acted.current = true;
    // On a cold start the navigator mounts after its first screen, and takes no orders until then.
    void Promise.resolve().then(act);
  });
}
