import { z } from 'zod';
import { splitFits } from '../household/split';
import { entryFieldsSchema, MAX_PAYEE_LENGTH } from '../ledger/entry';
import type { Stored } from '../records/envelope';
import { convertedSchema } from '../values/conversion';
import { requiredText } from '../values/text';
import { scheduleSchema } from './schedule';

export const RULE_KINDS = ['expense', 'income'] as const;

/** What every entry of a rule says, apart from its money and its date. */
export const ruleTermsSchema = entryFieldsSchema
  .pick({ ledgerId: true, categoryId: true, paidBy: true, split: true })
  .extend({ kind: z.enum(RULE_KINDS), payee: requiredText(MAX_PAYEE_LENGTH) });

/** Its conversion is the one of the day it was saved. Each occurrence gets that of its own day. */
export const ruleSchema = convertedSchema
  .extend({ ...ruleTermsSchema.shape, ...scheduleSchema.shape })
  .refine(({ kind, amount }) => (kind === 'expense' ? amount < 0 : amount > 0), {
    path: ['amount'],
    error: 'amountMissing',
  })
  .refine(({ split, amount }) => !split || splitFits(split, amount), {
    path: ['split'],
    error: 'shareTooLarge',
  });

export type RuleFields = z.infer<typeof ruleSchema>;
export type Rule = Stored<RuleFields>;
