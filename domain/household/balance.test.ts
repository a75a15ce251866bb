import fc from 'fast-check';
import { monthBalance, monthBalances, sharedTotalsOf, type SharedCost } from './balance';
import { EQUAL_SPLIT, otherSeat, splitFor, WHOLE_SHARE } from './split';

const SIXTY_FORTY = splitFor({ mode: 'percent', percentA: 60 }, null);

const paid = (paidBy, cost: number, split = EQUAL_SPLIT, kind = cost > 0 ? 'expense' : 'refund') =>
  ({ kind, amount: -cost, amountHome: -cost, paidBy, split }) as SharedCost;
const balanceOf = (entries: SharedCost[], settlements = []) =>
  monthBalance('2027-01', sharedTotalsOf(entries), settlements);

it('rounds a month once: 10.01 a hundred times leaves 500.50 owing', () => {
  expect(balanceOf(Array(100).fill(paid('a', 1001))).owedToA).toBe(50_050);
});

it('makes no debt of joint spending, income or transfers', () => {
  const entries = [
    paid('joint', 10_000),
    paid('a', -300_000, EQUAL_SPLIT, 'income'),
    paid('b', 500, EQUAL_SPLIT, 'transfer'),
  ];
  expect(balanceOf(entries)).toMatchObject({ owedToA: 0, paid: { a: 0, b: 0, joint: 10_000 } });
});

it('takes exact shares in the entry’s own currency', () => {
  const inYen = { ...paid('a', 10_050, { mode: 'exact', shareA: 5000 }), amount: -15_000 };
  expect(balanceOf([inYen]).owedToA).toBe(6700);
});

it('treats a settlement as a payment, which a later edit or deletion reopens', () => {
  const settled = [{ month: '2027-01', from: 'b', amount: 4000 }];
  expect(balanceOf([paid('a', 10_000, SIXTY_FORTY)], settled)).toMatchObject({
    owedToA: 0,
    reopened: false,
  });
  expect(balanceOf([paid('a', 15_000, SIXTY_FORTY)], settled)).toMatchObject({
    owedToA: 2000,
    reopened: true,
  });
  expect(monthBalances({}, settled as never, '2027-02')).toMatchObject([
    { owedToA: 0 },
    { owedToA: -4000, reopened: true },
  ]);
});

describe('for any month', () => {
  const anyEntries = fc.array(
    fc
      .tuple(
        fc.constantFrom('a', 'b'),
        fc.integer({ min: -1e9, max: 1e12 }),
        fc.integer({ min: 0, max: WHOLE_SHARE }),
      )
      .map(([seat, cost, shareA]) => paid(seat, cost || 1, { mode: 'income', shareA })),
  );

  it('is within half a cent of the exact debt, and the shares add up to what was paid', () => {
    fc.assert(
      fc.property(anyEntries, (entries) => {
        const { owedToA, paid: sums, share } = balanceOf(entries);
        const exact = entries.reduce(
          (sum, { paidBy, amountHome, split }) =>
            sum + BigInt(-amountHome) * BigInt((paidBy === 'a' ? WHOLE_SHARE : 0) - split.shareA),
          0n,
        );
        expect(Math.abs(Number(BigInt(owedToA) * 10_000n - exact))).toBeLessThanOrEqual(5000);
        expect(share.a + share.b).toBe(sums.a + sums.b);
      }),
    );
  });

  it('gives the same debt with the seats swapped, and none once everything is refunded', () => {
    fc.assert(
      fc.property(anyEntries, (entries) => {
        const swapped = entries.map(({ paidBy, amount, split }) =>
          paid(otherSeat(paidBy as never), -amount, {
            ...split,
            shareA: WHOLE_SHARE - split.shareA,
          }),
        );
        const refunds = entries.map(({ paidBy, amount, split }) => paid(paidBy, amount, split));
        expect(balanceOf(entries).owedToA + balanceOf(swapped).owedToA).toBe(0);
        expect(balanceOf([...entries, ...refunds]).owedToA).toBe(0);
      }),
    );
  });
});
