import type { z } from 'zod';
import { splitFits } from '../household/split';
import { amountField, type DecimalMark } from '../values/typedAmount';
import { ruleTermsSchema } from './rule';
import { isOver, scheduleSchema } from './schedule';

export const ruleFormSchema = (currency: string, mark: DecimalMark) =>
  ruleTermsSchema
    .extend({ ...scheduleSchema.omit({ active: true }).shape, amount: amountField(currency, mark) })
    .refine((schedule) => !isOver(schedule), { path: ['endDate'], error: 'endsTooSoon' })
    .refine(({ split, amount }) => !split || splitFits(split, amount), {
      path: ['split'],
      error: 'shareTooLarge',
    });

/** A rule as its form holds it, with the amount still as typed. */
export type RuleDraft = z.input<ReturnType<typeof ruleFormSchema>>;
