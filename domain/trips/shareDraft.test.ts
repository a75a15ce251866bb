import { equalShares, readShares, shareDraftOf } from './shareDraft';

const TEN = { amount: 1000, currency: 'USD' };
const exact = (parts) => readShares({ ...equalShares([]), mode: 'exact', parts }, TEN, '.');

it('reads exact parts with either decimal mark, and leaves out people with none', () => {
  expect(exact({ p002: '2.65', p001: '7,35', p003: '', p004: '0' }).shares).toEqual({
    shareMode: 'exact',
    participants: ['p001', 'p002'],
    shares: ['735', '265'],
  });
});

it.each([
  [{ p001: '7' }, { kind: 'short', by: 300 }],
  [
    { p001: '7', p002: '3.01' },
    { kind: 'over', by: 1 },
  ],
  [
    { p001: '10', p002: 'half' },
    { kind: 'unreadable', placeId: 'p002' },
  ],
])('refuses the exact parts %j', (parts, problem) => {
  expect(exact(parts)).toEqual({ problem });
});

it('refuses an expense that nobody shares', () => {
  expect(readShares(equalShares([]), TEN, '.')).toEqual({ problem: { kind: 'nobody' } });
});

it.each([
  ['equal', []],
  ['weighted', ['2', '1']],
  ['exact', ['735', '265']],
] as const)('saves %s shares unchanged after they are opened for editing', (shareMode, shares) => {
  const stored = { shareMode, participants: ['p001', 'p003'], shares: [...shares] };
  expect(readShares(shareDraftOf({ ...stored, ...TEN }, ','), TEN, ',').shares).toEqual(stored);
});
