import type { CallableOptions } from 'firebase-functions/https';
import type { Receipt, StoreName } from '@/domain/plus/calls';
import { Refusal } from '@/domain/server/refusal';

/** Null for a purchase that gives nothing: unpaid, on hold or revoked. */
export type PaidUntil = number | 'forever' | null;

/** What a store says of a purchase now. */
export interface StorePurchase {
  /** Stays the same across a subscription's renewals. */
  id: string;
  /** The latest payment. */
  orderId: string | null;
  paidUntil: PaidUntil;
  /** What `beginPurchase` gave the account that paid. A redeemed gift code has none. */
  buyerToken: string | null;
  /** A refund that the store announces once, and leaves out of later answers. */
  refundedOrderId?: string;
  /** An earlier subscription whose paid time this one took over. */
  replacedId?: string;
  /** Present while the store waits to hear that the purchase reached an account. */
  acknowledge?(): Promise<unknown>;
}

/** Both methods ask the store itself, and refuse with `purchaseInvalid` or `storeUnreachable`. */
export interface Store {
  verify(receipt: Receipt): Promise<StorePurchase>;
  /** The purchase that a server notification is about, or null when it is about none. */
  follow(notification: unknown): Promise<StorePurchase | null>;
}

/** A store is null until it is configured. */
export interface Stores extends Record<StoreName, () => Store | null> {
  secrets: CallableOptions['secrets'];
}

export function openStore(stores: Stores, name: StoreName): Store {
  const store = stores[name]();
  if (!store) throw new Refusal('storeNotConfigured');
  return store;
}
