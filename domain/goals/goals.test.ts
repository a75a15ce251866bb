import fc from 'fast-check';
import { contributionFormSchema } from './forms';
import { progressOf, savedBy } from './progress';

const TODAY = '2027-01-08';
const given = (amount, seat = null) => ({ amount, seat });
const progress = (target, dueDate, ...amounts) =>
  progressOf(
    { target, dueDate },
    amounts.map((amount) => given(amount)),
    TODAY,
  );

it('sums contributions and withdrawals, in all and by person', () => {
  expect(progress(20_000, null, 5000, 3000)).toMatchObject({
    saved: 8000,
    remaining: 12_000,
    fraction: 0.4,
  });
  const contributions = [given(5000, 'a'), given(3000, 'b'), given(-2000, 'a')];
  expect([savedBy('a', contributions), savedBy('b', contributions)]).toEqual([3000, 3000]);
});

it('shows 100% only once the target is reached', () => {
  expect(progress(100_000, null, 99_999).fraction).toBe(0.99);
  expect(progress(100_000, '2026-01-01', 120_000)).toEqual({
    saved: 120_000,
    remaining: 0,
    fraction: 1,
    overdue: false,
    monthly: null,
  });
});

it.each([
  ['2028-01-08', 10_000],
  ['2027-06-30', 20_000],
  ['2027-02-01', 120_000],
  [TODAY, 120_000],
  ['2027-01-07', null],
  [null, null],
])('spreads 1,200 that is due on %s as %s a month', (dueDate, monthly) => {
  expect(progress(120_000, dueDate)).toMatchObject({ monthly, overdue: dueDate === '2027-01-07' });
});

it('asks for the least a month that gets there', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), (target) => {
      const { monthly } = progress(target, '2027-08-08');
      expect(monthly * 7).toBeGreaterThanOrEqual(target);
      expect((monthly - 1) * 7).toBeLessThan(target);
    }),
  );
});

it('lets a withdrawal take no more than is saved', () => {
  const withdraw = (amount) =>
    contributionFormSchema('USD', '.', 735).safeParse({ direction: 'withdraw', amount, note: '' });
  expect(withdraw('7,35').data.amount).toBe(-735);
  expect(withdraw('7.36').error.issues).toMatchObject([{ message: 'moreThanSaved' }]);
});
