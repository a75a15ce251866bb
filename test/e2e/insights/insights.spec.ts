import { addBudgets } from '@/dev/seed/budgets';
import { ledgerSetup } from '@/dev/seed/people';
import { publishRates } from '@/dev/seed/rates';
import { addEntries, addPerson, changeRecord, expect, link, test } from '../support';
import type { Phone } from '../support/phone';

const rowsOf = (phone: Phone, topic: string) =>
  phone.testId(`insights-${topic}`).getByTestId('figure-row');

async function expectBehind(phone: Phone, total: string, entries: RegExp[]) {
  await expect(phone.testId('figure-total')).toContainText(total);
  await expect(phone.testId('entry-row')).toHaveText(entries);
}

test('Insights compares like with like offline, and each figure opens its entries', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  await addEntries(maya, maya.personal, [
    { cost: '100', category: 'dining', payee: 'Bistro', date: '2026-03-10' },
    { cost: '400', category: 'groceries', payee: 'Market', date: '2026-03-20' },
    { cost: '700', category: 'dining', payee: 'Banquet', date: '2026-03-21' },
    { cost: '3000', category: 'salary', payee: 'Employer', kind: 'income', date: '2026-04-01' },
    { cost: '295', category: 'groceries', payee: 'Market', date: '2026-04-02' },
    { cost: '45', category: 'groceries', payee: 'MARKET', kind: 'refund', date: '2026-04-01' },
    { cost: '150', category: 'dining', payee: '100% Café & 寿司', date: '2026-04-19' },
    { cost: '500', payee: 'Savings', kind: 'transfer', date: '2026-04-19' },
  ]);
  await addBudgets(maya, maya.personal, [{ limit: '900' }]);
  const phone = await openPhone(maya, { clock: '2026-04-20T12:00:00' });
  await phone.tap(/See insights/);
  const spent = phone.testId('insights-spent');
  await expect(spent).toContainText(/Spent in April.*20% less\$400\.00/);
  await phone.goOffline();

  await expect(rowsOf(phone, 'spending')).toContainText([
    'Mar 1 – Mar 20$500.00You spent $100.00 less',
    'Budget pace$600.00You are $200.00 under',
  ]);
  await expect(rowsOf(phone, 'categories')).toContainText([
    /Groceries\$250\.00.*\$150\.00 less/,
    /Dining\$150\.00.*\$50\.00 more/,
  ]);
  await spent.click();
  await expectBehind(phone, '$400.00', [/Café/, /Market/, /MARKET/]);
  await phone.tap('Back');

  await phone.tap(/^Dining/);
  await expectBehind(phone, '$150.00', [/Café/]);
  await phone.openTab('Mar 1 – Mar 20');
  await expectBehind(phone, '$100.00', [/Bistro/]);
  await phone.tap('Back');

  await phone.tap(/^Income \$3,000\.00/);
  await expectBehind(phone, '$3,000.00', [/Employer/]);
  await phone.tap('Back');

  await expect(rowsOf(phone, 'payees')).toContainText(['Market$250.002 entries', '$150.001 entry']);
  await phone.tap(/^100% Café/);
  await phone.changeAmount('Café', '160');
  await expectBehind(phone, '$160.00', [/Café/]);
  await phone.tap('Back');
  await expect(spent).toContainText('$410.00');

  await phone.page.getByRole('slider', { name: 'Spending through the month' }).click();
  await expect(spent).toContainText(/Spent Apr 1 – Apr 1\d.*\$250\.00/);
  await phone.tap('Previous month');
  await expect(spent).toContainText('Spent in March$1,200.00');
  await phone.tap(/^Budget \$900\.00 You are \$300\.00 over/);
  await expect(phone.testId('budget-total')).toContainText('$1,200.00 of $900');
});

test('my share of a household in another currency follows my payday month', async ({
  openPhone,
}) => {
  const [maya, theo] = await Promise.all([addPerson('Maya'), addPerson('Theo')]);
  const household = await link(maya, theo, ledgerSetup('CHF'));
  const split = { mode: 'percent', shareA: 6000 } as const;
  await publishRates('2022-03-24', { CHF: '1.10' });
  await changeRecord(maya.space, 'ledgers', 'personal', { monthStartDay: 25 });
  await addEntries(maya, maya.personal, [
    { cost: '1000', date: '2022-02-24' },
    { cost: '100', date: '2022-02-25' },
    { cost: '20', date: '2022-03-24' },
  ]);
  await addEntries(theo, household, [
    { cost: '999', payee: 'Too early', date: '2022-02-24' },
    { cost: '100', payee: 'Market', split, date: '2022-02-25' },
    { cost: '1000', payee: 'Landlord', split, paidBy: 'joint', date: '2022-03-01' },
    { cost: '20', payee: 'Returned', split, kind: 'refund', date: '2022-03-24' },
  ]);
  const phone = await openPhone(maya, { clock: '2022-03-24T12:00:00' });
  await phone.tap(/See insights/);

  await expect(phone.testId('insights-spent')).toContainText(/Spent Feb 25 – Mar 24.*\$120\.00/);
  await expect(phone.testId('insights-share')).toContainText('Only you$832.80');
  await phone.tap(/^My share \$712\.80/);
  await expectBehind(phone, '$712.80', [/Returned/, /Landlord/, /Market/]);
  await expect(phone.text('1 CHF = 1.1 USD')).toBeVisible();
  await phone.tap('Back');

  await phone.goOffline();
  await phone.tap('Previous month');
  await expect(phone.testId('insights-share')).toContainText(/\$1,549\.45.*Rate pending/i);
  await phone.tap('Next month');

  await phone.chooseLedger('Household');
  await expect(phone.testId('insights-spent')).toContainText(/Spent in March.*CHF\s980\.00/);
  await expect(phone.testId('insights-share')).toBeHidden();
});
