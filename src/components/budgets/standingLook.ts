import type { LimitStanding } from '@/domain/budgets/standing';
import { thresholdReached } from '@/domain/budgets/thresholds';

/** How close a limit is, as a word for the catalogue and the colour that goes with it, if any. */
export function standingLook(standing: LimitStanding) {
  if (standing.left < 0) return { state: 'over', alarm: 'danger' } as const;
  if (standing.left === 0) return { state: 'usedUp', alarm: 'warning' } as const;
  if (thresholdReached(standing)) return { state: 'low', alarm: 'warning' } as const;
  return { state: 'fine', alarm: undefined } as const;
}
