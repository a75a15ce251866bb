import fc from 'fast-check';
import bundled from '@/functions/src/fx/bundledRates.json';
import names from '@/src/locales/en/currencyNames.json';
import { convertedSchema, rateSchema } from '../values/conversion';
import { addDays } from '../values/day';
import { MAX_AMOUNT } from '../values/money';
import { cachedQuotes, trimmed, uncachedDays, withAnswer } from './cache';
import { asCharged, atTypedRate, convertInForm, rateField } from './formRate';
import { converterOf, quoteFrom, rateTableSchema } from './rates';

const table = (date, dollars) => ({ date, base: 'EUR', rates: { USD: dollars } });
const [march, april] = [table('2027-03-01', '1.1'), table('2027-04-01', '1.2')];
const converter = (tables) => converterOf((from, to, day) => quoteFrom(tables, from, to, day));

describe('published rates', () => {
  it('bundles a rate for every currency that can be picked', () => {
    expect(Object.keys(rateTableSchema.parse(bundled).rates).length).toBeGreaterThanOrEqual(150);
    expect(Object.keys(names).filter((code) => !(code in bundled.rates))).toEqual([]);
  });

  it.each([
    ['2027-03-31', '2027-03-01'],
    ['2027-04-01', '2027-04-01'],
    ['2030-01-01', '2027-04-01'],
    ['2020-01-01', '2027-03-01'],
  ])('on %s uses the rate of %s', (day, rateDate) => {
    expect(quoteFrom([march, april], 'EUR', 'USD', day)).toMatchObject({ rateDate });
  });

  it('makes JPY 15,000 at 0.0067 into USD 100.50', () => {
    const yen = { date: '2027-03-01', base: 'USD', rates: { JPY: '149.25373134' } };
    expect(converter([yen])(-15_000, 'JPY', 'USD', '2027-03-01')).toMatchObject({
      amountHome: -10_050,
      fxRate: '0.0067',
    });
  });

  it('invents no rate, and stores no amount that is too large', () => {
    expect(converter([march])(100, 'GBP', 'USD', '2027-03-01')).toBeNull();
    expect(converter([march])(MAX_AMOUNT, 'EUR', 'USD', '2027-03-01')).toBeNull();
  });

  it('gives any pair a storable rate near the true one, and a refund that mirrors its expense', () => {
    const code = fc.constantFrom(...Object.keys(bundled.rates));
    const convert = converter([bundled]);
    fc.assert(
      fc.property(code, code, fc.integer({ min: 1, max: 1e6 }), (from, to, amount) => {
        const refund = convertedSchema.parse(convert(amount, from, to, bundled.date));
        expect(Number(refund.fxRate) / (bundled.rates[to] / bundled.rates[from])).toBeCloseTo(1, 4);
        expect(convert(-amount, from, to, bundled.date).amountHome + refund.amountHome).toBe(0);
      }),
    );
  });
});

describe('the cache', () => {
  const cache = withAnswer([], ['2027-03-10'], [march]);
  const quoteOn = (day, today) => cachedQuotes(cache, today)('EUR', 'USD', day);

  it('marks a day that it was never told about as pending, with the rate’s true date', () => {
    expect(quoteOn('2027-03-05', '2027-04-02').rateSource).toBe('table');
    expect(quoteOn('2027-04-02', '2027-04-02')).toEqual({
      fxRate: '1.1',
      rateDate: '2027-03-01',
      rateSource: 'pending',
    });
    expect(cachedQuotes([], '2027-04-02')('EUR', 'USD', '2027-04-02')).toBeNull();
  });

  it('gives a later day today’s rate, and never asks about it', () => {
    expect(quoteOn('2027-06-01', '2027-03-10').rateSource).toBe('table');
    expect(uncachedDays(cache, ['2027-06-01', '2027-03-02'], '2027-03-11')).toEqual(['2027-03-11']);
  });

  it('agrees with the server on every day that it calls settled', () => {
    const day = fc.nat(60).map((count) => addDays('2027-01-01', count));
    const days = fc.uniqueArray(day, { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(days, fc.array(days, { maxLength: 4 }), day, (dates, questions, probe) => {
        const tables = dates.map((date, index) => table(date, `1.${index}1`));
        const truth = (on) => quoteFrom(tables, 'EUR', 'USD', on);
        const answer = (asked) =>
          tables.filter(({ date }) => asked.some((on) => truth(on).rateDate === date));
        const held = questions.reduce((all, asked) => withAnswer(all, asked, answer(asked)), []);

        expect(uncachedDays(held, questions.flat(), '2028-01-01')).toEqual([]);
        const quote = cachedQuotes(held, '2028-01-01')('EUR', 'USD', probe);
        if (quote?.rateSource === 'table') expect(quote).toEqual(truth(probe));
      }),
    );
  });

  it('keeps the newest table when an import fetches a year of old ones', () => {
    const days = Array.from({ length: 365 }, (_, count) => addDays('2020-01-01', count));
    const tables = days.map((day) => table(day, '1'));
    const kept = trimmed(withAnswer(cache, days, tables));
    expect(kept.length).toBeLessThan(50);
    expect(kept).toContainEqual(cache[0]);
  });
});

describe('a form', () => {
  const wanted = { amount: -10_000, currency: 'EUR', homeCurrency: 'USD', date: '2027-03-05' };
  const stored = { ...wanted, ...converter([march])(-10_000, 'EUR', 'USD', wanted.date) };
  const newer = quoteFrom([april], 'EUR', 'USD', april.date);

  it('keeps EUR 100 at 110.00 when the rate has become 1.20', () => {
    expect(convertInForm(wanted, stored, newer).amountHome).toBe(-11_000);
    expect(convertInForm({ ...wanted, amount: -5000 }, stored, newer).amountHome).toBe(-5500);
  });

  it.each([
    ['another day', { date: '2027-04-02' }, {}],
    ['another home currency', {}, { homeCurrency: 'CAD' }],
    ['a pending rate', {}, { rateSource: 'pending' }],
  ])('takes the published rate for %s', (_, now, before) => {
    expect(convertInForm({ ...wanted, ...now }, { ...stored, ...before }, newer)).toMatchObject({
      amountHome: -12_000,
      rateSource: 'table',
    });
  });

  it('keeps a typed rate on any day', () => {
    const typed = { ...wanted, ...atTypedRate(wanted, '1.05') };
    expect(convertInForm({ ...wanted, date: april.date }, typed, newer).amountHome).toBe(-10_500);
  });

  it('keeps a card’s charge to the cent, however its rate rounds', () => {
    const size = fc.integer({ min: 1, max: MAX_AMOUNT });
    const [from, to] = [fc.constantFrom('KWD', 'JPY'), fc.constantFrom('BHD', 'KRW', 'USD')];
    fc.assert(
      fc.property(size, size, from, to, (amount, charged, currency, homeCurrency) => {
        const spent = { ...wanted, amount: -amount, currency, homeCurrency };
        const saved = convertInForm(spent, { ...spent, ...asCharged(spent, charged) }, newer);
        expect(saved).toMatchObject({ amountHome: -charged, rateSource: 'charged' });
        if (charged / amount < 1e10) rateSchema.parse(saved.fxRate);
      }),
    );
  });

  it.each([
    ['1,08', '1.08'],
    ['.0067', '0.0067'],
    [' 150. ', '150'],
    ['0', undefined],
    ['', undefined],
    ['-1', undefined],
    ['1e9', undefined],
    ['1.2.3', undefined],
  ])('reads the rate "%s" as %s', (text, rate) => {
    expect(rateField.safeParse(text).data).toBe(rate);
  });
});
