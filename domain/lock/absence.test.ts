import { mustLockAfter } from './absence';

it.each([
  ['a glance away', 59_999, 59_999, false],
  ['a minute away', 60_000, 60_000, true],
  ['a minute asleep, when uptime stands still', 60_000, 0, true],
  ['a clock set back to before leaving', -1, 0, true],
  ['a clock set back to hide ten minutes', 20_000, 600_000, true],
  ['a clock set back by ten seconds', 20_000, 30_000, true],
  ['a clock that corrected itself by a second', 29_000, 30_000, false],
])('judges %s', (_, clock, uptime, locks) => {
  const left = { clock: 1_800_000_000_000, uptime: 5000 };
  expect(mustLockAfter(left, { clock: left.clock + clock, uptime: left.uptime + uptime })).toBe(
    locks,
  );
});
