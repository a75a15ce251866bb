import { publishRates } from '@/dev/seed/rates';
import { server } from '@/dev/seed/server';
import { fxRatesCall } from '@/domain/fx/calls';
import bundled from '@/functions/src/fx/bundledRates.json';
import { converterFor, rateDocuments } from '@/functions/src/fx/rates';
import { outcomeOf, times } from './support';

const ask = (days, caller = { id: 'anyone' }) => server.call(caller, fxRatesCall, { days });
const datesFor = async (days) => (await ask(days)).map(({ date }) => date);

// Every test shares the tables, so these are dated where no other looks.
beforeAll(async () => {
  await publishRates('2150-03-01', { EUR: '1.10' });
  await publishRates('2150-04-01', { EUR: '1.20' });
});

it('files the bundled table under its own date', async () => {
  expect(await ask([bundled.date])).toMatchObject([{ date: bundled.date, base: 'USD' }]);
  expect((await rateDocuments().doc(bundled.date).get()).get('rates.GBP')).toBe(bundled.rates.GBP);
});

it('gives each day the newest table on or before it, once', async () => {
  const days = ['2150-03-01', '2150-03-31', '2150-04-01', '2150-09-09'];
  expect(await datesFor(days)).toEqual(['2150-04-01', '2150-03-01']);
});

it('gives the oldest table for a day before them all', async () => {
  const [oldest] = (await rateDocuments().listDocuments()).map(({ id }) => id).sort();
  expect(await datesFor(['1990-01-01', '1991-01-01'])).toEqual([oldest]);
});

it('converts for other server code, each amount at its own day’s rate', async () => {
  const days = ['2150-03-15', '2150-04-15'];
  const convert = await converterFor(days);
  expect(days.map((day) => convert(10_000, 'EUR', 'USD', day).amountHome)).toEqual([
    11_000, 12_000,
  ]);
});

it('refuses a signed-out caller, a day that never was, and too many days', async () => {
  expect(await outcomeOf(ask(['2150-03-01'], null))).toBe('signedOut');
  expect(await outcomeOf(ask(['2027-02-30']))).toBe('invalid');
  expect(await outcomeOf(ask(times(101, () => '2150-03-01')))).toBe('invalid');
});
