import type { LimitStanding } from './standing';

/** The percentages of a limit at which people are told, lowest first. */
export const THRESHOLDS = [80, 100] as const;
export type Threshold = (typeof THRESHOLDS)[number];

type Use = Pick<LimitStanding, 'spent' | 'limit'>;

/** Rounded down, so that a figure never reads as a threshold that has not been reached. */
export const wholePercentUsed = ({ spent, limit }: Use): number =>
  Math.floor((spent * 100) / limit);

/** The highest threshold that spending has reached. A month with no spending reaches none. */
export const thresholdReached = ({ spent, limit }: Use): Threshold | null =>
  THRESHOLDS.filter((percent) => spent > 0 && spent * 100 >= limit * percent).at(-1) ?? null;
