import { z } from 'zod';
import { defineCall } from '../server/call';
import { daySchema } from '../values/day';
import { idSchema } from '../values/text';

export const RULES_A_CALL = 50;

/**
 * Posts what is due by the server's clock for some rules: a household's or, with null, the caller's.
 * It gives each rule's revision, from which a phone can tell that its own copy is out of date.
 */
export const catchUpCall = defineCall(
  'catchUpRules',
  z.object({
    householdId: idSchema.nullable(),
    ruleIds: z.array(idSchema).min(1).max(RULES_A_CALL),
    /** For the caller's own rules, the day to go by instead. */
    through: daySchema.optional(),
  }),
  z.array(z.object({ id: idSchema, revision: z.int() })),
);
