import { addCouple, addEntries, expect, records, test } from '../support';

test('a cold start with no network shows everything, and edits survive it and land once', async ({
  openPhone,
}) => {
  const couple = await addCouple();
  await addEntries(couple.theo, couple.household, [
    { cost: '60', payee: 'Long ago', date: '2022-04-04' },
  ]);
  const [maya, theo] = [await openPhone(couple.maya), await openPhone(couple.theo)];
  await maya.openTab('Together');
  await expect(maya.testId('balance')).toContainText('You owe Theo$30.00');

  await maya.goOffline();
  await maya.openTab('Home');
  await maya.addEntry({ amount: '4.75', payee: 'Private coffee' });
  await maya.addEntry({ ledger: 'Household', amount: '10', payee: 'Picnic' });
  await maya.changeAmount('Picnic', '20');

  await maya.page.reload();
  await expect(maya.text(/^Offline · \d changes waiting/)).toBeVisible();
  await expect(maya.testId('entry-row')).toHaveText([/Picnic.*\$20\.00/, /Long ago/]);
  await maya.openTab('Together');
  await expect(maya.testId('balance')).toContainText('You owe Theo$20.00');
  expect(await records(couple.household.space, 'entries').list()).toHaveLength(1);

  await maya.goOnline();
  await theo.openTab('Together');
  await expect(theo.testId('balance')).toContainText('Maya owes you$20.00');
  await maya.untilAllSent();
  await expect(maya.text(/^Offline/)).toBeHidden();
  expect(await records(couple.household.space, 'entries').list()).toHaveLength(2);
  expect(await records(couple.maya.space, 'entries').list()).toMatchObject([
    { amount: -475, revision: 1 },
  ]);
});
