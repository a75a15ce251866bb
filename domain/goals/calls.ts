import { z } from 'zod';
import { defineCall, nothing } from '../server/call';
import { idSchema } from '../values/text';
import { goalDetailsSchema } from './goal';

export type GoalRefusal = 'notYourGoal';

/** `householdId` is null for a personal goal. */
const address = z.object({ householdId: idSchema.nullable(), goalId: idSchema });

/** Everything that changes how many goals a person has active. */
export const manageGoalCall = defineCall(
  'manageGoal',
  z.discriminatedUnion('action', [
    address.extend({ action: z.literal('create'), details: goalDetailsSchema }),
    address.extend({ action: z.enum(['finish', 'reopen', 'delete']) }),
  ]),
  nothing,
);
