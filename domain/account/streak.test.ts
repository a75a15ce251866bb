import { streakAfterLogging, streakJoined, streakOn } from './streak';

const streak = { days: 12, lastLogDate: '2027-02-28' };

it('starts at 1, grows on the next day and starts again after a gap', () => {
  expect(streakAfterLogging(undefined, '2027-03-01')).toEqual({
    days: 1,
    lastLogDate: '2027-03-01',
  });
  expect(streakAfterLogging(streak, '2027-03-01').days).toBe(13);
  expect(streakAfterLogging(streak, '2027-03-02').days).toBe(1);
});

it('is unchanged by a second entry, even after flying west', () => {
  expect(streakAfterLogging(streak, '2027-02-28')).toBeNull();
  expect(streakAfterLogging(streak, '2027-02-27')).toBeNull();
});

it('shows 0 after a missed day', () => {
  expect(['2027-03-01', '2027-03-02'].map((today) => streakOn(streak, today))).toEqual([12, 0]);
});

it.each([
  [1, '2027-03-01', { days: 13, lastLogDate: '2027-03-01' }],
  [3, '2027-03-02', { days: 14, lastLogDate: '2027-03-02' }],
  [1, '2027-03-02', { days: 1, lastLogDate: '2027-03-02' }],
  [20, '2027-02-27', { days: 21, lastLogDate: '2027-02-28' }],
  [1, '2027-02-28', null],
  [5, '2027-01-10', null],
])('joins another device’s %i days up to %s', (days, lastLogDate, joined) => {
  expect(streakJoined(streak, { days, lastLogDate })).toEqual(joined);
});
