import { useEffect, useRef } from 'react';
import { streakJoined, streakOn, streakSchema } from '@/domain/account/streak';
import { ONLY, versionOf } from '@/domain/records/envelope';
import { adjusting } from '@/src/sync/changes';
import { useToday } from '../common/useToday';
import { useLocalValue } from '../records/useLocalValue';
import { useRecord } from '../records/useRecords';
import { useOwnSpace, useSync } from '../session/useSession';

/** The streak as this device last counted it, perhaps without another device's days. */
export const OWN_STREAK = 'streak';
const ownStreakSchema = streakSchema.nullable().catch(null);

/** Today's streak. When another device's count arrives, it adds the days logged on this one. */
export function useStreak(): number {
  const [sync, space, today] = [useSync(), useOwnSpace(), useToday()];
  const stored = useRecord(space, 'streak', ONLY);
  const [own] = useLocalValue(OWN_STREAK, ownStreakSchema);
  // A refused change brings the same version back, and must not be made for ever.
  const tried = useRef<string | null>(null);

  useEffect(() => {
    const joined = stored && own && streakOn(own, today) > 0 && streakJoined(stored, own);
    if (!joined || tried.current === versionOf(stored)) return;
    tried.current = versionOf(stored);
    void Promise.allSettled([sync.commit(adjusting(space, 'streak', ONLY, joined))]);
  }, [sync, space, stored, own, today]);

  return streakOn(stored, today);
}
