import { doc, getDoc, setDoc } from 'firebase/firestore';
import { giftFields } from '@/dev/seed/gifts';
import { addWorld, checkAccess, clientOf, isAllowed, PRIVATE } from './support';

checkAccess(
  'users/giftNotes',
  ({ owner: { space }, household }) => ({
    space,
    id: 'scarf',
    fields: giftFields({ partnerIn: household.id, wishedIn: household.id, price: 5800 }),
  }),
  PRIVATE,
);

it('keeps what the server notes for deleting an account from that account too', async () => {
  const { owner, household } = await addWorld();
  for (const path of [
    `deletions/${owner.id}`,
    `removals/ledger:a:${owner.id}`,
    `appleGrants/${owner.id}`,
    `${household.space}/namings/a`,
  ]) {
    const reference = doc(clientOf(owner), path);
    expect([await isAllowed(getDoc(reference)), await isAllowed(setDoc(reference, {}))]).toEqual([
      false,
      false,
    ]);
  }
});
