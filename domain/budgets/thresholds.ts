import type { LimitStanding } from './standing';

/** The percentages of a limit at which people are told, lowest first. */
export const THRESHOLDS = [80, 100] as const;
export type Threshold = (typeof THRESHOLDS)[number];

/** The highest threshold that spending has reached. A month with no spending reaches none. */
export const thresholdReached = ({
  spent,
  limit,
}: Pick<LimitStanding, 'spent' | 'limit'>): Threshold | null =>
  THRESHOLDS.filter((percent) => spent > 0 && spent * 100 >= limit * percent).at(-1) ?? null;
