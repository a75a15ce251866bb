import { z } from 'zod';
import type { Space } from '@/domain/records/space';
import { DAY } from '@/domain/values/duration';
import type { ReceiptPhotos } from '@/src/services/receiptPhotos';
import { placeKey } from '@/src/store/recordStore';
import type { Sync } from '@/src/sync/sync';

const LAST_SWEEP = 'photoSweep';
const SWEEP_EVERY = 7 * DAY;
const sweepSchema = z
  .object({ at: z.number(), unused: z.array(z.string()) })
  .catch({ at: 0, unused: [] });

/** Reads months from the newest, and only until every photo is accounted for. */
async function unusedAmong(names: string[], sync: Sync, spaces: readonly Space[]) {
  const { months } = sync.store.getState();
  const stored = spaces.flatMap(
    (space) => months[placeKey({ space, collection: 'entries' })] ?? [],
  );
  const unused = new Set(names);
  for (const month of [...new Set(stored)].sort().reverse()) {
    if (unused.size === 0) break;
    const entries = await Promise.all(spaces.map((space) => sync.read(space, 'entries', [month])));
    for (const { receiptPath } of entries.flat()) if (receiptPath) unused.delete(receiptPath);
  }
  return [...unused];
}

/** Removes the photos that no entry named in two sweeps running, which leaves time for an Undo. */
export async function sweepPhotos(sync: Sync, photos: ReceiptPhotos, spaces: readonly Space[]) {
  const { local, coverage, refused } = sync.store.getState();
  const last = sweepSchema.parse(local[LAST_SWEEP]);
  const seesEveryEntry =
    refused.length === 0 &&
    spaces.every((space) => coverage[placeKey({ space, collection: 'entries' })] === 'all');
  if (!seesEveryEntry || Math.abs(Date.now() - last.at) < SWEEP_EVERY) return;

  const unused = await unusedAmong(await photos.names(), sync, spaces);
  await sync.local.set(LAST_SWEEP, { at: Date.now(), unused });
  for (const name of unused) if (last.unused.includes(name)) await photos.remove(name);
}
