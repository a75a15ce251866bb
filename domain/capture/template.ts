import type { z } from 'zod';
import { splitFits } from '../household/split';
import { entryFieldsSchema } from '../ledger/entry';
import type { Prefill } from '../ledger/entryDraft';
import type { Stored } from '../records/envelope';
import { positiveAmountSchema } from '../values/money';
import { nameSchema } from '../values/text';
import { optionalAmountField, toTypedAmount, type DecimalMark } from '../values/typedAmount';

/** With no `split`, a shared template takes the household's on the day that it is used. */
export const templateSchema = entryFieldsSchema
  .pick({
    ledgerId: true,
    kind: true,
    currency: true,
    categoryId: true,
    payee: true,
    paidBy: true,
    split: true,
  })
  .extend({ label: nameSchema, amount: positiveAmountSchema.nullable() });
export type TemplateFields = z.infer<typeof templateSchema>;
export type Template = Stored<TemplateFields>;

export const templateFormSchema = (currency: string, mark: DecimalMark) =>
  templateSchema
    .extend({
      amount: optionalAmountField(currency, mark).refine((size) => size !== 0, 'amountMissing'),
    })
    .refine(({ split, amount }) => !split || amount === null || splitFits(split, amount), {
      path: ['split'],
      error: 'shareTooLarge',
    });

export function prefillOfTemplate(template: TemplateFields): Prefill {
  const { kind, amount, currency, categoryId, payee, paidBy, split } = template;
  return {
    kind,
    currency,
    categoryId,
    payee: payee || template.label,
    ...(amount !== null && { amount: toTypedAmount(amount, currency) }),
    ...(paidBy && { paidBy }),
    ...(split && { split }),
  };
}
