import type { Faker } from '@faker-js/faker';
import type { Person } from '@/dev/seed/people';
import { Refusal } from '@/domain/server/refusal';
import { DAY, HOUR, SECOND } from '@/domain/values/duration';
import type { Remote } from '@/src/api/remote';
import type { KeyValueStorage } from '@/src/services/storage';
import type { Sync } from '@/src/sync/sync';
import { createQueue } from '@/src/sync/timing';
import { addDevice, eventually } from './device';
import type { Model } from './model';
import type { TriggerEvents } from './triggerEvents';

const CLOCK_ERRORS = [-365 * DAY, -2 * HOUR, 2 * HOUR, 365 * DAY];
const LOSS_RATE = 0.08;
const FOLLOWED = ['households', 'entries'];
const never = () => new Promise<never>(() => undefined);

// One send at a time, so that the model knows their order.
const inTurn = createQueue();

/** A phone with a wrong clock and a lossy link, which can die between any two steps. */
export async function addUnreliablePhone(
  person: Person,
  model: Model,
  events: TriggerEvents,
  random: Faker,
) {
  const device = await addDevice(person);
  const phone = {
    person,
    sync: null as Sync,
    died: null as Promise<void>,
    lossy: true,
    stepsToLive: Infinity,
    restart,
    drainStream,
  };
  let kill = () => undefined;

  /** The emulator resends a listener's whole result at each change, faster than it can be read. */
  async function drainStream() {
    await Promise.allSettled([
      device.remote.fetchDatedFrom({ space: person.space, collection: 'entries' }, '2199-01-01'),
    ]);
  }

  async function restart(connected = true) {
    kill();
    let alive = true;
    phone.stepsToLive = Infinity;
    phone.died = new Promise((resolve) => {
      kill = () => {
        alive = false;
        void phone.sync.close();
        resolve();
      };
    });

    /** A dead app takes no further step. */
    async function step() {
      if (alive && --phone.stepsToLive <= 0) kill();
      if (!alive) await never();
    }
    const lose = () => {
      if (phone.lossy && random.datatype.boolean(LOSS_RATE)) throw new Refusal('offline');
    };

    const storage: KeyValueStorage = {
      ...device.storage,
      async setMany(pairs) {
        for (const pair of pairs) await step().then(() => device.storage.setMany([pair]));
      },
      async removeMany(keys) {
        for (const key of keys) await step().then(() => device.storage.removeMany([key]));
      },
    };
    const remote: Remote = {
      ...device.remote,
      // Thousands of operations pass in a minute here, so the cursor's overlap is cut to 5 s.
      serverTime: async () => Date.now() + 55 * SECOND,
      // Hundreds of reconnections to every other collection would only wear the emulator out.
      listen: (place, ...rest) =>
        FOLLOWED.includes(place.collection)
          ? device.remote.listen(place, ...rest)
          : () => undefined,
      async send(place, edits) {
        await step().then(lose);
        const stored = await inTurn(async () => {
          // A request that the emulator fails may still have been applied, so it keeps its turn.
          const result = await events.around(edits, () =>
            eventually(() => device.remote.send(place, edits), 20),
          );
          edits.forEach((edit) => model.deliver(edit));
          return result;
        });
        await step().then(lose);
        return stored;
      },
    };

    const clockError = random.helpers.arrayElement(CLOCK_ERRORS);
    phone.sync = await device.open({
      storage,
      remote,
      connected,
      now: () => Date.now() + clockError,
    });
  }

  await restart();
  return phone;
}
