import { randomUUID } from 'node:crypto';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { readStanding } from '../account/standing';
import { transact } from '../platform/records';

export const buyers = () => getFirestore().collection('buyers');

/** A random name for an account, which the stores attach to whatever it buys. */
export const buyerTokenOf = (userId: string): Promise<string> =>
  transact(async (transaction) => {
    await readStanding(userId, transaction);
    const buyer = await transaction.get(buyers().doc(userId));
    if (buyer.exists) return buyer.get('token') as string;
    const token = randomUUID();
    transaction.create(buyer.ref, { token });
    return token;
  });

export async function findBuyer(transaction: Transaction, token: string | null) {
  if (!token) return undefined;
  return (await transaction.get(buyers().where('token', '==', token))).docs[0]?.id;
}
