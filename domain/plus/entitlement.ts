import type { Standing } from '../account/collections';

/** How many of each a free account may have made and still have active. */
export const FREE_LIMITS = { subLedgers: 2, trips: 1, goals: 3 };

export const PLUS_FEATURES = ['subLedgers', 'trips', 'goals', 'widgets', 'themes', 'csv'] as const;
export type PlusFeature = (typeof PLUS_FEATURES)[number];

/** `needsPlus` carries the `feature` that was asked for. */
export type PlusRefusal =
  | 'needsPlus'
  | 'purchaseInvalid'
  | 'purchaseOwned'
  | 'purchaseTaken'
  | 'purchaseUnconfirmed'
  | 'nothingToRestore'
  | 'storeNotConfigured'
  | 'storeRefused'
  | 'storeUnreachable';

const ownsPlus = (standing: Standing, now: number): boolean =>
  standing.plusLifetime || (standing.plusUntil ?? 0) > now;

const inheritsPlus = (standing: Standing, now: number): boolean =>
  standing.partnerPlusLifetime || (standing.partnerPlusUntil ?? 0) > now;

export const hasPlus = (standing: Standing, now: number): boolean =>
  ownsPlus(standing, now) || inheritsPlus(standing, now);

/** What a person inherits from a partner's standing, or from having no partner. */
export const plusFrom = (partner: Pick<Standing, 'plusUntil' | 'plusLifetime'> | null) => ({
  partnerPlusUntil: partner?.plusUntil ?? null,
  partnerPlusLifetime: partner?.plusLifetime ?? false,
});
