import { preview } from '@/test/csv/read';
import { newEntries, newSettlements } from './duplicates';

const { entries: fares } = preview(`Date,Payee,Amount\n${'2027-03-04,Metro,-3.20\n'.repeat(2)}`);
const held = (changes = {}) => fares.map((fare) => ({ ...fare, deletedAt: null, ...changes }));

test('two identical fares give two entries, and none the second time', () => {
  expect(newEntries(fares, [])).toHaveLength(2);
  expect(newEntries(fares, held().slice(1))).toHaveLength(1);
  expect(newEntries(fares, held())).toEqual([]);
});

test('deleted entries are imported again', () => {
  expect(newEntries(fares, held({ deletedAt: 1 }))).toHaveLength(2);
});

test('a note added since, or another letter case, doesn’t make a row new', () => {
  expect(newEntries(fares, held({ note: 'to work', payee: 'METRO' }))).toEqual([]);
});

test('a row with another note is new', () => {
  const back = { ...fares[0], note: 'back home' };
  expect(newEntries([back], held({ note: 'to work' }))).toEqual([back]);
});

test('a settlement is known by its month, payer and amount', () => {
  const paid = { month: '2027-03', from: 'b', amount: 4000 };
  expect(newSettlements([paid, paid], [paid])).toEqual([paid]);
  expect(newSettlements([paid], [{ ...paid, from: 'a' }])).toEqual([paid]);
});
