import { readdirSync, readFileSync } from 'node:fs';
import { collectionGroup, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { getFirestore } from 'firebase-admin/firestore';
import { COLLECTION_NAMES, collectionNamed } from '@/domain/records/collections';
import { addWorld, clientOf, isAllowed } from './support';

it('has an access test for every collection of every space', () => {
  const tests = readdirSync(__dirname)
    .map((file) => readFileSync(`${__dirname}/${file}`, 'utf8'))
    .join();
  const places = COLLECTION_NAMES.flatMap((name) =>
    Object.keys(collectionNamed(name).writers).map((kind) => `${kind}/${name}`),
  );
  expect(places.filter((place) => !tests.includes(`${place}'`))).toEqual([]);
});

it('keeps the server’s own documents, and unknown ones, from everybody', async () => {
  const { owner, household } = await addWorld();
  const paths = [
    'invites/123456',
    'signInCodes/a',
    'tallies/a',
    'purchases/a',
    owner.space,
    `${owner.space}/tallies/wrongInvites`,
    `${household.space}/unknown/a`,
  ];
  for (const path of paths) {
    await getFirestore().doc(path).set({ ownerId: owner.id, createdBy: owner.id });
    for (const caller of [owner, null]) {
      const reference = doc(clientOf(caller), path);
      const allowed = [await isAllowed(getDoc(reference)), await isAllowed(setDoc(reference, {}))];
      expect([path, ...allowed]).toEqual([path, false, false]);
    }
  }
});

it('refuses queries across spaces', async () => {
  const { owner } = await addWorld();
  for (const name of COLLECTION_NAMES) {
    expect([name, await isAllowed(getDocs(collectionGroup(clientOf(owner), name)))]).toEqual([
      name,
      false,
    ]);
  }
});
