import { z } from 'zod';
import { THRESHOLDS } from '../budgets/thresholds';
import { currencySchema } from '../values/currency';
import { daySchema } from '../values/day';
import { idSchema } from '../values/text';

/** A limit reached a threshold. It holds figures and no words, so the app can mask the amounts. */
export const noticeSchema = z.strictObject({
  ledgerId: idSchema,
  /** Null for the ledger's monthly total. */
  categoryId: idSchema.nullable(),
  range: z.strictObject({ first: daySchema, last: daySchema }),
  threshold: z.literal(THRESHOLDS),
  spent: z.int(),
  limit: z.int(),
  currency: currencySchema,
});
export type NoticeFields = z.infer<typeof noticeSchema>;

type Subject = Pick<NoticeFields, 'ledgerId' | 'categoryId' | 'range'>;

/** Names one limit in one budget month. */
export const subjectOf = ({ ledgerId, categoryId, range }: Subject): string =>
  `${categoryId ?? ledgerId}_${range.first}`;

export const noticeIdOf = (subject: Subject, threshold: number): string =>
  `${subjectOf(subject)}_${threshold}`;
