import { isDay, type Day } from '../values/day';
import { fold } from '../values/text';
import { localeParts } from './locale';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

// English, German, French, Spanish, Italian, Portuguese, Dutch, Nordic, Polish, Turkish and Malay.
const MONTH_NAMES = [
  'january januari janner janvier enero gennaio janeiro stycznia styczen ocak',
  'february februari fevrier febrero febbraio fevereiro lutego luty subat',
  'march marz maerz mrz mars marzo marco maart mrt marts marca marzec maret mac',
  'aprile avril abril kwietnia kwiecien nisan',
  'mayo maio maggio mei maja mayis',
  'june junio juin giugno junho czerwca czerwiec haziran',
  'july julio juillet luglio julho lipca lipiec temmuz julai',
  'augustus augusti aout agosto sierpnia sierpien agustos agustus agt ogos',
  'september septembre septiembre settembre setembro wrzesnia wrzesien eylul',
  'october oktober octobre octubre ottobre outubro pazdziernika ekim',
  'november novembre noviembre novembro listopada kasim',
  'december dezember decembre diciembre dicembre dezembro desember grudnia grudzien aralik disember',
];

/** Every name and its abbreviations. One that two months share, such as `jui`, is neither. */
const MONTHS = new Map<string, number | null>();
MONTH_NAMES.forEach((names, index) => {
  for (const name of names.split(' ')) {
    for (let length = 3; length <= name.length; length++) {
      const start = name.slice(0, length);
      const shared = MONTHS.has(start) && MONTHS.get(start) !== index + 1;
      MONTHS.set(start, shared ? null : index + 1);
    }
  }
});

/** 1 to 12 for a month's name, whole or cut to three letters or more, in any case. */
export const monthNumber = (name: string): number | null =>
  MONTHS.get(fold(name).replace(/\.$/, '')) ?? null;

/** 70 to 99 are the last century's. */
const fullYear = (year: string): string =>
  year.length === 2 ? (year < '70' ? '20' : '19') + year : year;

/** The day with these parts, if there is one. The month is a number or a name. */
export function dayFromParts(year: string, month: string, day: string): Day | null {
  const number = /^\d/.test(month) ? month : String(monthNumber(month));
  const text = `${fullYear(year)}-${number.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) ? text : null;
}

export type DateParts = readonly [string, string, string];

/** The day that three parts, as written from left to right, give in one order. */
export function dayInOrder([first, second, third]: DateParts, order: DateOrder): Day | null {
  if (order === 'ymd') return dayFromParts(first, second, third);
  return order === 'dmy' ? dayFromParts(third, second, first) : dayFromParts(third, first, second);
}

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'FM', 'MH', 'PA'];
const YEAR_FIRST_REGIONS = ['CN', 'JP', 'KR', 'KP', 'TW', 'HU', 'LT', 'MN', 'SE', 'IR'];

/** How people with this locale read 03/04/05. */
export function dateOrderOf(locale: string): DateOrder {
  const { language, region } = localeParts(locale);
  if (MONTH_FIRST_REGIONS.includes(region) || (region === 'CA' && language !== 'fr')) return 'mdy';
  return YEAR_FIRST_REGIONS.includes(region) ? 'ymd' : 'dmy';
}
