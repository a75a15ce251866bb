import { addItems } from '@/dev/seed/lists';
import { publishRates } from '@/dev/seed/rates';
import { ONLY } from '@/domain/records/envelope';
import { dayAt } from '@/domain/values/day';
import { addCouple, addEntries, addPerson, changeRecord, expect, link, test } from '../support';
import { checkbox, closeSheet, event, openHouseholdLedger } from './steps';

test('the split by income is equal until both agree, then follows their incomes', async ({
  openPhone,
}) => {
  const couple = await addCouple();
  await publishRates(dayAt(Date.now(), 'UTC'), { JPY: '0.0067' });
  await changeRecord(couple.theo.space, 'profile', ONLY, {
    monthlyIncome: { amount: 400_000, currency: 'JPY' },
  });
  const [maya, theo] = [await openPhone(couple.maya), await openPhone(couple.theo)];
  const agree = async (phone) => {
    await phone.page.getByRole('switch', { name: /^Use it to split with/ }).click();
    await phone.tap('Save');
    await expect(phone.field('Monthly income')).toBeHidden();
  };

  await maya.openTab('Together');
  await maya.tap('See how it adds up');
  await maya.tap('Split 50 / 50');
  await maya.choose('Income');
  await expect(maya.text('Split equally until you add your income.')).toBeVisible();
  await maya.tap('Save');
  await maya.field('Monthly income').fill('4000');
  await agree(maya);
  await expect(maya.text('Split equally until Theo agrees to use their income.')).toBeVisible();

  await theo.draftEntry({ ledger: 'Household', amount: '100', payee: 'City Power' });
  await expect(theo.testId('shares')).toHaveText('You $50.00 · Maya $50.00');
  await theo.tap('Review');
  await agree(theo);
  await expect(theo.testId('shares')).toHaveText('You $40.12 · Maya $59.88');
  await theo.saveEntry();
  await expect(maya.testId('balance')).toHaveText('You owe Theo$59.88');
  const mirrored = (await maya.storage()).filter(([key]) => key.includes('|records|'));
  expect(JSON.stringify(mirrored)).not.toContain('JPY');

  await maya.page.goto('/income');
  await maya.field('Monthly income').fill('8040');
  await maya.goOffline();
  await maya.tap('Save');
  await expect(maya.field('Monthly income')).toBeHidden();
  await maya.goOnline();
  await theo.openTab('Together');
  await expect(event(theo, 'Maya changed the split').first()).toContainText(
    '→ 25% / 75% by income',
  );
  await expect(theo.testId('balance')).toHaveText('Maya owes you$59.88');
});

test('unlinking leaves the past readable, an offline entry savable, and a new partner outside', async ({
  openPhone,
}) => {
  const couple = await addCouple();
  await addEntries(couple.maya, couple.household, [{ cost: '80', payee: 'Old Bistro' }]);
  await addItems(couple, [{ text: 'Old milk' }]);
  const [maya, theo] = [await openPhone(couple.maya), await openPhone(couple.theo)];
  await openHouseholdLedger(maya);
  await maya.entry('Old Bistro').waitFor();
  await maya.goOffline();
  await maya.addEntry({ amount: '12', payee: 'Late Taxi' });

  await theo.openTab('Together');
  await theo.tap('See how it adds up');
  await theo.tap('Unlink from Maya');
  await expect(
    theo.text('You owe Maya $40.00, which will stay as the closing balance.'),
  ).toBeVisible();
  await theo.tap('Unlink');
  await expect(theo.text(/^Unlinked on/)).toBeVisible();
  await expect(theo.testId('balance')).toHaveText('You owe Maya$40.00');
  await expect(theo.button('Mark settled')).toBeHidden();
  await theo.tap('Lists and goals');
  await expect(checkbox(theo, 'Old milk')).toBeDisabled();
  await expect(theo.field('Add an item')).toBeHidden();

  await maya.goOnline();
  await maya.page.getByRole('status').getByRole('button').last().click();
  await maya.tap('Save to Personal');
  await maya.saveEntry();
  await maya.tap('Back');
  await expect(maya.button('Ledger: Personal')).toBeVisible();
  await expect(maya.entry('Late Taxi')).toContainText('−$12.00');

  const newcomer = await addPerson('Noor');
  const next = await link(couple.maya, newcomer);
  await addEntries(newcomer, next, [{ cost: '10', payee: 'New Bakery' }]);
  await maya.openTab('Together');
  await expect(maya.testId('balance')).toHaveText('You owe Noor$5.00');
  await maya.tap(/^Past households/);
  await maya.tap(/^With Theo/);
  await expect(maya.testId('balance')).toHaveText('Theo owes you$40.00');
  await maya.tap(/in review/);
  await expect(maya.text('Month in review')).toBeVisible();
  await expect(maya.text(/^Maya and Theo$/)).toBeVisible();
  await maya.tap('Back');
  await maya.tap(/^See insights/);
  await expect(maya.button(/Old Bistro/)).toBeVisible();
  await maya.tap('Back');
  await maya.tap('Entries');
  await expect(maya.testId('entry-row')).toHaveText([/Old Bistro/]);
  await maya.entry('Old Bistro').click();
  await expect(maya.text('You $40.00 · Theo $40.00')).toBeVisible();
  await expect(maya.button('Edit').or(checkbox(maya, 'Love'))).toBeHidden();
  await closeSheet(maya);

  const noor = await openPhone(newcomer);
  await noor.page.goto(`/together/household?id=${couple.household.id}`);
  await expect(noor.text('This isn’t here')).toBeVisible();
  await expect.poll(async () => JSON.stringify(await noor.storage())).toContain('New Bakery');
  expect(JSON.stringify(await noor.storage())).not.toMatch(/Old Bistro|Old milk|Theo/);
  expect(JSON.stringify(await theo.storage())).not.toMatch(/New Bakery|Late Taxi|Noor/);
});
