import { addRules } from '@/dev/seed/planning';
import { addDays, dayAt } from '@/domain/values/day';
import { addCouple, addPerson, changeRecord, expect, records, test } from '../support';
import { openPlan } from '../support/plan';

// By the server's clock 2099 is far off, so whatever is posted then was posted by the phone.

test('acceptance 9: rent on the 31st is logged on February 28', async ({ openPhone }) => {
  const maya = await addPerson('Maya');
  const phone = await openPhone(maya, { clock: '2099-02-10T12:00' });
  await openPlan(phone, 'Recurring');
  const rent = phone.testId('rule-row');
  const reopenOn = async (day: string, path = '/plan?section=recurring') => {
    await phone.page.clock.setSystemTime(`${day}T12:00`);
    await phone.page.goto(path);
  };
  const act = async (action: string) => {
    await rent.click();
    await phone.tap(action);
  };

  await phone.tap('New recurring entry');
  await phone.tap('Save');
  await expect(phone.text('Enter an amount above zero.')).toBeVisible();
  await phone.field('Name').fill('Rent');
  await phone.field('Amount').fill('1450');
  await phone.choose('Bills');
  await phone.tap(/^Day of the month/);
  await phone.choose('31st');
  await phone.tap('Save');
  await expect(rent).toContainText('Feb 28 · Monthly');

  await phone.untilAllSent();
  await reopenOn('2099-02-28', '/');
  await expect(phone.entry('Rent')).toContainText('−$1,450.00');
  await expect(phone.entry('Rent')).toContainText('Today');
  await expect(phone.text('1-day streak')).toBeHidden();

  await test.step('it returns to the 31st in March, with no connection', async () => {
    await phone.untilAllSent();
    await phone.goOffline();
    await phone.page.clock.setSystemTime('2099-03-31T12:00');
    await phone.page.clock.fastForward('00:15');
    await expect(phone.entry('Rent')).toHaveText([/Today/, /Feb 28/]);
    await phone.goOnline();
  });

  await test.step('an edit changes only later entries, and resuming skips the paused months', async () => {
    await openPlan(phone, 'Recurring');
    await expect(rent).toContainText('Apr 30');
    await act('Edit');
    await phone.field('Amount').fill('1500');
    await phone.tap('Save');
    await act('Pause');
    await expect(phone.text('Rent paused')).toBeVisible();
    await phone.untilAllSent();

    await reopenOn('2099-05-31');
    await act('Resume');
    await expect(rent).toContainText('Jun 30');
    await act('Delete');
    await expect(phone.text('Nothing repeats here yet')).toBeVisible();
    await phone.untilAllSent();
    expect(await records(maya.space, 'entries').list()).toMatchObject([
      { date: '2099-02-28', amount: -145_000, categoryId: 'personal_bills' },
      { date: '2099-03-31', amount: -145_000 },
      { date: '2099-05-31', amount: -150_000 },
    ]);
  });
});

test('a phone does not post a rule that was paused on another device', async ({ openPhone }) => {
  const maya = await addPerson('Maya');
  const [gym] = await addRules(maya, maya.personal, [
    { payee: 'Gym', cost: '45', nextDate: '2099-02-03' },
    { cost: '1450', nextDate: '2099-02-04' },
  ]);
  const phone = await openPhone(maya, { clock: '2099-02-01T12:00' });
  await expect.poll(async () => JSON.stringify(await phone.storage())).toContain('Gym');
  await phone.page.goto('about:blank');
  await changeRecord(maya.space, 'recurringRules', gym.id, { active: false });

  await phone.page.clock.setSystemTime('2099-02-05T12:00');
  await phone.page.goto('/');
  await expect(phone.testId('entry-row')).toHaveText([/Rent/]);
});

test('opening the app posts a partner’s shared rule, and a new one converts and splits', async ({
  openPhone,
}) => {
  const { maya, theo, household } = await addCouple();
  await addRules(maya, household, [{ cost: '1450', nextDate: addDays(dayAt(Date.now()), -2) }]);
  const phone = await openPhone(theo);
  const entries = () => records(household.space, 'entries').list((all) => all.orderBy('date'));
  await expect.poll(entries).toMatchObject([{ payee: 'Rent', ownerId: maya.id }]);
  await openPlan(phone, 'Recurring');
  await phone.chooseLedger('Household');
  await phone.testId('rule-row').click();
  await expect(phone.text('Maya set this up, so only they can change it.')).toBeVisible();
  await phone.tap('Close');

  await phone.tap('New recurring entry');
  await phone.field('Name').fill('Storage');
  await phone.field('Amount').fill('100');
  await phone.tap(/^Currency/);
  await phone.page.getByRole('searchbox', { name: 'Search currencies' }).fill('EUR');
  await phone.choose(/EUR/);
  await phone.testId('conversion').click();
  await phone.field('Rate for 1 EUR').fill('1,10');
  await phone.tap('Use this rate');
  await phone.choose('Weekly');
  await phone.choose('Maya');
  await expect(phone.testId('shares')).toContainText('$55.00');
  await phone.tap('Save');
  await expect
    .poll(entries)
    .toMatchObject([
      { payee: 'Rent' },
      { ownerId: theo.id, amount: -10_000, currency: 'EUR', amountHome: -11_000, paidBy: 'a' },
    ]);
});
