import { addMerchantRules } from '@/dev/seed/capture';
import { isLive } from '@/domain/records/envelope';
import { addCouple, addPerson, expect, records, test } from '../support';
import { tapNotification, trayOf } from '../support/notifications';

const entriesIn = async ({ space }) => (await records(space, 'entries').list()).filter(isLive);

test('a link waits for sign-in, logs its entry once, and can be undone from its notification', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  await addMerchantRules(maya, { juice: 'dining' });
  const phone = await openPhone(maya, { path: '/add?amount=6&payee=100%25%20Juice' });

  await expect(phone.entry('100% Juice')).toContainText('−$6.00');
  await expect
    .poll(async () => (await trayOf(phone)).shown)
    .toMatchObject([{ title: 'Expense added to Personal', body: '$6.00 · 100% Juice' }]);
  const [{ action }] = (await trayOf(phone)).shown;

  await phone.page.reload();
  await expect(phone.text('1-day streak')).toBeVisible();
  await phone.untilAllSent();
  expect(await entriesIn(maya)).toMatchObject([
    { kind: 'expense', amount: -600, payee: '100% Juice', categoryId: 'personal_dining' },
  ]);

  await tapNotification(phone, action.route);
  await expect(phone.text('Entry deleted')).toBeVisible();
  await expect.poll(() => entriesIn(maya)).toEqual([]);

  // A link that reaches the running app leaves a half-typed entry as it was.
  await phone.draftEntry({ amount: '41' });
  await tapNotification(phone, '/add?amount=2&payee=Bus');
  await expect(phone.testId('toast')).toContainText('Logged $2.00 · Bus');
  await phone.tap('Undo');
  await expect(phone.testId('typed-amount')).toHaveText('$41');
  await phone.untilAllSent();

  await phone.page.goto('/add?amount=six&payee=Tea');
  await expect(phone.text(/the link’s amount, “six”, can’t be used/)).toBeVisible();
  await expect(phone.field('Payee')).toHaveValue('Tea');
  await phone.page.goto('/add?amount=4&ledger=Boat');
  await expect(phone.text(/“Boat” doesn’t name one of your ledgers/)).toBeVisible();
  await expect(phone.testId('typed-amount')).toHaveText('$4.00');
  await phone.tap('Close');
  await expect(phone.text('Nothing here yet')).toBeVisible();

  await phone.page.evaluate(() => postMessage({ topic: 'quickAction', payload: 'scan' }));
  await expect(phone.button('Choose from library')).toBeVisible();
});

test('the link that the Shortcuts screen gives works offline, each time it is opened', async ({
  openPhone,
}) => {
  const { maya, household } = await addCouple();
  const phone = await openPhone(maya, {
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
  });
  await phone.page.goto('/shortcuts');
  await phone.chooseLedger('Household');
  await phone.field('Amount').fill('7,35');
  await phone.field('Payee').fill('M&S + 50%25');
  await phone.tap('Copy link');
  await phone.button('Copied').waitFor();
  const link = await phone.page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(async () => String(await phone.storage())).toContain(`${household.id}_other`);

  await phone.goOffline();
  for (let opened = 0; opened < 3; opened++) {
    await phone.page.goto(link);
    await expect(phone.testId('toast')).toContainText('Logged $7.35 · M&S + 50%25');
  }
  await phone.tap('Undo');
  await phone.goOnline();
  await phone.untilAllSent();
  const entry = { amount: -735, payee: 'M&S + 50%25', paidBy: 'a', split: { mode: 'equal' } };
  await expect.poll(() => entriesIn(household)).toMatchObject([entry, entry]);
});
