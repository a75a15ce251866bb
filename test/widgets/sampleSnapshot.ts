import { indexCategories } from '@/domain/ledger/category';
import { starterCategories } from '@/domain/ledger/starterCategories';
import { summarize } from '@/domain/ledger/summary';
import { outlook } from '@/domain/widgets/outlook';
import { buildSnapshot } from '@/src/hooks/widgets/buildSnapshot';
import '@/src/locales';
import { ledger as words } from '@/src/locales/en/ledger';
import { createFormat } from '@/src/utils/format';

const entry = (date, category, kind, amountHome) => ({
  ledgerId: 'personal',
  categoryId: `personal_${category}`,
  sharing: null,
  date,
  kind,
  amountHome,
});

/** On 30 January 2027: 480 of 500 spent, and a streak of 12 that was last added to that day. */
export function sampleSnapshot({
  monthStartDay = 1,
  limit = 500_00,
  rollover = false,
  today = '2027-01-30',
  ...options
} = {}) {
  const ledger = { id: 'personal', currency: 'USD', monthStartDay };
  const books = {
    ledger,
    budgets: [{ ledgerId: 'personal', categoryId: null, from: '2027-01', limit, rollover }],
    categories: indexCategories(
      starterCategories('personal', 'personal', words.starters),
      'personal',
    ),
    summaries: {
      '2027-01': summarize([
        entry('2027-01-10', 'dining', 'expense', -130_00),
        entry('2027-01-26', 'groceries', 'expense', -395_00),
        entry('2027-01-27', 'groceries', 'refund', 45_00),
        entry('2027-01-28', 'other', 'income', 3000_00),
      ]),
    },
  };
  return buildSnapshot(outlook(books, { days: 12, lastLogDate: '2027-01-30' }, today), {
    ledger,
    name: 'Personal',
    fill: '#0F766E',
    format: createFormat('en-US'),
    masked: false,
    plus: true,
    ...options,
  });
}
