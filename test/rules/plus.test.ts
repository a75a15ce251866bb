import { doc, getDoc, setDoc } from 'firebase/firestore';
import { addPerson } from '@/dev/seed/people';
import { NEW_STANDING } from '@/domain/account/collections';
import { ONLY } from '@/domain/records/envelope';
import { canWrite, clientOf, isAllowed } from './support';

it('lets no client give itself Plus or a theme', async () => {
  const maya = await addPerson('Maya');
  for (const wish of [
    { plusLifetime: true },
    { plusUntil: 4e12 },
    { partnerPlusLifetime: true },
    { partnerPlusUntil: 4e12 },
    { theme: 'forest' },
  ]) {
    const fields = { ...NEW_STANDING, ...wish };
    expect(
      await canWrite(maya, { space: maya.space, collection: 'standing', id: ONLY, fields }),
    ).toBe(false);
  }
});

it.each(['purchases', 'buyers'])('keeps %s from the person they are about', async (name) => {
  const record = doc(clientOf({ id: 'maya' }), name, 'maya');
  expect(await isAllowed(getDoc(record))).toBe(false);
  expect(await isAllowed(setDoc(record, { userId: 'maya', paidUntil: 'forever' }))).toBe(false);
});
