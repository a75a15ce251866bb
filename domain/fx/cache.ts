import { z } from 'zod';
import { daySchema, isWithin, type Day } from '../values/day';
import { compareText } from '../values/text';
import { quoteFrom, rateTableSchema, type Quote, type RateTable } from './rates';

const TABLES_KEPT = 45;

/** Each table with the days on which the server has said that it applies. Latest fetched first. */
export const rateCacheSchema = z
  .array(rateTableSchema.extend({ first: daySchema, last: daySchema }))
  .catch([]);
export type RateCache = z.infer<typeof rateCacheSchema>;

/** Nobody knows a later day's rate yet, so it takes today's. */
const rateDay = (day: Day, today: Day): Day => (day < today ? day : today);

const covers = (cache: RateCache, day: Day) => cache.some((table) => isWithin(day, table));

/** The days to ask the server about. */
export const uncachedDays = (cache: RateCache, days: readonly Day[], today: Day): Day[] =>
  [...new Set(days.map((day) => rateDay(day, today)))].filter((day) => !covers(cache, day)).sort();

/** Adds the server's answer for some days. */
export function withAnswer(
  cache: RateCache,
  days: readonly Day[],
  tables: readonly RateTable[],
): RateCache {
  const oldestFirst = [...tables].sort((a, b) => compareText(a.date, b.date));
  const fresh = oldestFirst.map((table, index) => {
    const next = oldestFirst[index + 1];
    const known = cache.find(({ date }) => date === table.date);
    const span = [
      ...days.filter((day) => (index === 0 || day >= table.date) && (!next || day < next.date)),
      ...(known ? [known.first, known.last] : []),
    ];
    return {
      ...table,
      first: span.reduce((a, b) => (a < b ? a : b), table.date),
      last: span.reduce((a, b) => (a > b ? a : b), table.date),
    };
  });
  return [...fresh, ...cache.filter((held) => !tables.some(({ date }) => date === held.date))];
}

/** What is worth storing: the tables fetched last, and always the newest, for use offline. */
export function trimmed(cache: RateCache): RateCache {
  const newest = cache.reduce((latest, { date }) => (date > latest ? date : latest), '');
  return cache.filter(({ date }, index) => index < TABLES_KEPT || date === newest);
}

/** For a day that the server has not been asked about, the nearest rate held is "pending". */
export const cachedQuotes =
  (cache: RateCache, today: Day) =>
  (from: string, to: string, day: Day): Quote | null => {
    const wanted = rateDay(day, today);
    const quote = quoteFrom(cache, from, to, wanted);
    return quote && !covers(cache, wanted) ? { ...quote, rateSource: 'pending' } : quote;
  };
