import fc from 'fast-check';
import { ticksFor } from './scale';

it('chooses round ticks', () => {
  expect(ticksFor([2_835_500, 3_394_015], 100)).toEqual([2_800_000, 3_200_000, 3_600_000]);
  expect(ticksFor([0, 0], 100)).toEqual([0, 100, 200]);
});

it('spans any amounts with three different ticks', () => {
  const amount = fc.oneof(fc.integer({ min: -9000, max: 9000 }), fc.integer());
  fc.assert(
    fc.property(amount, amount, (a, b) => {
      const [low, middle, high] = ticksFor([Math.min(a, b), Math.max(a, b)], 100);
      expect(low).toBeLessThanOrEqual(Math.min(a, b));
      expect(high).toBeGreaterThanOrEqual(Math.max(a, b));
      expect(middle).toBeGreaterThan(low);
    }),
    { numRuns: 2000 },
  );
});
