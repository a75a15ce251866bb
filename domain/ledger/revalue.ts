import type { Converter } from '../fx/rates';
import type { Edit } from '../records/edit';
import { Refusal } from '../server/refusal';
import type { Converted } from '../values/conversion';
import { dayAt, type Day } from '../values/day';

const isConverted = (fields: object): fields is Converted => 'amountHome' in fields;

/** The ledger in whose currency a change holds a sum, if it holds one. */
export const ledgerValuing = ({ fields }: { fields: object | null }): string | undefined =>
  fields && 'ledgerId' in fields && (isConverted(fields) || 'limit' in fields)
    ? String(fields.ledgerId)
    : undefined;

/** It names the ledger's currency as its own, so the rules refuse it when that has changed. */
export const isUnconverted = ({ fields }: Edit): boolean =>
  isConverted(fields) && fields.rateSource === 'same';

export const rateDayOf = ({ fields, editedAt }: Edit): Day =>
  'date' in fields ? String(fields.date) : dayAt(editedAt);

/** An edit in its ledger's new currency. A budget is dropped, as the stored ones were. */
export function revalued(edit: Edit, ledgerCurrency: string, convert: Converter): Edit | null {
  const { fields } = edit;
  if (!isConverted(fields)) return null;
  const money = convert(fields.amount, fields.currency, ledgerCurrency, rateDayOf(edit));
  if (!money) throw new Refusal('invalid');
  // A version names one content, and screens go on showing a version that they already have.
  return { ...edit, id: `${edit.id}_${ledgerCurrency}`, fields: { ...fields, ...money } };
}
