import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { getFirestore } from 'firebase-admin/firestore';
import { connectToEmulators, signInAs } from '@/dev/emulated';
import type { Person } from '@/dev/seed/people';
import { ports } from '@/dev/stack/settings';
import { createRemote, type Remote } from '@/src/api/remote';
import type { KeyValueStorage } from '@/src/services/storage';
import { Sync } from '@/src/sync/sync';
import { MemoryStorage } from '../fakes/storage';

setLogLevel('silent');
jest.setTimeout(300_000);

const cleanUps: (() => unknown)[] = [];
export const afterTest = (cleanUp: () => unknown) => void cleanUps.unshift(cleanUp);
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});
afterAll(() => getFirestore().terminate());

/** Repeats a check until it passes. */
export async function eventually<Result>(
  check: () => Result,
  tries = 3000,
): Promise<Awaited<Result>> {
  try {
    return await check();
  } catch (error) {
    if (tries === 0) throw error;
    await sleep(50);
    return eventually(check, tries - 1);
  }
}

/** Unlike `sync.allSent`, it waits through the emulator's moments offline. */
export const allSent = (sync: Sync) =>
  eventually(() => expect(sync.store.getState().unsent).toBe(0));

export function connectPhone(through = ports) {
  const firebase = connectToEmulators(through, inMemoryPersistence, randomUUID());
  afterTest(() => deleteApp(firebase.auth.app));
  return firebase;
}

/**
 * Under load the emulator sometimes garbles a gRPC stream, and Firestore then waits a minute
 * before trying again. This redials sooner, as returning to the app does.
 */
function redialling(remote: Remote): Remote {
  let timer: ReturnType<typeof setTimeout>;
  afterTest(() => clearTimeout(timer));
  return {
    ...remote,
    setNetwork(enabled) {
      clearTimeout(timer);
      return remote.setNetwork(enabled);
    },
    listen: (place, from, listener) =>
      remote.listen(place, from, {
        ...listener,
        onChanges(changes) {
          clearTimeout(timer);
          if (!changes.current)
            timer = setTimeout(() => [false, true].forEach(remote.setNetwork), 3000);
          listener.onChanges(changes);
        },
      }),
  };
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
  const remote = createRemote(firebase, person.id);
  const own = {
    storage: new MemoryStorage(),
    remote: through === ports ? redialling(remote) : remote,
  };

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
