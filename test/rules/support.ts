import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { getFirestore } from 'firebase-admin/firestore';
import { HOST, PROJECT_ID } from '@/dev/ports';
import { addCouple, addPerson } from '@/dev/seed/people';
import { addRecords } from '@/dev/seed/records';
import { ports } from '@/dev/stack/settings';
import { isLogged, type CollectionName } from '@/domain/records/collections';
import { applyEdit } from '@/domain/records/edit';
import { toDocument } from '@/domain/records/envelope';
import { collectionPath, type Space, type SpaceKind } from '@/domain/records/space';
import { records } from '@/functions/src/platform/records';

type Caller = { id: string } | null;

export interface Sample {
  space: Space;
  collection: CollectionName;
  id: string;
  fields: Record<string, unknown>;
}

let environment: RulesTestEnvironment;
const clients = new Map();

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: HOST, port: ports.firestore },
  });
});
afterAll(() => Promise.all([environment.cleanup(), getFirestore().terminate()]));

export function clientOf(caller: Caller) {
  const context = () =>
    caller ? environment.authenticatedContext(caller.id) : environment.unauthenticatedContext();
  if (!clients.has(caller?.id)) clients.set(caller?.id, context().firestore());
  return clients.get(caller?.id);
}

/** Any failure but a denial fails the test, and so does a rule that ran out of its budget. */
export const isAllowed = (request: Promise<unknown>): Promise<boolean> =>
  request.then(
    () => true,
    (error) =>
      error.code === 'permission-denied' && !/maximum of/.test(error.message)
        ? false
        : Promise.reject(error),
  );

const pathOf = ({ space, collection: name, id }: Sample) => `${collectionPath(space, name)}/${id}`;

/** Writes as the app would, on top of whatever is stored. `tamper` then changes the document. */
export async function canWrite(
  caller: Caller,
  sample: Sample,
  { deleted = false, tamper = {} } = {},
) {
  const stored = await records(sample.space, sample.collection).get(sample.id);
  const fields = deleted && !isLogged(sample) ? {} : sample.fields;
  const edit = {
    ...sample,
    fields,
    deleted,
    id: randomUUID(),
    recordId: sample.id,
    baseVersion: null,
    editedAt: Date.now(),
    yields: false,
  };
  const document = {
    ...toDocument(applyEdit(stored, edit, caller?.id ?? 'nobody'), serverTimestamp()),
    ...tamper,
  };
  const defined = Object.entries(document).filter(([, value]) => value !== undefined);
  return isAllowed(setDoc(doc(clientOf(caller), pathOf(sample)), Object.fromEntries(defined)));
}

/** Maya (seat A) as `owner`, Theo as `partner`, their household, and a stranger. */
export async function addWorld() {
  const [{ maya, theo, household }, stranger] = await Promise.all([addCouple(), addPerson('Sam')]);
  return { owner: maya, partner: theo, stranger, household };
}
export type World = Awaited<ReturnType<typeof addWorld>>;

type Setting = Omit<Sample, 'collection'> & {
  /** More people to try, such as a former member. */
  callers?: Record<string, Caller>;
};

/** The callers that may do each thing. Nobody else may, and nobody may delete for good. */
type Access = Partial<Record<'read' | 'create' | 'update' | 'tombstone', string[]>>;

async function whoCan(
  callers: Record<string, Caller>,
  attempt: (caller: Caller) => Promise<boolean>,
) {
  const allowed = [];
  for (const [name, caller] of Object.entries(callers))
    if (await attempt(caller)) allowed.push(name);
  return allowed;
}

function tamperingsOf({ fields }: Sample, { partner }: World) {
  const spoiled = (name: string) =>
    [undefined, 0.5, 'x'.repeat(5000), { extra: 1 }].map((value) => ({ [name]: value }));
  return [
    { ownerId: partner.id },
    { extra: true },
    { syncedAt: new Date() },
    { revision: 9 },
    { editIds: ['not an id'] },
    ...Object.keys(fields).flatMap(spoiled),
  ];
}

/** Tries every operation on a collection as every caller, then every way to spoil a write. */
export function checkAccess(
  place: `${SpaceKind}/${CollectionName}`,
  setUp: (world: World) => Setting | Promise<Setting>,
  { read = [], create = [], update = [], tombstone = [] }: Access,
) {
  it(`guards ${place}`, async () => {
    const world = await addWorld();
    const { owner, partner, stranger } = world;
    const { callers: others, ...setting } = await setUp(world);
    const sample = { ...setting, collection: place.split('/')[1] } as Sample;
    const callers = { owner, partner, stranger, signedOut: null, ...others };

    const clear = () => getFirestore().doc(pathOf(sample)).delete();
    const store = () =>
      clear().then(() =>
        addRecords(owner, sample.space, sample.collection, [
          { id: sample.id, ...sample.fields } as never,
        ]),
      );
    /** Someone who is not the owner may claim to be, or may claim the document. */
    const writes =
      (prepare: () => Promise<unknown>, deleted = false) =>
      async (caller: Caller) => {
        for (const ownerId of new Set([owner.id, caller?.id ?? owner.id])) {
          await prepare();
          if (await canWrite(caller, sample, { deleted, tamper: { ownerId } })) return true;
        }
        return false;
      };

    await store();
    expect({
      get: await whoCan(callers, (caller) =>
        isAllowed(getDoc(doc(clientOf(caller), pathOf(sample)))),
      ),
      list: await whoCan(callers, (caller) =>
        isAllowed(
          getDocs(collection(clientOf(caller), collectionPath(sample.space, sample.collection))),
        ),
      ),
      delete: await whoCan(callers, (caller) =>
        isAllowed(deleteDoc(doc(clientOf(caller), pathOf(sample)))),
      ),
      create: await whoCan(callers, writes(clear)),
      update: await whoCan(callers, writes(store)),
      tombstone: await whoCan(callers, writes(store, true)),
    }).toEqual({ get: read, list: read, delete: [], create, update, tombstone });

    if (create.length + update.length === 0) return;
    await (create.length > 0 ? clear() : store());
    for (const tamper of tamperingsOf(sample, world)) {
      expect([tamper, await canWrite(owner, sample, { tamper })]).toEqual([tamper, false]);
    }
  });
}

export const OWNER = ['owner'];
export const BOTH = ['owner', 'partner'];
export const PRIVATE: Access = { read: OWNER, create: OWNER, update: OWNER, tombstone: OWNER };
export const SHARED: Access = { read: BOTH, create: BOTH, update: OWNER, tombstone: OWNER };
