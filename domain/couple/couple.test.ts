import fc from 'fast-check';
import { MAX_NOTE_LENGTH } from '../ledger/entry';
import { occasionsOf } from './countdown';
import { latestTick, linesOf, noteListing } from './lists';

const tick = (seat, state, editedAt, after = null, itemId = 'milk'): any => ({
  itemId,
  seat,
  state,
  editedAt,
  after,
  editIds: [`${seat}1`],
});
const item = (id, order, createdAt = 0): any => ({ id, text: id, order, createdAt });
const anyState = fc.constantFrom('open', 'done', 'cleared');

describe('ticks', () => {
  it('lets the one made in sight of the other win, whatever the clocks say', () => {
    fc.assert(
      fc.property(anyState, anyState, fc.nat(), fc.nat(), (first, second, clockA, clockB) => {
        const [a, b] = [tick('a', first, clockA), tick('b', second, clockB, 'a1')];
        expect([latestTick([a, b]), latestTick([b, a])]).toEqual([b, b]);
      }),
    );
  });

  it('gives both phones the later of two made apart, in either order of arrival', () => {
    fc.assert(
      fc.property(anyState, anyState, fc.nat(3), fc.nat(3), (first, second, clockA, clockB) => {
        const [a, b] = [tick('a', first, clockA, 'b0'), tick('b', second, clockB)];
        expect(latestTick([a, b])).toBe(latestTick([b, a]));
        expect(latestTick([a, b]).editedAt).toBe(Math.max(clockA, clockB));
      }),
    );
  });
});

describe('a list', () => {
  it('keeps the order of adding under a wrong clock, sinks the ticked and drops the cleared', () => {
    const lines = linesOf(
      [item('eggs', 3, 1), item('milk', 0), item('soap', 1), item('basil', 2, 999)],
      [tick('b', 'done', 1), tick('a', 'cleared', 1, null, 'soap')],
    );
    expect(lines.map((line) => [line.item.id, line.done])).toEqual([
      ['basil', false],
      ['eggs', false],
      ['milk', true],
    ]);
  });

  it('becomes a note of as many whole items as fit', () => {
    const note = noteListing(linesOf(Array(100).fill(item('🍣 sushi', 0)), []));
    expect(note).toMatch(/^(🍣 sushi, )+🍣 sushi…$/);
    expect(note.length).toBeLessThanOrEqual(MAX_NOTE_LENGTH);
  });
});

describe('countdowns', () => {
  it.each([
    ['2024-02-29', true, '2027-02-01', { day: '2027-02-28', daysToGo: 27, years: 3 }],
    ['2024-02-29', true, '2027-02-28', { day: '2027-02-28', daysToGo: 0, years: 3 }],
    ['2024-02-29', true, '2027-03-01', { day: '2028-02-29', daysToGo: 365, years: 4 }],
    ['2029-01-01', true, '2027-01-01', { day: '2029-01-01', daysToGo: 731, years: 0 }],
    ['2027-01-01', false, '2027-01-13', { day: '2027-01-01', daysToGo: -12, years: 0 }],
  ])('counts to %s (yearly: %s) from %s', (date, yearly, today, occasion) => {
    expect(occasionsOf([{ date, yearly } as any], today)).toMatchObject([occasion]);
  });

  it('puts the nearest first and those that have passed last', () => {
    const dates = ['2027-01-01', '2027-03-01', '2027-01-09', '2027-01-20'];
    const occasions = occasionsOf(
      dates.map((date): any => ({ date })),
      '2027-01-10',
    );
    expect(occasions.map(({ daysToGo }) => daysToGo)).toEqual([10, 50, -1, -9]);
  });
});
