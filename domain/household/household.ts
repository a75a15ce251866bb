import { z } from 'zod';
import type { Stored } from '../records/envelope';
import { currencySchema } from '../values/currency';
import { dayAt, instantSchema, timeZoneSchema, type Day } from '../values/day';
import { idSchema } from '../values/text';
import { seatSchema, WHOLE_SHARE, type Seat } from './split';

/** A deleted account leaves its seat with no user and an empty name. */
const occupantSchema = z.strictObject({ userId: idSchema.nullable(), name: z.string() });

export const householdSchema = z.strictObject({
  /** Who may read it. Unlinking leaves both here. */
  memberIds: z.array(idSchema).max(2),
  seats: z.record(seatSchema, occupantSchema),
  currency: currencySchema,
  timeZone: timeZoneSchema,
  status: z.enum(['active', 'ended']),
  endedAt: instantSchema.nullable(),
  incomeConsent: z.record(seatSchema, z.boolean()),
  /** Seat A's share by income; null until both have given an income and agreed to its use. */
  incomeShareA: z.int().min(0).max(WHOLE_SHARE).nullable(),
  /** Raised when documents are removed for good, which tells every mirror to load afresh. */
  epoch: z.int().min(0),
});
export type Household = Stored<z.infer<typeof householdSchema>>;

export const seatOf = (household: Household, userId: string): Seat =>
  household.seats.a.userId === userId ? 'a' : 'b';

/** Today, or the day that the two unlinked. */
export const lastDayOf = ({ endedAt }: Household, today: Day): Day =>
  endedAt === null ? today : dayAt(endedAt);

/** The id of the one record that a seat may have about something: a reaction, a fix or a tick. */
export const seatRecordId = (subjectId: string, seat: Seat): string => `${subjectId}_${seat}`;
