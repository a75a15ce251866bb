import { addBudgets } from '@/dev/seed/budgets';
import { addEntries, addPerson, expect, test } from '../support';

test('suggested budgets take one tap, roll over, and leave earlier months as they were', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  await addEntries(maya, maya.personal, [
    ...['2025-11-10', '2025-12-10', '2026-01-10'].flatMap((date, index) => [
      { cost: String(180 + index * 15), category: 'dining', date },
      { cost: '200', category: 'fun', date },
    ]),
    { cost: '150', category: 'dining', date: '2026-02-10' },
    { cost: '230', category: 'fun', date: '2026-02-10' },
  ]);
  const phone = await openPhone(maya, { clock: '2026-02-28T23:45:00' });
  const total = phone.testId('budget-total');
  await phone.openTab('Plan');
  await expect(phone.testId('suggested-budgets')).toContainText(
    'Monthly budget$400Dining$200Fun$200',
  );
  await phone.tap('Use these');
  await expect(total).toContainText('$380.00 of $400');
  await expect(phone.testId('suggested-budgets')).toBeHidden();

  for (const category of [/^Dining/, /^Fun/]) {
    await phone.tap(category);
    await phone.page.getByRole('switch', { name: /^Roll over/ }).click();
    await phone.tap('Save');
  }
  await phone.untilAllSent();
  await phone.page.clock.fastForward('20:00');
  await expect(phone.button(/^Dining/)).toContainText('$0.00 of $250 +$50 rolled over');
  await expect(phone.button(/^Fun/)).toContainText('$0.00 of $170 −$30 rolled over');

  await phone.tap('Edit the monthly budget');
  await phone.field('Monthly budget').fill('700');
  await phone.tap('Save');
  await expect(total).toContainText('$0.00 of $700');
  await phone.tap('Previous month');
  await expect(total).toContainText('$380.00 of $400');
  await expect(phone.button('Edit the monthly budget')).toBeHidden();

  await phone.openTab('Home');
  await phone.tap(/^Dining \$/);
  await expect(total).toContainText('$0.00 of $700');
});

test('from the 25th, 24 March belongs to 25 February to 24 March', async ({ openPhone }) => {
  const maya = await addPerson('Maya');
  await addEntries(maya, maya.personal, [
    { cost: '1000', date: '2026-02-24' },
    { cost: '100', date: '2026-02-25' },
    { cost: '20', date: '2026-03-24' },
  ]);
  await addBudgets(maya, maya.personal, [{ limit: '500', from: '2026-03' }]);
  const phone = await openPhone(maya, { clock: '2026-03-24T23:45:00' });
  await phone.openTab('Plan');
  await expect(phone.testId('budget-total')).toContainText('$20.00 of $500');
  await phone.tap(/^Month starts on/);
  await phone.choose('25th');
  await expect(phone.text('This month runs Feb 25 – Mar 24.')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.testId('budget-total')).toContainText('$120.00 of $500');

  await phone.openTab('Home');
  const card = phone.testId('ledger-card');
  await expect(card).toContainText('Spent Feb 25 – Mar 24$120.00');
  await phone.untilAllSent();
  await phone.page.clock.fastForward('20:00');
  await expect(card).toContainText('Spent Mar 25 – Apr 24$0.00Remaining$500.00');
});
