import { decimalsOf } from '@/domain/values/currency';
import { toLocalDate, type Day, type DayRange, type Month } from '@/domain/values/day';
import type { Amount } from '@/domain/values/money';
import type { DecimalMark } from '@/domain/values/typedAmount';

export interface MoneyStyle {
  /** Shows + as well as −. */
  signed?: boolean;
  /** Leaves the decimals off a whole amount. */
  trim?: boolean;
}

const DATE_STYLES = {
  weekday: { weekday: 'long', month: 'long', day: 'numeric' },
  datedWeekday: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  shortWeekday: { weekday: 'short' },
  long: { month: 'long', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  dated: { month: 'short', day: 'numeric', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  shortMonthAndYear: { month: 'short', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;
export type DayStyle = 'weekday' | 'long' | 'short';

const inSameYear = (a: Day | Month, b: Day) => a.slice(0, 4) === b.slice(0, 4);

/** Intl formatters are slow to make and quick to use. */
function cache<Value>() {
  const made = new Map<string, Value>();
  return (key: string, make: () => Value): Value => {
    const value = made.get(key) ?? make();
    made.set(key, value);
    return value;
  };
}

export function createFormat(locale: string) {
  const numberFormats = cache<Intl.NumberFormat>();
  const dateFormats = cache<Intl.DateTimeFormat>();
  const numbers = (key: string, options: Intl.NumberFormatOptions) =>
    numberFormats(key, () => new Intl.NumberFormat(locale, options));
  const dates = (style: DateStyle) =>
    dateFormats(
      style,
      () => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], calendar: 'gregory' }),
    );

  const day = (value: Day, style: DateStyle = 'long') => dates(style).format(toLocalDate(value));
  const decimalMark: DecimalMark = numbers('plain', {}).format(1.5).includes(',') ? ',' : '.';

  /** An unsigned number of major units, with exactly this many decimals. */
  const inCurrency = (value: number, currency: string, decimals: number) =>
    numbers(currency + decimals, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }).format(value);

  return {
    locale,
    decimalMark,
    inCurrency,
    day,

    money(amount: Amount, currency: string, { signed, trim }: MoneyStyle = {}): string {
      const decimals = decimalsOf(currency);
      const value = Math.abs(amount) / 10 ** decimals;
      const sign = amount < 0 ? '−' : signed && amount > 0 ? '+' : '';
      return sign + inCurrency(value, currency, trim && Number.isInteger(value) ? 0 : decimals);
    },

    percent: (fraction: number, maximumFractionDigits = 0) =>
      numbers(`%${maximumFractionDigits}`, { style: 'percent', maximumFractionDigits }).format(
        fraction,
      ),

    /** A day, with its year when that is not today's. */
    date(value: Day, today: Day, style: DayStyle = 'short') {
      if (inSameYear(value, today)) return day(value, style);
      return day(value, style === 'weekday' ? 'datedWeekday' : 'dated');
    },

    /** Names the year only when it is not today's. */
    month: (month: Month, today: Day) =>
      day(`${month}-01`, inSameYear(month, today) ? 'month' : 'monthAndYear'),

    /** Given today, it names the year of a range that lies outside this one. */
    range({ first, last }: DayRange, today: Day = last) {
      const isThisYear = [first, last].some((end) => inSameYear(end, today));
      return `${day(first, 'short')} – ${day(last, isThisYear ? 'short' : 'dated')}`;
    },

    time: (instant: number) => dates('time').format(instant),
  };
}

export type Format = ReturnType<typeof createFormat>;
