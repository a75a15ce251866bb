import fc from 'fast-check';
import { MAX_AMOUNT } from '../values/money';
import { shareByIncome, WHOLE_SHARE } from './split';

it.each([
  [400_000, 268_000, 5988],
  [0, 0, 5000],
  [0, 1, 0],
  [1, 0, WHOLE_SHARE],
])('gives incomes of %d and %d a share of %d', (a, b, share) => {
  expect(shareByIncome(a, b)).toBe(share);
});

it('is the nearest hundredth of a percent for any two incomes', () => {
  const income = fc.integer({ min: 1, max: MAX_AMOUNT });
  fc.assert(
    fc.property(income, income, (a, b) => {
      const error = BigInt(shareByIncome(a, b)) * BigInt(a + b) - BigInt(a) * BigInt(WHOLE_SHARE);
      expect(2 * Math.abs(Number(error))).toBeLessThanOrEqual(a + b);
    }),
  );
});
