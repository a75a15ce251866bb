import { EQUAL_SPLIT } from '@/domain/household/split';
import { categoryIdOf } from '@/domain/ledger/category';
import { signedAmount, type EntryFields } from '@/domain/ledger/entry';
import { unconverted } from '@/domain/values/conversion';
import { dayAt } from '@/domain/values/day';
import { fromDecimal } from '@/domain/values/money';
import type { SeededLedger } from './people';

/** `cost` is an unsigned decimal in the ledger's currency, and `category` a key such as `dining`. */
export type EntrySketch = Partial<EntryFields> & { cost: string; category?: string };

/** By default an expense of today that, when shared, its author paid and splits equally. */
export function entryFields(
  author: { id: string },
  ledger: SeededLedger,
  { cost, category = 'other', ...fields }: EntrySketch,
): EntryFields {
  const kind = fields.kind ?? 'expense';
  return {
    ...unconverted(signedAmount(kind, fromDecimal(cost, ledger.currency)), ledger.currency),
    ledgerId: ledger.id,
    kind,
    date: dayAt(Date.now()),
    payee: '',
    categoryId: categoryIdOf(ledger.id, category),
    note: '',
    paidBy: ledger.seatA ? (ledger.seatA === author.id ? 'a' : 'b') : null,
    split: ledger.seatA ? EQUAL_SPLIT : null,
    recurringId: null,
    importId: null,
    receiptPath: null,
    ...fields,
  };
}
