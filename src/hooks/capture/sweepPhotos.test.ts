import { DAY } from '@/domain/values/duration';
import { sweepPhotos } from './sweepPhotos';

const SPACE = 'users/maya';

function phoneWith(names, byMonth, overrides = {}) {
  const kept = new Set(names);
  const state = {
    local: {},
    refused: [],
    coverage: { [`${SPACE}:entries`]: 'all' },
    months: { [`${SPACE}:entries`]: Object.keys(byMonth) },
    ...overrides,
  };
  const sync = {
    store: { getState: () => state },
    local: { set: async (key, value) => (state.local[key] = value) },
    read: jest.fn(async (_space, _name, [month]) =>
      byMonth[month].map((receiptPath) => ({ receiptPath })),
    ),
  };
  const photos = { names: async () => [...kept], remove: async (name) => kept.delete(name) };
  async function photosAfter(days) {
    jest.advanceTimersByTime(days * DAY);
    await sweepPhotos(sync as never, photos as never, [SPACE]);
    return [...kept];
  }
  return { photosAfter, read: sync.read };
}

beforeAll(() => jest.useFakeTimers());

it('removes a deleted entry’s photo a week after noticing, unless the entry came back', async () => {
  const byMonth = { '2025-01': ['old'], '2027-01': [null] };
  const { photosAfter } = phoneWith(['old', 'deleted', 'undone'], byMonth);
  expect(await photosAfter(0)).toHaveLength(3);
  expect(await photosAfter(1)).toHaveLength(3);
  byMonth['2027-01'].push('undone');
  expect(await photosAfter(6)).toEqual(['old', 'undone']);
});

it.each([
  ['older months are still arriving', { coverage: { [`${SPACE}:entries`]: 'recent' } }],
  ['a refused entry may name one', { refused: [{}] }],
])('removes nothing while %s', async (_, state) => {
  const { photosAfter } = phoneWith(['a'], {}, state);
  await photosAfter(0);
  expect(await photosAfter(7)).toEqual(['a']);
});

it('reads no further back than the oldest photo', async () => {
  const { photosAfter, read } = phoneWith(['a'], { '2025-01': [null], '2027-01': ['a'] });
  await photosAfter(0);
  expect(read.mock.calls).toEqual([[SPACE, 'entries', ['2027-01']]]);
});
