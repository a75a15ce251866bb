import { addCouple, addEntries, addRecords, expect, records, test } from '../support';

const MID_FEBRUARY = { clock: '2027-02-18T12:00:00Z', timezoneId: 'UTC' };
const SIXTY_FORTY = { mode: 'percent', shareA: 6000 } as const;

test('a settled month reopens when its entry is edited or deleted, and a payment can be undone', async ({
  openPhone,
}) => {
  const { maya, household } = await addCouple();
  await addEntries(maya, household, [{ cost: '100', payee: 'Big shop', split: SIXTY_FORTY }]);
  const phone = await openPhone(maya);
  const balanceIs = async (text: string) => {
    await phone.openTab('Together');
    await expect(phone.testId('balance')).toHaveText(text);
  };
  await balanceIs('Theo owes you$40.00');
  await phone.tap('Mark settled');
  await balanceIs('You are all square$0.00');

  await phone.openTab('Ledger');
  await phone.chooseLedger('Household');
  await phone.changeAmount('Big shop', '150');
  await balanceIs('Theo owes you$20.00');
  await expect(phone.text(/changed after it was settled/)).toBeVisible();

  await phone.openTab('Ledger');
  await phone.entry('Big shop').click();
  await phone.tap('Delete');
  await balanceIs('You owe Theo$40.00');
  await phone.page.goto('/together/household');
  await phone.testId('payment').getByRole('button', { name: 'Undo' }).click();
  await expect(phone.testId('balance')).toHaveText('You are all square$0.00');
});

test('open months add up, and one tap settles them all once there is a connection', async ({
  openPhone,
}) => {
  const { maya, theo, household } = await addCouple();
  await addEntries(maya, household, [{ cost: '80', date: '2027-01-10' }]);
  await addEntries(theo, household, [{ cost: '30', date: '2027-02-10' }]);
  const phone = await openPhone(theo, MID_FEBRUARY);
  await phone.openTab('Together');
  await phone.tap('See how it adds up');
  await expect(phone.testId('balance')).toHaveText('You owe Maya$25.00Includes 1 other open month');
  await expect(phone.page.getByLabel('Balance: you +$15.00, Maya −$15.00')).toBeVisible();
  await expect(phone.button('January You owe Maya $40.00')).toBeVisible();

  await phone.goOffline();
  await phone.tap('Mark settled');
  await expect(phone.text(/This needs a connection/)).toBeVisible();
  await phone.goOnline();
  await expect(phone.text(/^Offline/)).toBeHidden();
  await phone.tap('Mark settled');
  await expect(phone.testId('balance')).toHaveText('You are all square$0.00');
  expect(await records(household.space, 'settlements').list()).toHaveLength(2);
});

test('a share is frozen on its entry, can be exact, and a joint payment makes no debt', async ({
  openPhone,
}) => {
  const { maya, theo, household } = await addCouple();
  await addEntries(maya, household, [{ cost: '100', payee: 'Earlier' }]);
  await addEntries(theo, household, [{ cost: '100', payee: 'Joint card', paidBy: 'joint' }]);
  await addRecords(household, household.space, 'splitSetting', [
    { id: 'only', mode: 'percent', percentA: 60 },
  ]);
  const phone = await openPhone(maya);
  await phone.openTab('Ledger');
  await phone.chooseLedger('Household');

  await phone.entry('Joint card').click();
  await expect(phone.text('Counts in the budget and makes no debt.')).toBeVisible();
  await expect(phone.button('Edit')).toBeHidden();
  await phone.tap('Close');

  await phone.entry('Earlier').click();
  await phone.tap('Edit');
  await phone.field('Note').fill('Still half each');
  await expect(phone.testId('shares')).toHaveText('You $50.00 · Theo $50.00');
  await phone.saveEntry();

  await phone.draftEntry({ amount: '20', paidBy: 'Theo' });
  await expect(phone.testId('shares')).toHaveText('You $12.00 · Theo $8.00');
  await phone.choose('60 / 40');
  await phone.choose('Exact');
  await phone.field('Your share').fill('21');
  await phone.tap('Done');
  await expect(phone.text('A share can’t be more than the whole amount.')).toBeVisible();
  await phone.field('Your share').fill('7,35');
  await phone.tap('Done');
  await phone.saveEntry();

  await phone.openTab('Together');
  await expect(phone.testId('balance')).toHaveText('Theo owes you$42.65');
  await phone.openTab('Home');
  await expect(phone.testId('ledger-card')).toContainText('$220.00');
});
