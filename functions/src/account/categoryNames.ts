import { getFirestore, type CollectionReference, type Transaction } from 'firebase-admin/firestore';
import type { Seat } from '@/domain/household/split';
import type { Edit } from '@/domain/records/edit';
import { collectionPath, type Space } from '@/domain/records/space';
import { records, transact } from '../platform/records';

/** A household's category has no author, so this says whose words its name is. */
interface Naming {
  seat: Seat;
  /** What it was called before that seat named it; null if that seat made it. */
  earlier: string | null;
}

const namings = (space: Space) =>
  getFirestore().collection(collectionPath(space, 'namings')) as CollectionReference<Naming>;

const nameIn = (fields: object | undefined) =>
  fields && 'name' in fields ? String(fields.name) : null;

/** Notes who named a category, if an edit does that. It reads and then writes. */
export async function noteNaming(
  transaction: Transaction,
  { space, recordId, fields }: Edit,
  stored: object | undefined,
  seat: Seat,
) {
  if (nameIn(fields) === nameIn(stored)) return;
  const naming = await transaction.get(namings(space).doc(recordId));
  if (naming.data()?.seat !== seat) transaction.set(naming.ref, { seat, earlier: nameIn(stored) });
}

/** Takes back the names that one seat typed. The categories stay, for the partner's entries. */
export const undoNamings = (space: Space, seat: Seat, now: number) =>
  transact(async (transaction) => {
    const categories = records(space, 'categories');
    const [all, noted] = await Promise.all([
      categories.list(undefined, transaction),
      transaction.get(namings(space)),
    ]);
    for (const naming of noted.docs) {
      const category = all.find(({ id }) => id === naming.id);
      if (category && naming.data().seat === seat) {
        const name = naming.data().earlier ?? `Category ${category.order + 1}`;
        categories.update(transaction, category, { name }, now);
      }
      // The partner's go too, since their `earlier` may be this seat's word.
      transaction.delete(naming.ref);
    }
  });
