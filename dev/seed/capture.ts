import type { TemplateFields } from '@/domain/capture/template';
import { categoryIdOf } from '@/domain/ledger/category';
import { fromDecimal } from '@/domain/values/money';
import { ledger as words } from '@/src/locales/en/ledger';
import type { Person, SeededLedger } from './people';
import { addRecords } from './records';

type CategoryKey = keyof typeof words.starters;
type TemplateSketch = [label: string, category: CategoryKey, cost?: string, payee?: string];

export const templateFields = (
  { id, currency }: SeededLedger,
  [label, category, cost, payee = '']: TemplateSketch,
): TemplateFields => ({
  ledgerId: id,
  label,
  kind: 'expense',
  amount: cost ? fromDecimal(cost, currency) : null,
  currency,
  categoryId: categoryIdOf(id, category),
  payee,
  paidBy: null,
  split: null,
});

export const addTemplates = (owner: Person, ledger: SeededLedger, sketches: TemplateSketch[]) =>
  addRecords(
    owner,
    owner.space,
    'templates',
    sketches.map((sketch) => templateFields(ledger, sketch)),
  );

/** From payee text to a category of the personal ledger, in the order given. */
export const addMerchantRules = (owner: Person, rules: Record<string, CategoryKey>) =>
  addRecords(
    owner,
    owner.space,
    'merchantRules',
    Object.entries(rules).map(([match, key], order) => ({
      match,
      order,
      categoryId: categoryIdOf(owner.personal.id, key),
      categoryName: words.starters[key],
    })),
  );
