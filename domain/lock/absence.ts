import { MINUTE, SECOND } from '../values/duration';

const LOCKS_AFTER = MINUTE;
/** A phone corrects its own clock by less than this. */
const DRIFT = 2 * SECOND;

/** The phone's clock can be set. Its uptime cannot, but may stand still while the phone sleeps. */
export interface Moment {
  clock: number;
  uptime: number;
}

/** Whether the phone may have changed hands: it was away a minute, or its clock was set back. */
export function mustLockAfter(left: Moment, back: Moment): boolean {
  const [byClock, byUptime] = [back.clock - left.clock, back.uptime - left.uptime];
  return Math.max(byClock, byUptime) >= LOCKS_AFTER || byClock < Math.max(0, byUptime - DRIFT);
}
