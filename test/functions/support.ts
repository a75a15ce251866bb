import { createServer, server } from '@/dev/seed/server';
import { MINUTE } from '@/domain/values/duration';

/** Its time runs out after every single step. */
export function hurriedServer() {
  let now = Date.now();
  return createServer({ now: () => (now += MINUTE) });
}

export const finishDeletions = (on = server) => on.functions.finishDeletions.run({} as any);

/** 'ok', or the reason a call was refused. Any other failure fails the test. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    (error) => error.details?.reason ?? Promise.reject(error),
  );

/** How many of some simultaneous calls ended each way. */
export async function outcomesOf(calls: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts = {};
  for (const outcome of await Promise.all(calls.map(outcomeOf)))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export const times = <Result>(count: number, make: (index: number) => Result): Result[] =>
  Array.from({ length: count }, (_, index) => make(index));
