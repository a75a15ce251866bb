import type { EntryForm } from '@/src/hooks/entry/useEntryForm';
import { BudgetHint } from '../budgets/BudgetHint';
import { FieldError, VStack } from '../common';
import { CurrencyChip } from '../currency/CurrencyChip';
import { ConversionLine } from '../fx/ConversionLine';
import { KindChip } from './KindChip';
import { TypedAmount } from './TypedAmount';

export function EntryAmount({ form }: { form: EntryForm }) {
  const { draft, currency, fill } = form;
  return (
    <VStack>
      <TypedAmount text={draft.amount} currency={currency} recognised={form.recognised.amount}>
        <KindChip kind={draft.kind} onChange={(kind) => fill({ kind })} />
        <CurrencyChip value={currency} onChange={(next) => fill({ currency: next })} />
      </TypedAmount>
      <FieldError message={form.problems.amount} />
      <ConversionLine conversion={form.conversion} />
      <BudgetHint
        ledger={form.ledger}
        entry={{ ...draft, ...form.money }}
        replaced={form.replaced}
      />
    </VStack>
  );
}
