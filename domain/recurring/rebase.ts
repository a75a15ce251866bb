import type { Day } from '../values/day';
import { dateAfter, isOver, type Schedule } from './schedule';

const isPaused = (schedule: Schedule) => !schedule.active && !isOver(schedule);

const isRetimed = (base: Schedule, edited: Schedule) =>
  base.interval !== edited.interval ||
  base.anchorDay !== edited.anchorDay ||
  base.nextDate !== edited.nextDate ||
  (isPaused(base) && !isPaused(edited));

function retimedDate(stored: Schedule, base: Schedule, edited: Schedule): Day {
  // The editor took a date for posted that was moved elsewhere and is still owed.
  const isStillOwed = stored.active && dateAfter(stored.nextDate, base) <= base.nextDate;
  if (isStillOwed && dateAfter(stored.nextDate, edited) === edited.nextDate) return stored.nextDate;

  // A date that was moved stands for the one before it, which may have been posted since.
  let { nextDate } = edited;
  for (
    let turnEnds = dateAfter(base.nextDate, stored);
    turnEnds <= stored.nextDate;
    turnEnds = dateAfter(turnEnds, stored)
  ) {
    if (nextDate < turnEnds) nextDate = dateAfter(nextDate, edited);
  }
  return nextDate;
}

/**
 * Carries an edit over to a schedule that was posted, moved or paused after its editor last saw it,
 * so that no turn is posted twice and none is lost.
 */
export function rebaseSchedule(stored: Schedule, base: Schedule, edited: Schedule): Schedule {
  const { interval, anchorDay, nextDate } = isRetimed(base, edited)
    ? { ...edited, nextDate: retimedDate(stored, base, edited) }
    : stored;
  const timing = { interval, anchorDay, nextDate, endDate: edited.endDate };
  const paused = isPaused(isPaused(edited) === isPaused(base) ? stored : edited);
  return { ...timing, active: !paused && !isOver(timing) };
}
