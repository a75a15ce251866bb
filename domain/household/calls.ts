import { z } from 'zod';
import { envelopeSchema } from '../records/envelope';
import { defineCall, nothing } from '../server/call';
import { instantSchema, monthSchema } from '../values/day';
import { amountSchema } from '../values/money';
import { idSchema } from '../values/text';

export type HouseholdRefusal = 'householdEnded' | 'balanceChanged' | 'alreadySettled';

const MAX_MONTHS_SETTLED_AT_ONCE = 240;

const inHousehold = z.object({ householdId: idSchema });

/** Carries one queued edit of something that the partners hold jointly. */
export const editHouseholdCall = defineCall(
  'editHousehold',
  inHousehold.extend({
    id: idSchema,
    collection: z.enum(['categories', 'budgets', 'splitSetting']),
    recordId: idSchema,
    fields: z.looseObject({}),
    baseVersion: idSchema.nullable(),
    editedAt: instantSchema,
    yields: z.boolean(),
  }),
  envelopeSchema.extend({ id: idSchema, syncedAt: z.number() }).loose(),
);

/** What either partner decides alone: whether their income may be used, and whether to stay. */
export const changeMembershipCall = defineCall(
  'changeMembership',
  inHousehold.extend({ action: z.enum(['consent', 'withdraw', 'unlink']) }),
  nothing,
);

/** Names each month with the balance that the person saw. */
export const settleCall = defineCall(
  'settle',
  inHousehold.extend({
    balances: z
      .array(z.object({ month: monthSchema, owedToA: amountSchema }))
      .min(1)
      .max(MAX_MONTHS_SETTLED_AT_ONCE)
      .refine((balances) => new Set(balances.map(({ month }) => month)).size === balances.length),
  }),
  z.object({ settlementIds: z.array(idSchema) }),
);

export const undoSettlementCall = defineCall(
  'undoSettlement',
  inHousehold.extend({ settlementIds: z.array(idSchema).min(1).max(MAX_MONTHS_SETTLED_AT_ONCE) }),
  nothing,
);
