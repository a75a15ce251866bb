import { ledgerSetup } from '@/dev/seed/people';
import { publishRates } from '@/dev/seed/rates';
import { addDays, dayAt } from '@/domain/values/day';
import { createFormat } from '@/src/utils/format';
import { addEntries, addPerson, expect, link, records, test } from '../support';
import type { Phone } from '../support/phone';

const today = dayAt(Date.now());
const rateOf = (day) => `Rate of ${createFormat('en-US').day(day, 'dated')}`;
const entriesIn = ({ space }) => records(space, 'entries').list();

async function draftIn(phone: Phone, currency: string, amount: string, payee: string) {
  await phone.draftEntry({ amount, payee });
  await phone.tap(/^Currency: /);
  await phone.page.getByPlaceholder('Search currencies').fill(currency);
  await phone.choose(new RegExp(currency));
}

test('offline, an entry takes the last cached rate, is pending, and is recomputed online', async ({
  openPhone,
}) => {
  const yesterday = addDays(today, -1);
  await publishRates(yesterday, { CHF: '1.10' });
  await publishRates(today, { CHF: '1.20' });
  const maya = await addPerson('Maya');
  const phone = await openPhone(maya, {
    clock: `${yesterday}T12:00`,
    permissions: ['local-network-access'],
  });

  await draftIn(phone, 'CHF', '100', 'Hotel');
  await expect(phone.testId('conversion')).toContainText('$110.00');
  await phone.goOffline();
  await phone.saveEntry();
  await expect(phone.entry('Hotel')).not.toContainText('Rate pending');

  await phone.page.clock.setSystemTime(`${today}T12:00`);
  await phone.page.reload();
  await draftIn(phone, 'CHF', '50', 'Fondue');
  await expect(phone.testId('conversion')).toContainText(/\$55\.00.*Rate pending/);
  await expect(phone.testId('conversion')).toContainText(rateOf(yesterday));
  await phone.saveEntry();
  await expect(phone.entry('Fondue')).toContainText('Rate pending');

  await phone.goOnline();
  await expect(phone.entry('Fondue')).toContainText('$60.00');
  await expect(phone.entry('Fondue')).not.toContainText('Rate pending');
  await phone.untilAllSent();
  expect((await entriesIn(maya)).sort((a, b) => a.amount - b.amount)).toMatchObject([
    { payee: 'Hotel', amountHome: -11_000, rateSource: 'table', rateDate: yesterday },
    { payee: 'Fondue', amountHome: -6000, rateSource: 'table', rateDate: today },
  ]);
});

test('with no rate cached it asks for one, and never recomputes what a person gave', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  const phone = await openPhone(null);
  await phone.page.route('**/fxRates', (route) => route.abort());
  await phone.button('Send code').waitFor();
  await phone.signInAs(maya);
  await phone.text('Nothing here yet').waitFor();
  await phone.goOffline();

  await draftIn(phone, 'NOK', '200', 'Ferry');
  await expect(phone.text('This phone has no rate for NOK yet.')).toBeVisible();
  await phone.tap('Save expense');
  await phone.field('Rate for 1 NOK').fill('0');
  await phone.tap('Use this rate');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.field('Rate for 1 NOK').fill('0,095');
  await phone.tap('Use this rate');
  await phone.saveEntry();

  await draftIn(phone, 'NOK', '300', 'Cabin');
  await phone.tap('Enter rate');
  await phone.choose('What I was charged');
  await phone.field(/^Charged for/).fill('29.17');
  await phone.tap('Use this amount');
  await phone.saveEntry();

  await phone.page.unroute('**/fxRates');
  await phone.goOnline();
  await expect.poll(async () => String(await phone.storage())).toContain('"base":"USD"');
  await phone.untilAllSent();
  expect((await entriesIn(maya)).sort((a, b) => b.amount - a.amount)).toMatchObject([
    { amountHome: -1900, rateSource: 'typed', fxRate: '0.095' },
    { amountHome: -2917, rateSource: 'charged' },
  ]);
});

test('an edit keeps its rate, and a move converts into the other ledger’s currency', async ({
  openPhone,
}) => {
  await publishRates(today, { CHF: '1.20', NOK: '0.10' });
  const [maya, theo] = [await addPerson('Maya'), await addPerson('Theo')];
  const household = await link(maya, theo, ledgerSetup('NOK'));
  const inFrancs = { amount: -10_000, currency: 'CHF', fxRate: '1.1', rateDate: today };
  await addEntries(maya, maya.personal, [
    { cost: '110', payee: 'Hotel', rateSource: 'table', ...inFrancs },
  ]);
  const phone = await openPhone(maya);

  await phone.entry('Hotel').click();
  await expect(phone.text('1 CHF = 1.1 USD')).toBeVisible();
  await phone.tap('Edit');
  await phone.field('Payee').fill('Lakeside');
  await phone.saveEntry();
  await expect(phone.entry('Lakeside')).toContainText('$110.00');

  await phone.entry('Lakeside').click();
  await phone.tap('Edit');
  await phone.chooseLedger('Household');
  await expect(phone.testId('conversion')).toContainText('1,200.00');
  await phone.tap('Save expense');
  await phone.tap('Move to Household');
  await expect
    .poll(() => entriesIn(household))
    .toMatchObject([{ amount: -10_000, currency: 'CHF', amountHome: -120_000, fxRate: '12' }]);
});
