import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { tablesFor } from '@/functions/src/fx/rates';
import { clientOf, isAllowed } from './support';

it('lets signed-in people read rates, and nobody write them', async () => {
  const [table] = await tablesFor(['2027-01-01']);
  for (const caller of [{ id: 'anyone' }, null]) {
    const on = (day) => doc(clientOf(caller), `fxRates/${day}`);
    expect({
      read: await isAllowed(getDoc(on(table.date))),
      create: await isAllowed(setDoc(on('2199-01-01'), table)),
      update: await isAllowed(setDoc(on(table.date), table)),
      delete: await isAllowed(deleteDoc(on(table.date))),
    }).toEqual({ read: !!caller, create: false, update: false, delete: false });
  }
});
