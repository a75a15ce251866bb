import fc from 'fast-check';
import { ruleFields } from '@/dev/seed/ruleFields';
import { converterOf, quoteFrom } from '../fx/rates';
import { budgetMonthRange } from '../ledger/budgetMonth';
import { entrySchema } from '../ledger/entry';
import { addDays } from '../values/day';
import { catchUp, OCCURRENCES_A_STEP } from './catchUp';
import { ruleFormSchema } from './ruleForm';
import { datesThrough, INTERVALS, onDayOfMonth, resumedOn } from './schedule';
import { billsThrough, monthlyAverage, safeToSpend } from './upcoming';

const ledger = { id: 'personal', space: 'users/maya', currency: 'USD' } as const;
const rule = (nextDate, fields = {}): any => ({
  id: 'rent',
  ...ruleFields({ id: 'maya' }, ledger, { cost: '100', nextDate, ...fields }),
});
const euros = (date, USD) => ({ date, base: 'EUR', rates: { USD } });
const on = (today, tables = []) => ({
  today,
  currency: 'USD',
  convert: converterOf((from, to, day) => quoteFrom(tables, from, to, day)),
});
const asSaved = ({ amountHome }) => amountHome;

/** The ids posted by opening the app on each of some days. */
function postedOver(start, days) {
  const ids = [];
  let current = start;
  for (const day of days) {
    for (let step; (step = catchUp(current, on(day)));) {
      ids.push(...step.occurrences.map(({ id }) => id));
      current = { ...current, ...step.advanced };
    }
  }
  return ids;
}

describe('a schedule', () => {
  it.each([
    ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
    ['yearly', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
    ['weekly', ['2027-03-07', '2027-03-14', '2027-03-21']],
    ['fortnightly', ['2026-12-25', '2027-01-08', '2027-01-22']],
  ])('keeps its day when %s', (interval, dates) => {
    expect(datesThrough(rule(dates[0], { interval }), dates.at(-1))).toEqual(dates);
  });

  it('posts on its end date, and then stops', () => {
    const step = catchUp(rule('2027-01-15', { endDate: '2027-02-15' }), on('2027-06-01'));
    expect(step.occurrences.map(({ id }) => id)).toEqual(['rent_2027-01-15', 'rent_2027-02-15']);
    expect(step.advanced.active).toBe(false);
  });

  it('posts nothing while paused, and skips those months on resuming', () => {
    const paused = rule('2027-01-31', { active: false });
    expect(catchUp(paused, on('2027-04-10'))).toBeNull();
    expect(resumedOn(paused, '2027-04-10')).toEqual({ nextDate: '2027-04-30', active: true });
    expect(resumedOn(paused, '2027-03-31').nextDate).toBe('2027-03-31');
    expect(resumedOn({ ...paused, endDate: '2027-03-31' }, '2027-04-10').active).toBe(false);
  });

  it('moves to another day of the month without going into the past', () => {
    expect(onDayOfMonth('2027-02-10', 31, '2027-02-10')).toBe('2027-02-28');
    expect(onDayOfMonth('2027-02-10', 1, '2027-02-10')).toBe('2027-03-01');
    expect(onDayOfMonth('2027-03-01', 15, '2027-02-10')).toBe('2027-03-15');
  });

  it('cannot end before its next date', () => {
    const { ledgerId, kind, payee, categoryId, interval, anchorDay, nextDate } = rule('2027-02-10');
    const draft = { ledgerId, kind, payee, categoryId, interval, anchorDay, nextDate };
    const parse = (endDate) =>
      ruleFormSchema('USD', '.').safeParse({
        ...draft,
        paidBy: null,
        split: null,
        amount: '7,35',
        endDate,
      });
    expect(parse('2027-02-10').data.amount).toBe(735);
    expect(parse('2027-02-09').error.issues).toMatchObject([{ message: 'endsTooSoon' }]);
  });
});

describe('catching up', () => {
  it('posts the same entries, each once, however often the app is opened', () => {
    const day = fc.nat(1500).map((count) => addDays('2026-01-01', count));
    fc.assert(
      fc.property(
        day,
        fc.constantFrom(...INTERVALS),
        fc.option(day),
        fc.array(day, { minLength: 1, maxLength: 6 }),
        (first, interval, endDate, opens) => {
          const start = rule(first, { interval, endDate });
          const dates = datesThrough(start, [...opens].sort().at(-1));
          expect(postedOver(start, opens)).toEqual(dates.map((date) => `rent_${date}`));
        },
      ),
    );
  });

  it('takes a long backlog in steps of valid entries', () => {
    const { occurrences } = catchUp(rule('2000-01-01', { interval: 'weekly' }), on('2027-01-01'));
    expect(occurrences).toHaveLength(OCCURRENCES_A_STEP);
    expect(entrySchema.parse(occurrences[0].fields)).toMatchObject({
      recurringId: 'rent',
      amount: -10_000,
      date: '2000-01-01',
    });
  });

  describe('in another currency', () => {
    const tables = [euros('2027-01-01', '1.10'), euros('2027-02-01', '1.20')];
    const posted = (rateSource, held) =>
      catchUp(
        rule('2027-01-05', { currency: 'EUR', fxRate: '1.05', amountHome: -10_500, rateSource }),
        on('2027-02-05', held),
      ).occurrences.map(({ fields }) => `${fields.amountHome} ${fields.rateSource}`);

    it('gives each occurrence the rate of its own day', () => {
      expect(posted('table', tables)).toEqual(['-11000 table', '-12000 table']);
    });
    it('keeps a rate that the person typed', () => {
      expect(posted('typed', tables)).toEqual(['-10500 typed', '-10500 typed']);
    });
    it('uses the rule’s last rate, as pending, on a phone that holds none', () => {
      expect(posted('table', [])).toEqual(['-10500 pending', '-10500 pending']);
    });
  });
});

describe('safe to spend', () => {
  const march = {
    limit: 90_000,
    spent: 40_000,
    range: { first: '2027-03-01', last: '2027-03-31' },
  };

  it('is 30 for a budget of 900 with 400 spent, 200 due and 10 days left', () => {
    const rules = [
      rule('2027-03-23', { cost: '25', interval: 'weekly' }),
      rule('2027-03-31', { cost: '150' }),
      rule('2027-04-01'),
      rule('2027-03-25', { active: false }),
      rule('2027-03-25', { kind: 'income' }),
    ];
    const bills = billsThrough(rules, '2027-04-21', asSaved);
    expect(safeToSpend({ ...march, bills, today: '2027-03-22' })).toMatchObject({
      due: 20_000,
      days: 10,
      daily: 3000,
    });
  });

  it('follows a month that starts on payday', () => {
    const range = budgetMonthRange('2027-02', { monthStartDay: 25 });
    const bills = billsThrough([rule('2027-03-24'), rule('2027-03-25')], '2027-04-23', asSaved);
    expect(safeToSpend({ ...march, range, bills, today: '2027-03-24' })).toMatchObject({
      due: 10_000,
      days: 1,
      daily: 40_000,
    });
  });

  it('is the most that can be spent every day without going over', () => {
    fc.assert(
      fc.property(fc.nat(120_000), fc.nat(30), (spent, gone) => {
        const today = addDays('2027-03-01', gone);
        const { daily } = safeToSpend({ ...march, spent, bills: [], today });
        expect(daily).toBeGreaterThanOrEqual(0);
        expect(daily * (31 - gone)).toBeLessThanOrEqual(Math.max(0, 90_000 - spent));
        expect((daily + 1) * (31 - gone)).toBeGreaterThan(90_000 - spent);
      }),
    );
  });
});

it('averages running rules over a year', () => {
  const rules = [
    rule('2027-01-01', { cost: '12', interval: 'weekly' }),
    rule('2027-01-01', { cost: '120', interval: 'yearly' }),
    rule('2027-01-01', { active: false }),
    rule('2027-01-01', { cost: '1200', interval: 'fortnightly', kind: 'income' }),
  ];
  expect(monthlyAverage(rules, 'expense', asSaved)).toBe(6200);
  expect(monthlyAverage(rules, 'income', asSaved)).toBe(260_000);
});
