import type { Standing } from '@/domain/account/collections';
import { FREE_LIMITS, hasPlus, type PlusFeature } from '@/domain/plus/entitlement';
import type { Stored } from '@/domain/records/envelope';
import { Refusal } from '@/domain/server/refusal';
import { updateStanding } from '../account/standing';
import type { Writes } from '../platform/records';

export function requirePlus(standing: Standing, feature: PlusFeature, now: number) {
  if (!hasPlus(standing, now)) throw new Refusal('needsPlus', { feature });
}

/**
 * Admits one more of something that the free tier counts. It rewrites the standing that the
 * transaction has read, so that two simultaneous claims cannot both take the last place.
 */
export function claimPlace(
  transaction: Writes,
  standing: Stored<Standing>,
  { feature, active }: { feature: keyof typeof FREE_LIMITS; active: number },
  now: number,
) {
  if (active >= FREE_LIMITS[feature]) requirePlus(standing, feature, now);
  return updateStanding(transaction, standing, {}, now);
}
