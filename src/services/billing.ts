import type { Receipt, StoreName } from '@/domain/plus/calls';
import type { Offer, Plan } from '@/domain/plus/plans';

export interface PaidPurchase {
  receipt: Receipt;
  /** Tells the store that it was delivered. Google refunds one left unfinished for three days. */
  finish(): Promise<void>;
}

/** The device's store. It only gives receipts: the server decides who has Plus. Rejects with a Refusal. */
export interface Billing {
  store: StoreName;
  plans(): Promise<Offer[]>;
  /** `pending` waits on a parent's approval or a slow payment, and later arrives through `watch`. */
  purchase(plan: Plan, buyerToken: string): Promise<PaidPurchase | 'pending' | 'cancelled'>;
  /** What the store account holds, as the device knows it. It never prompts. */
  entitlement(): Promise<PaidPurchase[]>;
  /** The same, fetched afresh. The store may ask the person to sign in. */
  restore(): Promise<PaidPurchase[]>;
  /** Reports payments that no `purchase` call is waiting for. */
  watch(onPaid: (purchase: PaidPurchase) => void): () => void;
  /** Opens the store's page for changing or cancelling a subscription. */
  manage(): Promise<void>;
}
