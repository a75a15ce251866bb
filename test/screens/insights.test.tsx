import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';
import fc from 'fast-check';
import { FlatList } from 'react-native';
import { entryFields } from '@/dev/seed/entryFields';
import { budgetIdOf } from '@/domain/budgets/budget';
import { starterCategories } from '@/domain/ledger/starterCategories';
import { ROOT } from '@/domain/records/space';
import { sumOf } from '@/domain/values/money';
import { en } from '@/src/locales/en';
import { createFormat } from '@/src/utils/format';
import { anyHistory, entry } from '../budgets/books';
import { plainSum } from '../budgets/plainSum';
import { fakeBackend, HOUSEHOLD, PERSONAL } from '../fakes/backend';
import '../seedProperties';
import { launch, pass } from './launch';

const TODAY = '2027-03-24';

function serverWith({ entries, budgets, monthStartDay, merges }) {
  const { backend, add } = fakeBackend();
  const { id, space, currency } = PERSONAL;
  const ledger = { kind: 'personal', name: '', timeZone: 'UTC', archived: false };
  add(space, 'ledgers', { ...ledger, id, currency, monthStartDay });
  for (const category of starterCategories('personal', id, en.ledger.starters))
    add(space, 'categories', { ...category, mergedInto: merges[category.id] ?? null });
  for (const budget of budgets) add(space, 'budgets', { ...budget, id: budgetIdOf(budget) });
  entries.forEach((sketch, index) => add(space, 'entries', { ...entry(sketch), id: `e${index}` }));
  return backend;
}

async function open(link: string) {
  await act(async () => router.navigate(link));
  await pass(100);
}

// test/functions/budgets.test.ts holds the server's alert to the same sum, on the same histories.
it(
  'Home, Ledger, Budgets, Insights and the widget show one figure for any history',
  () =>
    fc.assert(
      fc.asyncProperty(anyHistory, async (history) => {
        const services = await launch({ backend: serverWith(history), today: TODAY });
        const cents = plainSum(history, TODAY);
        const spent = createFormat('en-US').money(cents, 'USD');
        const shownIn = (id: string) =>
          within(screen.getByTestId(id)).queryAllByText(
            new RegExp(`^${spent.replace('$', '\\$')}( of|$)`),
          );

        expect(shownIn('ledger-card')).not.toEqual([]);
        const [[widgetNow]] = jest.mocked(services.widgets.show).mock.lastCall;
        expect(widgetNow.small.content).toMatchObject({ spent });
        await open('/ledger');
        const rows = screen.UNSAFE_getByType(FlatList).props.data;
        expect(sumOf(rows, (row: any) => row.spentThatDay ?? 0)).toBe(cents);
        await open('/plan');
        expect(shownIn('budget-total')).not.toEqual([]);
        await open('/insights');
        expect(shownIn('insights-spent')).not.toEqual([]);
        screen.unmount();
      }),
      { numRuns: 5, endOnFailure: true },
    ),
  180_000,
);

it('shows the share of a past household, and adds up nothing that it has no rate for', async () => {
  const { backend, add } = fakeBackend();
  const past = { id: 'past', space: 'households/past', currency: 'EUR', seatA: 'sam' } as const;
  add(ROOT, 'households', {
    id: past.id,
    currency: past.currency,
    seats: { a: { userId: 'sam', name: 'Sam' }, b: { userId: 'maya', name: 'Maya' } },
    status: 'ended',
    epoch: 0,
  });
  for (const ledger of [past, HOUSEHOLD]) {
    const split = { mode: 'percent', shareA: 6000 } as const;
    const fields = entryFields({ id: 'maya' }, ledger, { cost: '100', date: TODAY, split });
    add(ledger.space, 'entries', { id: 'shop', ...fields });
  }
  await launch({ backend, today: TODAY });
  await open('/insights');

  const card = screen.getByTestId('insights-share');
  expect(card).toHaveTextContent(/My share\$60\.00Household with Theo/);
  expect(card).toHaveTextContent(/My share€40\.00Household with Sam/);
  expect(card).toHaveTextContent(/needs an exchange rate/);

  await open('/insights/entries?range=1900-01-01_2199-12-31');
  expect(screen.getByText('This isn’t here')).toBeOnTheScreen();
});
