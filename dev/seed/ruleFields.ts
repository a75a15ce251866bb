import { ruleSchema, type RuleFields } from '@/domain/recurring/rule';
import { dayOfMonth, type Day } from '@/domain/values/day';
import { entryFields, type EntrySketch } from './entryFields';
import type { SeededLedger } from './people';

export type RuleSketch = EntrySketch & Partial<RuleFields> & { nextDate: Day };

/** By default a monthly expense called Rent, on the day of the month of its next date. */
export const ruleFields = (author: { id: string }, ledger: SeededLedger, sketch: RuleSketch) =>
  ruleSchema.strip().parse({
    interval: 'monthly',
    anchorDay: dayOfMonth(sketch.nextDate),
    endDate: null,
    active: true,
    ...entryFields(author, ledger, { payee: 'Rent', ...sketch }),
  });
