import { readFileSync } from 'node:fs';
import { addBudgets } from '@/dev/seed/budgets';
import { goalFields } from '@/dev/seed/planning';
import { addCouple, addEntries, addRecords, expect, test } from '../support';

test('a couple reviews a month, shares it without amounts, and settles it', async ({
  openPhone,
}) => {
  const { maya, theo, household } = await addCouple();
  await addEntries(maya, household, [
    { cost: '300', category: 'dining', date: '2026-01-10' },
    { cost: '200', category: 'groceries', date: '2026-01-31' },
    { cost: '250', category: 'groceries', payee: 'Market', date: '2026-02-28' },
  ]);
  await addEntries(theo, household, [{ cost: '150', category: 'dining', date: '2026-02-14' }]);
  await addEntries(maya, maya.personal, [{ cost: '77', date: '2026-02-14' }]);
  await addBudgets(household, household, [{ limit: '500' }]);
  const [sofa] = await addRecords(maya, household.space, 'goals', [goalFields()]);
  await addRecords(
    maya,
    household.space,
    'contributions',
    ['2026-01-05', '2026-02-05', '2026-03-02'].map((date) => ({
      goalId: sofa.id,
      amount: 45_000,
      date,
      note: '',
      seat: 'a' as const,
    })),
  );
  const phone = await openPhone(maya, { clock: '2026-03-03T12:00:00' });
  await phone.openTab('Together');
  await phone.tap(/^February in review/);

  await expect(phone.testId('review-spent')).toContainText('$400.00$100.00 less than January');
  await expect(phone.testId('review-budget')).toHaveText('$100.00 under our $500 budget');
  await expect(phone.testId('figure-row')).toContainText([
    /Dining.*\$150\.00 less/,
    /Groceries.*\$50\.00 more/,
  ]);
  await expect(phone.testId('review-goals')).toContainText('50%New sofa$450 added$900 of $1,800');
  await expect(phone.testId('balance')).toHaveText('Theo owes you$50.00');
  await expect(phone.text('1 other month is still open.')).toBeVisible();

  const card = phone.testId('share-card');
  const withoutAmounts =
    'Maya & Theo · 2026. Our February. 20% less than January. 2 entries. Groceries 63%. Dining 38%. ' +
    '80% of our budget. 26 no-spend days. −50% on Dining. New sofa 50%';
  const amounts = phone.page.getByRole('switch', { name: /^Show amounts/ });
  async function sharedPicture() {
    const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
    return readFileSync(await file.path());
  }

  await phone.tap('Share card');
  await expect(card).toHaveAccessibleName(withoutAmounts);
  const discreet = await sharedPicture();
  await amounts.click();
  await expect(card).toHaveAccessibleName(/\$400\.00 spent.*Theo owes Maya \$50\.00$/);
  expect((await sharedPicture()).equals(discreet)).toBe(false);
  await phone.tap('Close');
  await phone.tap('Share card');
  await expect(amounts).not.toBeChecked();
  expect((await sharedPicture()).equals(discreet)).toBe(true);
  await phone.tap('Close');

  await phone.tap('Mark settled');
  await expect(phone.testId('balance')).toHaveText('You are all square$0.00');
});
