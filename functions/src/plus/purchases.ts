import { createHash } from 'node:crypto';
import { getFirestore, type CollectionReference, type Transaction } from 'firebase-admin/firestore';
import type { StoreName } from '@/domain/plus/calls';
import { readStanding } from '../account/standing';
import { transact } from '../platform/records';
import { buyers, findBuyer } from './buyers';
import { applyPurchases } from './grant';
import type { PaidUntil, StorePurchase } from './stores';

interface PurchaseRecord extends Pick<StorePurchase, 'orderId' | 'paidUntil'> {
  /** Null until an account claims a purchase that names none. */
  userId: string | null;
  refundedOrderIds: string[];
  askedAt: number;
}

interface StoreAnswer {
  store: StoreName;
  purchase: StorePurchase;
  /** Taken before asking, so that a slow answer cannot undo one that was asked for later. */
  askedAt: number;
}

const purchases = () =>
  getFirestore().collection('purchases') as CollectionReference<PurchaseRecord>;
const purchasesOf = (transaction: Transaction, userId: string) =>
  transaction.get(purchases().where('userId', '==', userId));

function withRefunds(record: PurchaseRecord, refundedOrderId: string | undefined): PurchaseRecord {
  const refunded = new Set(record.refundedOrderIds);
  if (refundedOrderId) refunded.add(refundedOrderId);
  return {
    ...record,
    refundedOrderIds: [...refunded],
    paidUntil: record.orderId && refunded.has(record.orderId) ? null : record.paidUntil,
  };
}

/** A store can go on calling a replaced subscription paid, so no later answer may revive it. */
const asReplaced = (record: PurchaseRecord | undefined): PurchaseRecord => ({
  userId: null,
  orderId: null,
  refundedOrderIds: [],
  ...record,
  paidUntil: null,
  askedAt: Number.MAX_SAFE_INTEGER,
});

/** What each of an account's purchases is paid until, once `changed` is written. */
async function paidBy(
  transaction: Transaction,
  userId: string,
  changed: Map<string, PurchaseRecord>,
) {
  const { docs } = await purchasesOf(transaction, userId);
  const unchanged = docs.filter(({ id }) => !changed.has(id)).map((other) => other.data());
  return [...unchanged, ...changed.values()]
    .filter((record) => record.userId === userId)
    .map(({ paidUntil }) => paidUntil);
}

/**
 * Files a store's answer and updates everyone whose Plus rests on it. A purchase belongs to the
 * account that last paid for it or, when that is unknown or deleted, to the first that claims it.
 */
export const recordPurchase = ({ store, purchase, askedAt }: StoreAnswer, claimantId?: string) =>
  transact(async (transaction) => {
    // Refuses an account that was deleted while the store was being asked.
    if (claimantId) await readStanding(claimantId, transaction);
    const find = (storeId: string) =>
      transaction.get(
        purchases().doc(`${store}_${createHash('sha256').update(storeId).digest('hex')}`),
      );
    const filed = await find(purchase.id);
    const replaced = purchase.replacedId ? await find(purchase.replacedId) : undefined;
    const [stored, earlier] = [filed.data(), replaced?.data()];

    const stale = stored && stored.askedAt > askedAt;
    const latest = stale ? stored : { ...purchase, askedAt };
    const buyerId = stale ? undefined : await findBuyer(transaction, purchase.buyerToken);
    const record = withRefunds(
      {
        userId: buyerId ?? stored?.userId ?? earlier?.userId ?? claimantId ?? null,
        orderId: latest.orderId,
        paidUntil: latest.paidUntil,
        askedAt: latest.askedAt,
        refundedOrderIds: stored?.refundedOrderIds ?? [],
      },
      purchase.refundedOrderId,
    );
    const changed = new Map([[filed.id, record]]);
    if (replaced) changed.set(replaced.id, asReplaced(earlier));

    const paidByUser = new Map<string, PaidUntil[]>();
    for (const userId of new Set([record.userId, stored?.userId, earlier?.userId]))
      if (userId) paidByUser.set(userId, await paidBy(transaction, userId, changed));

    await applyPurchases(transaction, paidByUser, askedAt);
    changed.forEach((each, id) => transaction.set(purchases().doc(id), each));
    return record;
  });

/** For a person's download of their own data. */
export async function listPurchases(userId: string) {
  const { docs } = await transact((transaction) => purchasesOf(transaction, userId));
  return docs.map((purchase) => {
    const { orderId, paidUntil, refundedOrderIds } = purchase.data();
    return { store: purchase.id.split('_')[0], orderId, paidUntil, refundedOrderIds };
  });
}

/** For deleting an account. What it bought can then be restored to another. Safe to repeat. */
export const forgetPurchases = (userId: string) =>
  transact(async (transaction) => {
    for (const { ref } of (await purchasesOf(transaction, userId)).docs) transaction.delete(ref);
    transaction.delete(buyers().doc(userId));
  });
