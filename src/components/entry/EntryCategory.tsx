import type { EntryForm } from '@/src/hooks/entry/useEntryForm';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { RuleOffer } from '../capture/RuleOffer';
import { CategoryPicker } from './CategoryPicker';

export function EntryCategory({ form }: { form: EntryForm }) {
  const { draft, ledger } = form;
  const category = useCategories(ledger).find(draft.categoryId);
  const payee = draft.payee.trim();
  return (
    <>
      <CategoryPicker
        ledger={ledger}
        kind={draft.kind}
        value={draft.categoryId}
        onChange={form.chooseCategory}
      />
      {form.corrected && category && (
        <RuleOffer
          key={`${category.id} ${payee}`}
          payee={payee}
          category={category}
          needed={!form.followsRules}
        />
      )}
    </>
  );
}
