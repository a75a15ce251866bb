import fc from 'fast-check';
import { sumOf } from '../values/money';
import { distinctPayments, markFor } from './repayments';
import { planOf, transferKey } from './settlement';
import { fewestTransfers } from './transfers';
import { placeIdAt } from './trip';

const people = (nets: number[]) => nets.map((net, index) => ({ placeId: placeIdAt(index), net }));
const after = (nets, transfers) =>
  nets.map(({ placeId, net }) => ({
    placeId,
    net:
      net +
      sumOf(
        transfers,
        ({ from, to, amount }) => (from === placeId ? amount : 0) - (to === placeId ? amount : 0),
      ),
  }));

// Small amounts, so that many subsets sum to zero.
const netsFor = (most: number) =>
  fc
    .array(fc.integer({ min: -9, max: 9 }), { maxLength: most - 1, size: 'max' })
    .map((nets) => people([...nets, 0 - sumOf(nets, Number)]));

/** Tries every way of moving each balance whole onto a later person. */
function fewestByBruteForce([first, ...rest]: number[]): number {
  if (rest.length === 0) return 0;
  if (first === 0) return fewestByBruteForce(rest);
  return (
    1 + Math.min(...rest.map((net, index) => fewestByBruteForce(rest.with(index, net + first))))
  );
}

it('takes three transfers for +40, +30, −30, −20, −20', () => {
  expect(fewestTransfers(people([40, 30, -30, -20, -20])).map(transferKey)).toEqual([
    'p003_p002_30',
    'p004_p001_20',
    'p005_p001_20',
  ]);
});

it('searches up to 16 people with a balance, and above that only matches', () => {
  const hard = [40, 30, -30, -20, -20];
  const pairs = [1000, 2000, 3000, 4000].flatMap((net) => [net, -net]);
  expect(fewestTransfers(people([...hard, ...pairs, 90000, -50000, -40000, 0]))).toHaveLength(
    3 + 6,
  );
  expect(fewestTransfers(people([...hard, ...pairs, 5000, -5000, 6000, -6000]))).toHaveLength(
    4 + 6,
  );
});

it('clears everyone in at most n − 1 transfers, in any order of input', () => {
  fc.assert(
    fc.property(netsFor(50), (nets) => {
      const transfers = fewestTransfers(nets);
      expect(after(nets, transfers).filter(({ net }) => net !== 0)).toEqual([]);
      expect(transfers.length).toBeLessThan(nets.length);
      expect(fewestTransfers([...nets].reverse())).toEqual(transfers);
    }),
  );
});

it('needs as few transfers as brute force, for up to 8 people', () => {
  fc.assert(
    fc.property(netsFor(8), (nets) => {
      expect(fewestTransfers(nets)).toHaveLength(fewestByBruteForce(nets.map(({ net }) => net)));
    }),
    { numRuns: 300 },
  );
});

it('keeps the rest of the plan as transfers are paid in any order, after any earlier repayment', () => {
  const groups = fc.oneof(
    netsFor(10),
    netsFor(30).filter((nets) => nets.length > 24),
  );
  fc.assert(
    fc.property(groups, fc.nat(5), fc.infiniteStream(fc.nat()), (nets, paidEarlier, picks) => {
      const earlier =
        paidEarlier && nets.length > 1
          ? [{ id: 'old', from: 'p001', to: 'p002', amount: paidEarlier, sequence: 1 }]
          : [];
      const paid = [];
      const unpaidNow = () =>
        planOf(after(nets, paid), [...earlier, ...paid]).filter(({ repaymentId }) => !repaymentId);

      const unpaid = unpaidNow();
      expect(after(nets, unpaid).filter(({ net }) => net !== 0)).toEqual([]);
      if (nets.length <= 10) expect(unpaid).toHaveLength(fewestTransfers(nets).length);
      while (unpaid.length > 0) {
        const [next] = unpaid.splice(picks.next().value % unpaid.length, 1);
        paid.push({ ...next, id: transferKey(next), sequence: paid.length + 2 });
        expect(unpaidNow()).toEqual(unpaid);
      }
    }),
  );
});

it('counts two marks made apart as one payment, and a second made in sight of them as another', () => {
  const transfer = { from: 'p001', to: 'p002', amount: 500 };
  const apart = [markFor(transfer, [], 'payee'), markFor(transfer, [], 'payer')];
  const second = markFor(transfer, apart, 'again');
  expect(distinctPayments([second, ...apart])).toEqual([apart[0], second]);
});
