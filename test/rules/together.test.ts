import { collection, getDocs } from 'firebase/firestore';
import { entryFields } from '@/dev/seed/entryFields';
import { addPerson, link } from '@/dev/seed/people';
import { addEntries, addRecords } from '@/dev/seed/records';
import { server } from '@/dev/seed/server';
import { changeMembershipCall } from '@/domain/household/calls';
import { mirroredIn } from '@/domain/records/collections';
import {
  addWorld,
  BOTH,
  canWrite,
  checkAccess,
  clientOf,
  isAllowed,
  OWNER,
  type Sample,
  type World,
} from './support';

const date = '2027-01-31';
const SUGGESTION = {
  month: '2027-01',
  currency: 'USD',
  size: 5400,
  payee: 'Corner Market',
  date,
  categoryId: null,
  paidBy: 'joint',
  split: { mode: 'exact', shareA: 100 },
  message: 'The receipt says 54',
};
const ITEM = { list: 'shopping', seat: 'a', text: 'Milk', price: 250, order: 0, date } as const;

/** One sound record of each kind for the owner, who sits in seat A, to write. */
async function samplesIn({ owner, partner, household }: World) {
  const { space } = household;
  const [mine] = await addEntries(owner, household, [{ cost: '10' }]);
  const [theirs] = await addEntries(partner, household, [{ cost: '45' }]);
  const [item] = await addRecords(partner, space, 'listItems', [{ ...ITEM, seat: 'b' }]);
  const sample = (name, id, fields): Sample => ({
    space,
    collection: name,
    id,
    fields: { seat: 'a', ...fields },
  });
  const about = (name, { id }, fields) => sample(name, `${id}_a`, { entryId: id, ...fields });
  return {
    reaction: about('reactions', theirs, { emoji: '❤️', note: 'Mangoes!' }),
    suggestion: about('fixes', theirs, { suggestion: SUGGESTION, answer: null }),
    answer: about('fixes', mine, { suggestion: null, answer: { to: 'v1', accepted: true } }),
    item: sample('listItems', 'milk', ITEM),
    tick: sample('ticks', `${item.id}_a`, { itemId: item.id, state: 'done', after: null, date }),
    countdown: sample('countdowns', 'us', { title: 'Us', date, yearly: true, picture: 'rings' }),
  };
}

const sampled = (name: string) => async (world: World) => (await samplesIn(world))[name];
const changed = (sample: Sample, fields: object, id = sample.id): Sample => ({
  ...sample,
  id,
  fields: { ...sample.fields, ...fields },
});

const OWN_SEAT = { read: BOTH, create: OWNER, update: OWNER, tombstone: OWNER };
checkAccess('households/reactions', sampled('reaction'), OWN_SEAT);
checkAccess('households/fixes', sampled('suggestion'), OWN_SEAT);
checkAccess('households/listItems', sampled('item'), OWN_SEAT);
checkAccess('households/ticks', sampled('tick'), { ...OWN_SEAT, tombstone: [] });
checkAccess('households/countdowns', sampled('countdown'), OWN_SEAT);
checkAccess(
  'households/activity',
  ({ household }) => ({
    space: household.space,
    id: 'event',
    fields: { actor: 'a', date, what: { type: 'membership', action: 'linked' } },
  }),
  { read: BOTH },
);

it('counts the 140 of a note in characters', async () => {
  const world = await addWorld();
  const { reaction } = await samplesIn(world);
  const takes = (note: string) => canWrite(world.owner, changed(reaction, { note }));
  for (const character of ['a', '寿', '🍣']) {
    expect([await takes(character.repeat(140)), await takes(character.repeat(141))]).toEqual([
      true,
      false,
    ]);
  }
});

it('refuses a second say, a say on nothing, and the other person’s side of a fix', async () => {
  const world = await addWorld();
  const { reaction, suggestion, answer, tick } = await samplesIn(world);
  const refused = [
    changed(reaction, {}, 'another'),
    changed(tick, {}, 'another'),
    changed(reaction, { entryId: 'missing' }, 'missing_a'),
    changed(suggestion, { answer: answer.fields.answer }),
    changed(answer, { suggestion: SUGGESTION }),
    changed(suggestion, { suggestion: { ...SUGGESTION, categoryId: 'personal_other' } }),
  ];
  for (const sample of refused) {
    expect([sample, await canWrite(world.owner, sample)]).toEqual([sample, false]);
  }
  expect(await canWrite(world.partner, reaction, { deleted: true })).toBe(false);
});

it('keeps an ended household readable by its two, and each of them out of the other’s next', async () => {
  const world = await addWorld();
  const { owner, partner: ex, household: past } = world;
  const entryBy = (author, ledger): Sample => ({
    space: ledger.space,
    collection: 'entries',
    id: `by-${author.id}`,
    fields: entryFields(author, ledger, { cost: '5' }),
  });
  const samples = [...Object.values(await samplesIn(world)), entryBy(owner, past)];
  for (const sample of samples) expect(await canWrite(owner, sample)).toBe(true);

  await server.call(ex, changeMembershipCall, { householdId: past.id, action: 'unlink' });
  const newcomer = await addPerson('Noor');
  const next = await link(owner, newcomer);

  for (const sample of samples) {
    expect([sample.id, await canWrite(owner, sample)]).toEqual([sample.id, false]);
    expect(await canWrite(owner, sample, { deleted: true })).toBe(false);
  }
  const accessOf = async (person, ledger) => {
    const reads = await Promise.all(
      mirroredIn(ledger.space).map((place) =>
        isAllowed(getDocs(collection(clientOf(person), `${place.space}/${place.collection}`))),
      ),
    );
    return { reads: [...new Set(reads)], writes: await canWrite(person, entryBy(person, ledger)) };
  };
  expect(await accessOf(owner, past)).toEqual({ reads: [true], writes: false });
  expect(await accessOf(ex, past)).toEqual({ reads: [true], writes: false });
  expect(await accessOf(newcomer, past)).toEqual({ reads: [false], writes: false });
  expect(await accessOf(ex, next)).toEqual({ reads: [false], writes: false });
  expect(await accessOf(newcomer, next)).toEqual({ reads: [true], writes: true });
});
