import { readFileSync } from 'node:fs';
import { publishRates } from '@/dev/seed/rates';
import { addTrip } from '@/dev/seed/trips';
import { dayAt } from '@/domain/values/day';
import { netsOf } from '../../functions/tripSupport';
import { addPerson, expect, records, test } from '../support';
import { at, chooseCurrency, draftExpense, expectPlan, expense, submit, tickBox } from './steps';

test('acceptance 5: JPY 15,000 at a cached rate of 0.0067 is 100.50', async ({ openPhone }) => {
  await publishRates(dayAt(Date.now(), 'UTC'), { JPY: '0.0067' });
  const ana = await addPerson('Ana');
  const trip = await addTrip(ana, { guests: ['Ben'] });
  const phone = await at(`/trips/${trip.id}`, openPhone(ana, { timezoneId: 'UTC' }));
  await expect(phone.testId('own-balance')).toContainText('You are all squareSettlement');

  await draftExpense(phone, 'Ryokan', '15000');
  await chooseCurrency(phone, 'JPY');
  await expect(phone.testId('conversion')).toContainText('= $100.50');
  await phone.goOffline();
  await submit(phone);
  await expect(expense(phone, 'Ryokan')).toContainText('Advance · You$100.50¥15,000');

  await phone.goOnline();
  await phone.untilAllSent();
  expect(await records(trip.space, 'tripExpenses').list()).toMatchObject([
    { amount: 15000, currency: 'JPY', amountHome: 10050, fxRate: '0.0067', rateSource: 'table' },
  ]);
});

test('acceptance 6: a pool of 300 and an advance of 90 settle in two transfers', async ({
  openPhone,
}) => {
  const [ana, ben, cleo] = await Promise.all(['Ana', 'Ben', 'Cleo'].map((name) => addPerson(name)));
  const trip = await addTrip(ana, { members: [ben, cleo] });
  const path = `/trips/${trip.id}`;
  const [anas, bens] = [await at(path, openPhone(ana)), await at(path, openPhone(ben))];

  await anas.openTab('Pool');
  await anas.tap('Add cash');
  await anas.field('Amount').fill('300');
  await submit(anas, 'Save to the pool');
  await anas.openTab('Expenses');
  await draftExpense(anas, 'Cabin', '300', 'Pool');
  await submit(anas);
  await draftExpense(bens, 'Fuel', '90');
  await submit(bens);

  for (const phone of [anas, bens]) {
    await expect(phone.testId('trip-banner')).toContainText('$390.00$130.00 each');
    await phone.tap(/Settle up/);
    await expectPlan(phone, ['Cleo pays Ana $130.00', 'Ben pays Ana $40.00']);
  }

  await test.step('payer and payee both mark one transfer, and it is paid once', async () => {
    await bens.goOffline();
    for (const phone of [bens, anas]) {
      await tickBox(phone, /^Ben pays/).click();
      await expectPlan(phone, ['Cleo pays Ana $130.00', 'Ben pays Ana $40.00 ✓']);
    }
    await anas.untilAllSent();
    await bens.goOnline();
    await bens.untilAllSent();
    expect(await netsOf(trip)).toEqual([13_000, 0, -13_000]);
  });

  await tickBox(anas, /^Cleo pays/).click();
  await expect(bens.testId('trip-balance')).toHaveText([/\$0\.00$/, /\$0\.00$/, /\$0\.00$/]);
  await anas.tap('Finish trip');
  await anas.button('Cancel').waitFor();
  await submit(anas, 'Finish trip');
  await bens.tap('Back');
  await expect(bens.text('This trip is settled.')).toBeVisible();
  await expect(bens.button('Add an expense')).toBeHidden();
});

test('five friends in Japan: a pool in yen, an advance, the plan and its card', async ({
  openPhone,
}) => {
  const phone = await openPhone(await addPerson('Ana'));
  await phone.openTab('Together');
  await phone.tap(/^Trips/);
  await phone.tap('New trip');
  await phone.field('Trip name').fill('Japan 日本 🗾');
  for (const name of ['Ben', 'Cleo', 'Dev', '恵美']) {
    await phone.field('Friend’s name').fill(name);
    await phone.tap('Add to the trip');
  }
  await submit(phone, 'Create trip');

  await phone.openTab('Pool');
  await phone.goOffline();
  await phone.tap('Add cash');
  await phone.field('Amount').fill('20000');
  await chooseCurrency(phone, 'JPY');
  await phone.testId('conversion').or(phone.button('Enter rate')).click();
  await phone.field('Rate for 1 JPY').fill('0.0067');
  await submit(phone, 'Use this rate');
  await phone.tap('Everyone');
  await submit(phone, 'Save to the pool');

  await phone.openTab('Expenses');
  await draftExpense(phone, 'Food and trains', '85000', 'Pool');
  await submit(phone);
  await draftExpense(phone, 'Hotel', '30000', 'Ben');
  await phone.testId('conversion').or(phone.button('Enter rate')).click();
  await phone.choose('What I was charged');
  await phone.field(/^Charged for/).fill('201');
  await submit(phone, 'Use this amount');
  await submit(phone);
  await phone.openTab('Pool');
  await expect(phone.testId('pool')).toContainText('Left in the pool¥15,000Worth $100.50');

  await phone.tap(/Settle up/);
  await tickBox(phone, /^Dev pays/).click();
  await expectPlan(phone, [
    'Ana pays Ben $120.60',
    'Cleo pays Ben $20.10',
    'Dev pays Ben $20.10 ✓',
    '恵美 pays Ben $20.10',
  ]);
  await phone.testId('trip-balance').first().click();
  await expect(phone.testId('arithmetic')).toHaveText(
    'Put in the pool+$134.00Pool cash still held−$100.50Share of expenses−$154.10Balance−$120.60',
  );
  await submit(phone, 'Close');

  await phone.tap('Share card');
  await expect(
    phone.page.getByRole('img', { name: /^Japan 日本 🗾.*Ana pays Ben \$120\.60/ }),
  ).toBeVisible();
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  const png = readFileSync(await download.path());
  expect([png.toString('latin1', 1, 4), png.readUInt32BE(16)]).toEqual(['PNG', 1170]);
});
