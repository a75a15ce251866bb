import { SECOND } from '@/domain/values/duration';
import type { Clock } from './clock';

/** Work that yields after each write, and can be dropped there and begun again from the top. */
export type Steps = AsyncGenerator<void, void>;

/** Well inside the minute that a callable is given. */
const WORK_A_CALL = 20 * SECOND;

/** Resolves to false if the time ran out first. */
export async function takeSteps(steps: Steps, clock: Clock, duration = WORK_A_CALL) {
  const deadline = clock.now() + duration;
  while (!(await steps.next()).done) if (clock.now() > deadline) return false;
  return true;
}
