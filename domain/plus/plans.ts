export const PLANS = ['yearly', 'monthly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

/** The same in both stores. */
export const productIdOf = (plan: Plan): string => `twopurse.plus.${plan}`;

export const planOf = (productId: string | undefined): Plan | undefined =>
  PLANS.find((plan) => productIdOf(plan) === productId);

/** A plan as the person's store sells it. */
export interface Offer {
  plan: Plan;
  /** As the store writes it, which is how it must be shown. */
  displayPrice: string;
  /** In major units, for comparing plans. */
  price: number | null;
}

/** What a year saves on twelve months, rounded down to a whole percent so that it never overstates. */
export function yearlySaving(offers: readonly Offer[]): number {
  const priceOf = (wanted: Plan) => offers.find(({ plan }) => plan === wanted)?.price;
  const [month, year] = [priceOf('monthly'), priceOf('yearly')];
  return month && year ? Math.max(0, Math.floor(100 - (100 * year) / (12 * month))) / 100 : 0;
}
