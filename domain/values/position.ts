import { z } from 'zod';

const LAST_POSITION = 1_000_000;

export const positionSchema = z.int().min(0).max(LAST_POSITION);

/** Stops at the last one, where records tie, so that nobody's record can leave no room for the next. */
export const positionAfter = (taken: readonly number[], steps = 1): number =>
  Math.min(LAST_POSITION, taken.reduce((last, each) => Math.max(last, each), 0) + steps);
