import fc from 'fast-check';
import { convert } from './conversion';
import { CURRENCIES, decimalsOf } from './currency';
import { addDays, addMonths, dayAt, dayInMonth, daysBetween, isDay, timeZoneSchema } from './day';
import { fromDecimal, MAX_AMOUNT, toDecimal } from './money';
import { fold } from './text';
import { amountField, readTypedAmount, toTypedAmount } from './typedAmount';

const anyCurrency = fc.constantFrom(...CURRENCIES);
const anyAmount = fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT });

describe('money', () => {
  it('counts in each currency’s own minor unit', () => {
    expect(toDecimal(4800, 'JPY')).toBe('4800');
    expect(toDecimal(fromDecimal('1.255', 'KWD') + fromDecimal('2.005', 'KWD'), 'KWD')).toBe(
      '3.260',
    );
    expect(['MGA', 'MRU', 'IDR', 'ISK', 'IQD'].map(decimalsOf)).toEqual([2, 2, 2, 0, 3]);
  });

  it('survives a round trip through decimal text', () => {
    fc.assert(
      fc.property(anyAmount, anyCurrency, (amount, currency) => {
        expect(fromDecimal(toDecimal(amount, currency), currency)).toBe(amount);
      }),
    );
  });

  it('converts exactly, where floats would not', () => {
    expect(convert(15_000, 'JPY', 'USD', '0.0067')).toBe(10_050);
    expect(convert(100, 'EUR', 'USD', '1.005')).toBe(101);
    expect(convert(-100, 'EUR', 'USD', '1.005')).toBe(-101);
    expect(convert(-1, 'IDR', 'USD', '0.00006')).toBe(0);
  });
});

describe('a typed amount', () => {
  it.each([
    ['7,35', 'USD', '.', 735],
    ['7.35', 'EUR', ',', 735],
    ['1,234', 'USD', '.', 123_400],
    ['1,234.5', 'USD', '.', 123_450],
    ['1.234,50', 'EUR', ',', 123_450],
    ['1 234,50', 'EUR', ',', 123_450],
    ['12,34,567', 'INR', '.', 123_456_700],
    ['1,255', 'KWD', ',', 1255],
    ['4,800', 'JPY', '.', 4800],
    ['.5', 'USD', '.', 50],
    ['12.', 'USD', '.', 1200],
    ['١٢٫٥', 'USD', '.', 1250],
    ['１２', 'JPY', '.', 12],
  ] as const)('reads %s as %s', (text, currency, mark, amount) => {
    expect(readTypedAmount(text, currency, mark)).toEqual({ amount });
  });

  it.each([
    ['', 'amountMissing'],
    ['1.234', 'amountTooPrecise'],
    ['0,123', 'amountTooPrecise'],
    ['1e5', 'amountUnreadable'],
    ['-4', 'amountUnreadable'],
    ['1.2.3', 'amountUnreadable'],
    ['100000000000', 'amountTooLarge'],
  ])('refuses "%s"', (text, problem) => {
    expect(readTypedAmount(text, 'USD')).toEqual({ problem });
    expect(amountField('USD', '.').safeParse(text).error?.issues[0].message).toBe(problem);
  });

  it('reads back whatever a field starts with', () => {
    fc.assert(
      fc.property(anyAmount, anyCurrency, fc.constantFrom('.', ','), (amount, currency, mark) => {
        const text = toTypedAmount(amount, currency, mark);
        expect(readTypedAmount(text, currency, mark)).toEqual({ amount: Math.abs(amount) });
      }),
    );
  });
});

describe('days', () => {
  it('takes the day from the time zone, not from UTC', () => {
    const evening = Date.parse('2027-01-31T19:00:00-08:00');
    expect(dayAt(evening, 'America/Los_Angeles')).toBe('2027-01-31');
    expect(dayAt(evening, 'Asia/Tokyo')).toBe('2027-02-01');
    expect(timeZoneSchema.safeParse('Mars/Olympus').success).toBe(false);
  });

  it('knows how long months are', () => {
    expect(dayInMonth('2027-02', 31)).toBe('2027-02-28');
    expect(addMonths('2027-01', -2)).toBe('2026-11');
    expect(['2028-02-29', '2027-02-29', '2027-13-01'].map(isDay)).toEqual([true, false, false]);
  });

  it('knows every day of three centuries, and no other', () => {
    const wrong = [];
    for (let month = '1900-01'; month < '2200'; month = addMonths(month, 1)) {
      const last = dayInMonth(month, 31);
      for (let number = 0; number <= 32; number++) {
        const day = `${month}-${String(number).padStart(2, '0')}`;
        if (isDay(day) !== (number > 0 && day <= last)) wrong.push(day);
      }
    }
    expect(wrong).toEqual([]);
  });

  it('adds and counts days consistently', () => {
    fc.assert(
      fc.property(fc.integer({ min: -9000, max: 9000 }), (count) => {
        expect(daysBetween('2027-03-14', addDays('2027-03-14', count))).toBe(count);
      }),
    );
  });
});

it('folds case and accents', () => {
  expect(fold('Café Zoë, STRAßE, Łódź')).toBe('cafe zoe, strasse, lodz');
});
