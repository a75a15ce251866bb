import { setTimeout as sleep } from 'node:timers/promises';
import { faker } from '@faker-js/faker/locale/base';
import { entryFields } from '@/dev/seed/entryFields';
import { addCouple } from '@/dev/seed/people';
import { summarize } from '@/domain/ledger/summary';
import { fieldsOf, isLive, versionOf } from '@/domain/records/envelope';
import { addDays, dayAt, monthOf } from '@/domain/values/day';
import { records } from '@/functions/src/platform/records';
import { deleting, saving } from '@/src/sync/changes';
import { allSent, eventually } from './device';
import { Model } from './model';
import { TriggerEvents } from './triggerEvents';
import { addUnreliablePhone } from './unreliablePhone';

const OPERATIONS = Number(process.env.ENDURANCE_OPERATIONS ?? 300);
const BETWEEN_CALMS = 200;
const SEED = Number(process.env.ENDURANCE_SEED ?? 2027);

const byId = (entries) =>
  entries
    .map((entry) => ({ id: entry.id, ...fieldsOf(entry) }))
    .sort((a, b) => a.id.localeCompare(b.id));

it(
  `leaves three devices and the server equal to the model after ${OPERATIONS} operations`,
  async () => {
    faker.seed(SEED);
    const { arrayElement: pick, weightedArrayElement } = faker.helpers;
    const { maya, theo, household } = await addCouple();
    const [model, events] = [new Model(), new TriggerEvents()];
    const phones = [];
    for (const person of [maya, maya, theo])
      phones.push(await addUnreliablePhone(person, model, events, faker));

    const accepted = new Set<string>();
    const anyDay = () => addDays(dayAt(Date.now()), -faker.number.int(150));
    const anyCost = () => faker.number.float({ min: 0.01, max: 500 }).toFixed(2);

    /** An edit counts as accepted only if the app lived to say that it was saved. */
    async function commit({ sync, died }, change) {
      const saved = sync.commit(change);
      const editId = versionOf(sync.find(change.space, 'entries', change.recordId));
      await Promise.race([saved.then(() => accepted.add(editId)), died]);
    }

    const changing = (makeChange) => async (phone, ledger) => {
      const reading = phone.sync.read(ledger.space, 'entries', [monthOf(anyDay())]);
      const entries = (await Promise.race([reading, phone.died])) ?? [];
      // The first few of a month, so that two devices often pick the same one.
      const own = entries.filter(({ ownerId }) => ownerId === phone.person.id).slice(0, 3);
      if (own.length > 0) await commit(phone, makeChange(pick(own), ledger, phone.person));
    };

    const operations = [
      [
        25,
        (phone, ledger) =>
          commit(
            phone,
            saving(
              ledger.space,
              'entries',
              faker.string.uuid(),
              entryFields(phone.person, ledger, { cost: anyCost(), date: anyDay() }),
            ),
          ),
      ],
      [
        30,
        changing(({ id, date }, ledger, person) =>
          saving(
            ledger.space,
            'entries',
            id,
            entryFields(person, ledger, { cost: anyCost(), date }),
          ),
        ),
      ],
      [
        15,
        changing((entry, { space }) =>
          saving(space, 'entries', entry.id, { ...entry, date: anyDay() }),
        ),
      ],
      [8, changing(({ id }, { space }) => deleting(space, 'entries', id))],
      [4, ({ sync }) => sync.setConnected(false)],
      [6, ({ sync }) => sync.setConnected(true)],
      [4, (phone) => void (phone.stepsToLive = faker.number.int({ min: 1, max: 12 }))],
    ] as const;

    /** A spell of good signal, without which the backlog would outgrow the emulator. */
    async function calm() {
      for (const phone of phones) await Object.assign(phone, { lossy: false }).restart();
      await Promise.all(phones.map(({ sync }) => allSent(sync)));
      await Promise.all(phones.map((phone) => Object.assign(phone, { lossy: true }).drainStream()));
    }

    for (let done = 1; done <= OPERATIONS; done++) {
      const phone = pick(phones);
      if (phone.stepsToLive <= 0) await phone.restart(faker.datatype.boolean(0.7));
      const operate = weightedArrayElement(
        operations.map(([weight, value]) => ({ weight, value })),
      );
      await operate(phone, pick([household, phone.person.personal]));
      await sleep(faker.number.int(40));
      if (done % BETWEEN_CALMS === 0 || done === OPERATIONS) await calm();
    }

    expect(accepted.size).toBeGreaterThan(OPERATIONS / 3);
    expect([...accepted].filter((editId) => !model.delivered.has(editId))).toEqual([]);
    for (const { sync, person } of phones) {
      expect(sync.store.getState().refused).toEqual([]);
      for (const { space } of [household, person]) {
        const expected = byId(model.entriesIn(space));
        expect(byId((await records(space, 'entries').list()).filter(isLive))).toEqual(expected);
        // Summaries are checked before the months are loaded, which would work them out afresh.
        await eventually(() => {
          for (const [month, summary] of Object.entries(sync.store.getState().summaries[space])) {
            expect(summary).toEqual(
              summarize(expected.filter(({ date }) => monthOf(date) === month)),
            );
          }
        });
        await eventually(async () =>
          expect(byId(await sync.read(space, 'entries'))).toEqual(expected),
        );
      }
    }

    for (const deliver of faker.helpers.shuffle(events.deliveries)) await deliver();
    const edited = model.logged.map(({ recordId }) => recordId);
    const activity = records(household.space, 'activity').ref.where('what.type', '==', 'entry');
    const logged = (await activity.get()).docs.map((event) => event.get('what.entryId'));
    expect(logged.sort()).toEqual(edited.sort());
  },
  OPERATIONS * 1000,
);
