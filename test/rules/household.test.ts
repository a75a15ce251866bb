import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { ONLY } from '@/domain/records/envelope';
import { addWorld, BOTH, checkAccess, clientOf, isAllowed } from './support';

checkAccess(
  'households/splitSetting',
  ({ household }) => ({
    space: household.space,
    id: ONLY,
    fields: { mode: 'percent', percentA: 60 },
  }),
  { read: BOTH },
);
checkAccess(
  'households/settlements',
  ({ household }) => ({
    space: household.space,
    id: '2027-01_1',
    fields: { month: '2027-01', from: 'a', amount: 4000 },
  }),
  { read: BOTH },
);

it('guards root/households', async () => {
  const { owner, partner, stranger, household } = await addWorld();
  for (const caller of [owner, partner, stranger, null]) {
    const households = collection(clientOf(caller), 'households');
    const theirs = doc(households, household.id);
    expect({
      get: await isAllowed(getDoc(theirs)),
      listOwners: await isAllowed(
        getDocs(query(households, where('memberIds', 'array-contains', owner.id))),
      ),
      listAll: await isAllowed(getDocs(households)),
      create: await isAllowed(setDoc(doc(households), { memberIds: [caller?.id ?? ''] })),
      update: await isAllowed(updateDoc(theirs, { memberIds: [owner.id, stranger.id] })),
      delete: await isAllowed(deleteDoc(theirs)),
    }).toEqual({
      get: caller === owner || caller === partner,
      listOwners: caller === owner,
      listAll: false,
      create: false,
      update: false,
      delete: false,
    });
  }
});
