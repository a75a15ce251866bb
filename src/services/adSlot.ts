import { PLUS_FEATURES, type PlusFeature } from '@/domain/plus/entitlement';
import { dayOfMonth, type Day } from '@/domain/values/day';

/** Decides what fills the space for an ad. */
export interface AdSlot {
  /** Null draws nothing, and is the answer for every paid account. */
  adFor(viewer: { paid: boolean; today: Day }): PlusFeature | null;
}

/** Pitches another part of Plus each day. No ad network is involved. */
export const ownAds: AdSlot = {
  adFor: ({ paid, today }) =>
    paid ? null : (PLUS_FEATURES[dayOfMonth(today) % PLUS_FEATURES.length] ?? null),
};
