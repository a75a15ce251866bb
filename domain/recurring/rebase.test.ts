import fc from 'fast-check';
import { addMonths, dayInMonth, monthOf } from '../values/day';
import { rebaseSchedule } from './rebase';
import { datesThrough, movedPast, type Schedule } from './schedule';

const monthly = (month: string, anchorDay: number, more = {}): Schedule => ({
  ...{ interval: 'monthly', anchorDay, nextDate: dayInMonth(month, anchorDay) },
  ...{ endDate: null, active: true, ...more },
});

it('posts each month once, wherever its day is moved and however many were posted unseen', () => {
  const day = fc.integer({ min: 1, max: 31 });
  fc.assert(
    fc.property(day, day, fc.nat(14), (from, to, unseen) => {
      const base = monthly('2027-01', from);
      const posted = datesThrough(base, '2029-12-31', unseen);
      const stored = { ...base, ...movedPast(base, posted.at(-1) ?? '') };
      const after = rebaseSchedule(stored, base, monthly('2027-01', to));
      expect(after.anchorDay).toBe(to);
      expect([...posted, ...datesThrough(after, '2028-12-31')].map(monthOf)).toEqual(
        Array.from({ length: 24 }, (_, index) => addMonths('2027-01', index)),
      );
    }),
  );
});

it.each([
  [
    'a day later, into the next month',
    ['2027-02', 31],
    ['2027-01', 31],
    ['2027-02', 1],
    '2027-03-01',
  ],
  [
    'a day earlier, into the last month',
    ['2027-04', 1],
    ['2027-03', 1],
    ['2027-02', 28],
    '2027-03-28',
  ],
  [
    'after a month that is still owed',
    ['2027-02', 20],
    ['2027-03', 1],
    ['2027-03', 5],
    '2027-02-20',
  ],
] as const)('moves a rule %s', (_, stored, base, edited, nextDate) => {
  const [now, then, wanted] = [stored, base, edited].map(([month, day]) => monthly(month, day));
  expect(rebaseSchedule(now, then, wanted)).toEqual({ ...wanted, nextDate });
});

it('starts again a rule that ran out while its end was being put off', () => {
  const base = monthly('2027-02', 1, { endDate: '2027-02-01' });
  const over = { ...base, ...movedPast(base, '2027-02-01') };
  expect(rebaseSchedule(over, base, { ...base, endDate: null })).toEqual(monthly('2027-03', 1));
  expect(rebaseSchedule(over, base, base)).toEqual(over);
});
