import { randomUUID } from 'node:crypto';
import type { Happening } from '@/domain/activity/event';
import { seatOf, type Household } from '@/domain/household/household';
import { householdSpace } from '@/domain/records/space';
import { dayAt } from '@/domain/values/day';
import { records, type Writes } from '../platform/records';

/** Who did something, and when. */
export interface Deed {
  userId: string;
  now: number;
}

/** Adds to a household's activity log. It only writes, so it can follow any of a caller's reads. */
export const logEvent = (
  writes: Writes,
  household: Household,
  { userId, now }: Deed,
  what: Happening,
  id: string = randomUUID(),
) =>
  records(householdSpace(household.id), 'activity').create(
    writes,
    id,
    { actor: seatOf(household, userId), date: dayAt(now, household.timeZone), what },
    { ownerId: household.id, now },
  );
