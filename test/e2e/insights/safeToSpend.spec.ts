import { addRules } from '@/dev/seed/planning';
import { ONLY } from '@/domain/records/envelope';
import { addEntries, addPerson, addRecords, changeRecord, expect, test } from '../support';
import { trayOf } from '../support/notifications';

test('budget 900, spent 400, 200 due and 10 days left: 30 is safe to spend', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  await addRecords(maya, maya.space, 'budgets', [
    { ledgerId: 'personal', categoryId: null, from: '2099-01', limit: 90_000, rollover: false },
  ]);
  await addEntries(maya, maya.personal, [{ cost: '400', date: '2099-03-05' }]);
  await addRules(maya, maya.personal, [
    { payee: 'Gym', cost: '50', nextDate: '2099-03-24' },
    { payee: 'Car', cost: '150', nextDate: '2099-03-31' },
    { payee: 'Rent', cost: '600', nextDate: '2099-04-01' },
    { payee: 'Salary', kind: 'income', cost: '3000', nextDate: '2099-03-25' },
  ]);
  const phone = await openPhone(maya, { clock: '2099-03-22T12:00' });
  await expect(phone.testId('safe-to-spend')).toContainText('$30.00');
  await expect(phone.testId('next-bill')).toContainText('Gym');

  await phone.testId('safe-to-spend').click();
  await expect(phone.testId('safe-sum')).toContainText('Bills due by Mar 31−$200.00');
  await expect(phone.testId('rule-row')).toHaveText([/Gym/, /Car/, /Rent/]);

  await test.step('a month from the 25th has 3 days left and only the gym due', async () => {
    await changeRecord(maya.space, 'ledgers', 'personal', { monthStartDay: 25 });
    await expect(phone.testId('safe-sum')).toContainText('$150.00$450 over 3 days');
  });

  await test.step('reminders come the day before, without amounts when masked', async () => {
    const scheduled = async () => (await trayOf(phone)).scheduled.sort((a, b) => a.at - b.at);
    const reminders = phone.page.getByRole('switch', { name: /^Bill reminders/ });
    expect(await scheduled()).toEqual([]);
    await reminders.click();
    await expect
      .poll(async () => (await scheduled())[0])
      .toMatchObject({
        title: 'A bill is due tomorrow',
        body: 'Gym $50.00',
        at: new Date('2099-03-23T09:00').getTime(),
      });

    await phone.untilAllSent();
    await changeRecord(maya.space, 'profile', ONLY, { maskWidget: true });
    await expect
      .poll(async () => new Set((await scheduled()).map(({ body }) => body)))
      .toEqual(new Set(['Gym', 'Car', 'Rent']));
    await reminders.click();
    await expect.poll(scheduled).toEqual([]);
  });
});
