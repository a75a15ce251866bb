import { createKeyRecycler } from './recycledKeys';

it('keeps the keys of rows that stay, and hands on those of rows that go', () => {
  const recycle = createKeyRecycler();
  const keysOf = (ids: string) => [...recycle([...ids]).values()].join('');
  expect(['abc', 'dabc', 'xyb', 'xybzwv'].map(keysOf)).toEqual(['012', '3012', '301', '301456']);
});
