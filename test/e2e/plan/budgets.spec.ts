import { addBudgets } from '@/dev/seed/budgets';
import { addCouple, addEntries, addPerson, changeRecord, expect, records, test } from '../support';
import {
  refuseNotifications,
  replayPushes,
  tapNotification,
  trayOf,
} from '../support/notifications';

const titlesOn = (phone) =>
  expect.poll(async () => (await trayOf(phone)).shown.map(({ title }) => title));

test('acceptance 8: 390 of 500, then 10 more, sends one push at 80% and no other below 100%', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  await addEntries(maya, maya.personal, [{ cost: '390' }]);
  const phone = await openPhone(maya);
  await phone.testId('ledger-card').click();
  await phone.field('Monthly budget').fill('500');
  expect((await trayOf(phone)).permissionRequests).toBe(0);
  await phone.tap('Save');
  await expect(phone.testId('ledger-card')).toContainText('78% of $500');

  await phone.draftEntry({ amount: '10' });
  expect((await trayOf(phone)).permissionRequests).toBe(1);
  await expect(phone.testId('budget-hint')).toHaveText('Leaves $100.00 to spend this month');
  await phone.saveEntry();
  const at80 = '80% of the monthly budget is spent';
  await expect(phone.testId('toast')).toContainText(at80);
  await titlesOn(phone).toEqual([at80]);

  await phone.addEntry({ amount: '50' });
  await replayPushes(phone);
  await phone.addEntry({ amount: '60' });
  await titlesOn(phone).toEqual([at80, 'Spending is over the monthly budget']);

  await phone.page.reload();
  await phone.tap('Alerts, 2 unread');
  await expect(phone.testId('notice-row')).toHaveText([/over the monthly budget/, /80%/]);
  await phone
    .testId('notice-row')
    .filter({ hasText: '$510.00 of $500, which is $10.00 over.' })
    .click();
  await expect(phone.testId('budget-total')).toContainText('Over budget$10.00');
  await phone.openTab('Home');
  await expect(phone.button('Alerts')).toBeVisible();
  await titlesOn(phone).toEqual([]);
});

test('a household limit warns offline, and reaches a partner whose app was closed', async ({
  openPhone,
}) => {
  const couple = await addCouple();
  const { household } = couple;
  await addBudgets(household, household, [{ limit: '650', category: 'groceries' }]);
  await addEntries(couple.maya, household, [{ cost: '412.60', category: 'groceries' }]);
  const maya = await openPhone(couple.maya);
  await refuseNotifications(maya);
  await maya.openTab('Plan');
  await maya.chooseLedger('Household');
  await expect(maya.button('Groceries $412.60 of $650 $237.40 left')).toBeVisible();

  await maya.goOffline();
  await maya.tap(/^Dining/);
  await maya.field('Monthly limit').fill('250');
  await maya.tap('Save');
  await maya.openTab('Home');
  await maya.draftEntry({ amount: '64.80', category: 'Groceries', payee: 'Noodle House' });
  await expect(maya.testId('budget-hint')).toHaveText('Leaves $172.60 for Groceries this month');
  await maya.choose('Dining');
  await maya.saveEntry();
  await maya.changeAmount('Noodle House', '268.40');
  await expect(maya.testId('toast')).toContainText('$268.40 of $250, which is $18.40 over.');
  await expect(maya.testId('limit-row')).toHaveText([/Dining.*\$18\.40.*over limit/, /Groceries/]);

  await maya.goOnline();
  await expect(maya.testId('toast')).toContainText('Household · Spending is over the Dining limit');
  await expect.poll(() => records(couple.theo.space, 'notices').list()).toHaveLength(1);

  await changeRecord(couple.theo.space, 'profile', 'only', { maskWidget: true });
  const theo = await openPhone(couple.theo);
  await titlesOn(theo).toEqual(['Spending is over the Dining limit']);
  const [{ body, route }] = (await trayOf(theo)).shown;
  expect(body).toBe('Household · ••• of •••');
  await tapNotification(theo, route);
  await expect(theo.button('Ledger: Household')).toBeVisible();
  await expect(theo.button(/^Dining/)).toContainText('$268.40 of $250');
});
