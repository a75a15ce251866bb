import type { Amount } from '../values/money';

/**
 * An amount in 10^-24 of a minor unit. Shares are added up at this size and rounded once, so no
 * number of expenses moves a balance by a cent, and their order cannot matter.
 */
export type FineAmount = bigint;

const UNIT = 1_000_000_000_000_000_000_000_000n;

// Division truncates, so a third and a sixth fall just short of the half that they really make.
const TRUNCATION_ALLOWANCE = 1_000_000_000n;

export const toFine = (amount: Amount): FineAmount => BigInt(amount) * UNIT;

/** Halves round away from zero, as everywhere else. */
export function roundFine(fine: FineAmount): Amount {
  const half = UNIT / 2n + TRUNCATION_ALLOWANCE;
  return Number((fine < 0n ? fine - half : fine + half) / UNIT);
}
