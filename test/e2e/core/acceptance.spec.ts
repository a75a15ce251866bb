import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { collection, getDocs } from 'firebase/firestore';
import { connectToEmulators, signInAs } from '@/dev/emulated';
import { ports } from '@/dev/stack/settings';
import { mirroredIn } from '@/domain/records/collections';
import { addCouple, addEntries, addPerson, expect, records, test } from '../support';

test('acceptance 1: a new account adds 12.50, and Home shows it with a streak of 1', async ({
  openPhone,
}) => {
  const phone = await openPhone(null);
  await phone.signInByMail(`${randomUUID()}@example.com`);
  await phone.field('Your name').fill('Maya');
  await phone.tap('Continue');
  await expect(phone.button('Home currency: USD · US Dollar')).toBeVisible();
  await phone.tap('Create my ledger');
  await expect(phone.text('Nothing here yet')).toBeVisible();

  await phone.tap('Add an entry');
  await phone.typeAmount('12.50');
  await phone.choose('Dining');
  await phone.tap('Save expense');

  await expect(phone.testId('ledger-card')).toContainText('$12.50');
  await expect(phone.text('1-day streak')).toBeVisible();
});

test('acceptance 2: partners link by code, and an entry reaches the other unprompted', async ({
  openPhone,
}) => {
  const maya = await openPhone(await addPerson('Maya'));
  const theo = await openPhone(await addPerson('Theo'));
  await maya.openTab('Together');
  await maya.tap('Create code');
  const code = await maya.testId('invite-code').textContent();
  await expect(maya.page.getByRole('img', { name: /^QR code/ })).toBeVisible();

  await theo.openTab('Together');
  await theo.tap('Enter code');
  await theo.field('Invite code').fill(code);

  for (const phone of [maya, theo]) {
    await expect(phone.testId('balance')).toContainText('You are all square');
    await phone.openTab('Ledger');
    await phone.chooseLedger('Household');
  }
  await expect(theo.page.getByRole('radio')).toHaveText([
    /All/,
    /Groceries/,
    /Dining/,
    /Rent/,
    /Utilities/,
    /Other/,
  ]);

  await maya.addEntry({ amount: '48.20', category: 'Groceries', payee: 'Corner Market' });
  await expect(theo.entry('Corner Market')).toContainText('Groceries · Maya paid−$48.20');
});

test('acceptance 3: nothing private reaches the partner, on screen or from Firestore', async ({
  openPhone,
}) => {
  const { maya, theo, household } = await addCouple();
  await addEntries(theo, theo.personal, [{ cost: '77', payee: 'Secret Jeweller' }]);
  await addEntries(theo, household, [{ cost: '10', payee: 'Open Bakery' }]);

  const phone = await openPhone(maya);
  await phone.openTab('Ledger');
  await expect(phone.text(/^No entries in/)).toBeVisible();
  await phone.chooseLedger('Household');
  await expect(phone.testId('entry-row')).toHaveText([/Open Bakery/]);
  await expect.poll(async () => JSON.stringify(await phone.storage())).toContain('Open Bakery');
  expect(JSON.stringify(await phone.storage())).not.toContain('Secret');

  const firebase = connectToEmulators(ports, inMemoryPersistence, maya.id);
  await signInAs(firebase, maya.id);
  const list = (path: string) => getDocs(collection(firebase.firestore, path));
  expect((await list(`${household.space}/entries`)).size).toBe(1);
  for (const place of mirroredIn(theo.space)) {
    await expect(list(`${theo.space}/${place.collection}`)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  }
  await deleteApp(firebase.auth.app);
});

test('acceptance 4: at 60/40, A pays 100, B owes 40, and one tap settles it', async ({
  openPhone,
}) => {
  const couple = await addCouple();
  const [maya, theo] = [await openPhone(couple.maya), await openPhone(couple.theo)];
  await maya.openTab('Together');
  await maya.tap('See how it adds up');
  await maya.tap('Split 50 / 50');
  await maya.choose('Percent');
  await maya.field('Your percentage').fill('160');
  await maya.tap('Save');
  await expect(maya.text('Enter a whole number from 0 to 100.')).toBeVisible();
  await maya.field('Your percentage').fill('60');
  await maya.tap('Save');

  await maya.openTab('Home');
  await maya.addEntry({ ledger: 'Household', amount: '100' });
  await maya.openTab('Together');
  await theo.openTab('Together');
  await expect(maya.testId('balance')).toHaveText('Theo owes you$40.00');
  await expect(theo.testId('balance')).toHaveText('You owe Maya$40.00');

  await maya.tap('Mark settled');
  for (const phone of [maya, theo])
    await expect(phone.testId('balance')).toHaveText('You are all square$0.00');
  expect(await records(couple.household.space, 'settlements').list()).toMatchObject([
    { from: 'b', amount: 4000 },
  ]);
});
