import type { Remote } from '@/src/api/remote';

/** Marks this moment. The result gives a server time no later than the mark, or null offline. */
export type MarkMoment = () => () => Promise<number | null>;

/** Asks the server once, then counts on the steady clock, since the device's own may be wrong. */
export function createServerClock(remote: Remote): MarkMoment {
  let offset: Promise<number> | undefined;
  return () => {
    const mark = performance.now();
    return async () => {
      offset ??= remote.serverTime().then((time) => time - performance.now());
      try {
        return (await offset) + mark;
      } catch {
        offset = undefined;
        return null;
      }
    };
  };
}
