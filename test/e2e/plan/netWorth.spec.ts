import { addAccounts } from '@/dev/seed/planning';
import { publishRates } from '@/dev/seed/rates';
import { addEntries, addPerson, addRecords, expect, records, test } from '../support';
import { openPlan } from '../support/plan';

test('net worth adds up accounts, keeps past months, and can be touched', async ({ openPhone }) => {
  const maya = await addPerson('Maya');
  await publishRates('2099-03-18', { EUR: '1.10' });
  await addEntries(maya, maya.personal, [{ cost: '99', date: '2099-03-17' }]);
  await addAccounts(maya, [
    { type: 'bank', name: 'Checking', balance: 500_000 },
    { type: 'loan', name: 'Car loan', balance: 300_000 },
  ]);
  await addRecords(maya, maya.space, 'snapshots', [
    { id: '2098-12', currency: 'USD', assets: 450_000, liabilities: 310_000 },
    { id: '2099-01', currency: 'USD', assets: 500_000, liabilities: 300_000 },
  ]);
  const phone = await openPhone(maya, { clock: '2099-03-18T12:00' });
  await openPlan(phone, 'Net worth');
  const headline = phone.testId('net-worth');

  await phone.tap('Add an account');
  await phone.choose('Credit card');
  await phone.field('Name').fill('Travel card');
  await phone.field('Amount owed').fill('800');
  await phone.tap('Save');
  await expect(headline).toContainText('$1,200.00');
  await expect(phone.page.getByRole('img', { name: 'Down 40% this month' })).toBeVisible();
  await expect(phone.testId('figure')).toHaveText(['Assets$5,000.00', 'Liabilities$3,800.00']);

  await phone.tap('Add an account');
  await phone.choose('Cash');
  await phone.field('Name').fill('Euros');
  await phone.field('Balance').fill('100');
  await phone.tap(/^Currency/);
  await phone.page.getByRole('searchbox', { name: 'Search currencies' }).fill('EUR');
  await phone.choose(/EUR/);
  await expect(phone.text('1 EUR = 1.1 USD')).toBeVisible();
  await phone.tap('Save');
  await expect(headline).toContainText('$1,310.00');

  await phone.tap(/^Loans/);
  await phone.tap(/^Car loan/);
  await phone.tap('Delete from net worth');
  await expect(headline).toContainText('$4,310.00');
  await phone.tap('Undo');
  await expect(headline).toContainText('$1,310.00');

  const chart = phone.page.getByRole('slider', { name: 'Net worth by month' });
  await expect(chart.locator('canvas')).toHaveCount(2);
  await chart.click({ position: { x: 60, y: 50 } });
  await expect(headline).toContainText('In December 2098$1,400.00');
  await chart.click({ position: { x: 220, y: 50 } });
  await expect(chart).toHaveAttribute('aria-valuetext', 'February: $2,000.00');

  await phone.untilAllSent();
  expect(await records(maya.space, 'snapshots').list()).toMatchObject([
    { id: '2098-12', revision: 1 },
    { id: '2099-01', revision: 1 },
    { id: '2099-03', assets: 511_000, liabilities: 380_000 },
  ]);
});
