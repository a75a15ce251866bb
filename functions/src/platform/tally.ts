import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { DAY } from '@/domain/values/duration';

export interface Allowance {
  times: number;
  within: number;
}

/** The times at which something happened in the last day, for rate limits. */
export async function readTally(transaction: Transaction, path: string, now: number) {
  const reference = getFirestore().doc(path);
  const stored = (await transaction.get(reference)).data() as { times: number[] } | undefined;
  const times = (stored?.times ?? []).filter((time) => time > now - DAY);

  return {
    times,
    /** Milliseconds until one more is allowed; 0 when it is allowed now. */
    waitFor(...allowances: Allowance[]): number {
      const freeAt = allowances.map((each) => (times.at(-each.times) ?? -Infinity) + each.within);
      return Math.max(now, ...freeAt) - now;
    },
    add() {
      transaction.set(reference, {
        times: [...times, now],
        deleteAt: Timestamp.fromMillis(now + DAY),
      });
    },
  };
}
