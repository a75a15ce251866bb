import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/server/refusal';
import { transact } from './records';

/** For work that counts a failed try: it returns its refusal, since a throw undoes the count. */
export async function transactThenRefuse<Result>(
  work: (transaction: Transaction) => Promise<Result | Refusal>,
): Promise<Result> {
  const verdict = await transact(work);
  if (verdict instanceof Refusal) throw verdict;
  return verdict;
}
