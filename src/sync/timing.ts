import { Refusal } from '@/domain/server/refusal';
import { SECOND } from '@/domain/values/duration';

const LONGEST_BACKOFF = 30 * SECOND;

/** Doubles from about a second, spread out so that phones do not all return at once. */
export const backoff = (failures: number): number =>
  Math.min(LONGEST_BACKOFF, SECOND * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);

export function withTimeout<Result>(work: Promise<Result>, limit: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('offline')), limit);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs jobs one at a time, in the order given, whether or not the earlier ones fail. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
