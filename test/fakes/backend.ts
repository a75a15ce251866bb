import { NEW_STANDING, newProfile } from '@/domain/account/collections';
import { starterCategories } from '@/domain/ledger/starterCategories';
import type { CollectionName } from '@/domain/records/collections';
import { applyEdit, judgeEdit, type Edit } from '@/domain/records/edit';
import { ONLY, type Envelope } from '@/domain/records/envelope';
import { ROOT, type Space } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import type { Backend } from '@/src/api/backend';
import { en } from '@/src/locales/en';
import { placeKey } from '@/src/store/recordStore';

export const MAYA = { userId: 'maya', email: 'maya@example.com' };
export const PERSONAL = { id: 'personal', space: 'users/maya', currency: 'USD' } as const;
export const HOUSEHOLD = {
  id: 'ours',
  space: 'households/ours',
  currency: 'USD',
  seatA: 'maya',
} as const;

/** A server for screens under Jest, holding Maya, who is linked to Theo. It keeps what is sent. */
export function fakeBackend(account: typeof MAYA | null = MAYA) {
  const places = new Map<string, Map<string, Envelope>>();
  const sent: Edit[] = [];
  let writes = 0;
  const held = (space: Space, collection: CollectionName, id: string) =>
    places.get(placeKey({ space, collection }))?.get(id);

  function write(edit: Edit, ownerId = MAYA.userId) {
    const records = places.get(placeKey(edit)) ?? new Map();
    const record = {
      ...applyEdit(records.get(edit.recordId), edit, ownerId),
      syncedAt: ++writes,
    };
    places.set(placeKey(edit), records.set(record.id, record));
    return record;
  }
  const add = (
    space: Space,
    collection: CollectionName,
    { id, ...fields }: any,
    ownerId?: string,
  ) =>
    write(
      {
        space,
        collection,
        id: `added${writes}`,
        recordId: id,
        fields,
        deleted: false,
        baseVersion: null,
        editedAt: 1,
        yields: false,
      },
      ownerId,
    );

  const common = { currency: 'USD', timeZone: 'UTC' };
  add(PERSONAL.space, 'profile', { id: ONLY, ...newProfile('Maya', 'USD') });
  add(PERSONAL.space, 'standing', { id: ONLY, ...NEW_STANDING, householdId: HOUSEHOLD.id });
  add(PERSONAL.space, 'ledgers', {
    ...common,
    id: PERSONAL.id,
    kind: 'personal',
    name: '',
    monthStartDay: 1,
    archived: false,
  });
  add(ROOT, 'households', {
    ...common,
    id: HOUSEHOLD.id,
    memberIds: ['maya', 'theo'],
    seats: { a: { userId: 'maya', name: 'Maya' }, b: { userId: 'theo', name: 'Theo' } },
    status: 'active',
    endedAt: null,
    incomeConsent: { a: false, b: false },
    incomeShareA: null,
    epoch: 0,
  });
  for (const [kind, { id, space }] of [
    ['personal', PERSONAL],
    ['household', HOUSEHOLD],
  ] as const) {
    for (const category of starterCategories(kind, id, en.ledger.starters))
      add(space, 'categories', category);
  }

  const backend = {
    auth: {
      watch: (onChange) => onChange(account),
      watchMethods: () => () => undefined,
      signInWithToken: jest.fn(),
      signOut: jest.fn(),
    },
    call: jest.fn().mockRejectedValue(new Refusal('offline')),
    remoteFor: () => ({
      listen(place, _from, { onChanges }) {
        onChanges({
          records: [...(places.get(placeKey(place))?.values() ?? [])],
          current: true,
          nextPage: null,
        });
        return () => undefined;
      },
      async send(_place, edits) {
        sent.push(...edits);
        return edits.flatMap((edit) => {
          const stored = held(edit.space, edit.collection, edit.recordId);
          return judgeEdit(stored, edit) === 'apply' ? write(edit) : (stored ?? []);
        });
      },
      fetchDatedFrom: async () => [],
      serverTime: async () => Date.now(),
      setNetwork: async () => undefined,
    }),
  };
  return { backend: backend as typeof backend & Backend, add, held, sent };
}
