import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getFirestore } from 'firebase-admin/firestore';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { connectToEmulators, signInAs } from '@/dev/emulated';
import type { Person } from '@/dev/seed/people';
import { ports } from '@/dev/stack/settings';
import { createRemote, type Remote } from '@/src/api/remote';
import type { KeyValueStorage } from '@/src/services/storage';
import { Sync } from '@/src/sync/sync';
import { MemoryStorage } from '../fakes/storage';

setLogLevel('silent');

const cleanUps: (() => unknown)[] = [];
export const afterTest = (cleanUp: () => unknown) => void cleanUps.unshift(cleanUp);
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});
afterAll(() => getFirestore().terminate());

/** Repeats a check until it passes. */
export async function eventually(check: () => unknown, tries = 1200): Promise<void> {
  try {
    await check();
  } catch (error) {
    if (tries === 0) throw error;
    await sleep(50);
    await eventually(check, tries - 1);
  }
}

export function connectPhone(through = ports) {
  const firebase = connectToEmulators(through, inMemoryPersistence, randomUUID());
  afterTest(() => deleteApp(firebase.auth.app));
  return firebase;
}

interface Parts {
  storage?: KeyValueStorage;
  remote?: Remote;
  now?(): number;
  connected?: boolean;
}

/** A signed-in phone, on which the real sync can be opened again and again. */
export async function addDevice(person: Person, through = ports) {
  const firebase = connectPhone(through);
  await signInAs(firebase, person.id);
  const own = { storage: new MemoryStorage(), remote: createRemote(firebase, person.id) };

  return {
    ...own,
    async open({ connected = true, ...parts }: Parts = {}) {
      const sync = await Sync.open({ userId: person.id, now: Date.now, ...own, ...parts });
      afterTest(() => void sync.close());
      await sync.setConnected(connected);
      return sync;
    },
  };
}
