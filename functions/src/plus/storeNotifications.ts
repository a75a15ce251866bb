import { onRequest } from 'firebase-functions/https';
import { onMessagePublished } from 'firebase-functions/pubsub';
import type { StoreName } from '@/domain/plus/calls';
import { Refusal } from '@/domain/server/refusal';
import type { Clock } from '../platform/clock';
import { recordPurchase } from './purchases';
import { openStore, type Stores } from './stores';

/** A notification only prompts us to ask the store, so late and repeated ones do no harm. */
async function hear(stores: Stores, store: StoreName, notification: unknown, askedAt: number) {
  try {
    const purchase = await openStore(stores, store).follow(notification);
    if (!purchase) return 'heard';
    const { userId, paidUntil } = await recordPurchase({ store, purchase, askedAt });
    // The phone does this too, but it may stay closed after a slow payment goes through.
    if (userId && paidUntil) await purchase.acknowledge?.();
    return 'heard';
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return error.reason === 'purchaseInvalid' ? 'rejected' : 'sendAgain';
  }
}

export const appStoreNotifications = (stores: Stores, clock: Clock) =>
  onRequest({ secrets: stores.secrets }, async (request, response) => {
    const outcome = await hear(stores, 'apple', request.body, clock.now());
    response.sendStatus({ heard: 200, rejected: 400, sendAgain: 503 }[outcome]);
  });

/** Only Google Play may publish to the topic, which is what vouches for a message. */
export const playNotifications = (stores: Stores, clock: Clock) =>
  onMessagePublished<unknown>({ topic: 'play-billing', retry: true }, async ({ data }) => {
    const outcome = await hear(stores, 'google', data.message.json, clock.now());
    if (outcome === 'sendAgain') throw new Refusal('storeUnreachable');
  });
