import { faker } from '@faker-js/faker/locale/en';
import { addDays, dayOfMonth, type DayRange } from '@/domain/values/day';
import type { EntrySketch } from '../seed/entryFields';

export interface Habit extends Pick<EntrySketch, 'category' | 'kind'> {
  payees: string[];
  cost: [min: number, max: number];
  /** A day of the month, or about how many times a month. */
  when: { day: number } | { times: number };
  notes?: string[];
}

/** The entries that some habits leave over a range of days. The same seed gives the same ones. */
export function entriesFrom(
  habits: Habit[],
  { first, last }: DayRange,
  seed: number,
): EntrySketch[] {
  faker.seed(seed);
  const entries: EntrySketch[] = [];
  for (let date = first; date <= last; date = addDays(date, 1)) {
    for (const {
      payees,
      cost: [min, max],
      when,
      notes = [],
      ...fields
    } of habits) {
      const happens =
        'day' in when ? when.day === dayOfMonth(date) : faker.datatype.boolean(when.times / 30);
      if (!happens) continue;
      entries.push({
        ...fields,
        date,
        cost: faker.number.float({ min, max, multipleOf: 0.05 }).toFixed(2),
        payee: faker.helpers.arrayElement(payees),
        note: faker.helpers.arrayElement([...notes, '', '', '', '', '']),
      });
    }
  }
  return entries;
}
