import { initializeApp } from 'firebase/app';
import {
  _internalQueryToProtoQueryTarget as toProto,
  disableNetwork,
  getDocsFromServer,
  getFirestore,
  onSnapshot,
  terminate,
} from 'firebase/firestore';
import { collectionNamed, mirroredIn } from '@/domain/records/collections';
import { householdSpace, ROOT, tripSpace, userSpace } from '@/domain/records/space';
import declared from '@/firestore.indexes.json';
import { fetchDatedFrom, listenForChanges } from '@/src/api/changes';
import { missingIndexFor } from './indexes';

// Firestore's own code builds each query. Only sending it is replaced.
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: jest.fn(),
  getDocsFromServer: jest.fn(async () => ({ docs: [] })),
}));

const firestore = getFirestore(initializeApp({ projectId: 'demo-indexes' }));
const PLACES = [ROOT, userSpace('a'), householdSpace('b'), tripSpace('c')].flatMap(mirroredIn);

beforeAll(async () => {
  // This also starts the client, without which `toProto` gives nothing.
  await disableNetwork(firestore);
  for (const place of PLACES) {
    listenForChanges(firestore, 'a', place, { time: 0 }, {});
    if (collectionNamed(place.collection).monthly)
      await fetchDatedFrom(firestore, place, '2027-01-01');
  }
});
afterAll(() => terminate(firestore));

const missingIndexes = (file) => [
  ...new Set(
    [...onSnapshot.mock.calls, ...getDocsFromServer.mock.calls].flatMap(
      ([query]) => missingIndexFor(toProto(query).structuredQuery, [], file) ?? [],
    ),
  ),
];

it('has an index for every query of every mirrored collection', () => {
  expect(onSnapshot).toHaveBeenCalledTimes(PLACES.length);
  expect(missingIndexes(declared)).toEqual([]);
});

it('would miss the indexes that list a person’s households and trips', () => {
  expect(missingIndexes({ ...declared, indexes: [] })).toEqual([
    'households (COLLECTION): memberIds CONTAINS, syncedAt ASCENDING',
    'trips (COLLECTION): memberIds CONTAINS, syncedAt ASCENDING',
  ]);
});

it.each([
  ['syncedAt', ['syncedAt']],
  ['date', ['date']],
  ['*', ['syncedAt', 'date']],
])('would notice an override that switches off the index on %s', (fieldPath, lost) => {
  const fieldOverrides = [{ collectionGroup: 'entries', fieldPath, indexes: [] }];
  expect(missingIndexes({ ...declared, fieldOverrides })).toEqual(
    lost.map((field) => `entries (COLLECTION): ${field} ASCENDING`),
  );
});
