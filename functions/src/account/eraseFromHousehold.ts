import { seatOf, type Household } from '@/domain/household/household';
import { seatSchema } from '@/domain/household/split';
import { otherCategoryId } from '@/domain/ledger/category';
import { isSpending } from '@/domain/ledger/entry';
import {
  placesIn,
  type CollectionName,
  type FieldsOf,
  type RecordOf,
} from '@/domain/records/collections';
import { fromSnapshot, isLive } from '@/domain/records/envelope';
import { householdSpace, ROOT, userSpace } from '@/domain/records/space';
import type { Deed } from '../activity/logEvent';
import { records, transact } from '../platform/records';
import type { Steps } from '../platform/steps';
import { deleteAll, deleteBelow, sweep } from '../platform/sweep';
import { undoNamings } from './categoryNames';

type Blanking = {
  [Name in CollectionName]?: (record: RecordOf<Name>) => Partial<FieldsOf<Name>> | null;
};

/** What the partner's own records rest on, and how each is made anonymous. All else is deleted. */
const KEPT: Blanking = {
  entries: ({ kind, ledgerId }) =>
    isSpending(kind)
      ? {
          payee: '',
          note: '',
          categoryId: otherCategoryId(ledgerId),
          recurringId: null,
          importId: null,
          receiptPath: null,
        }
      : null,
  goals: () => ({ name: 'Shared goal', icon: 'flag' }),
  contributions: () => ({ note: '' }),
  // Without these, cleared items and answered suggestions would come back.
  ticks: () => ({}),
  fixes: ({ answer }) => answer && { suggestion: null },
};

const households = () => records(ROOT, 'households');

/** Goes by the seats, which name a person until the last step of erasing them. */
export async function householdsSeating(userId: string): Promise<Household[]> {
  const bySeat = seatSchema.options.map((seat) =>
    households().list((all) => all.where(`seats.${seat}.userId`, '==', userId)),
  );
  return (await Promise.all(bySeat)).flat();
}

const changeHousehold = (
  id: string,
  changes: (household: Household) => Partial<Household>,
  now: number,
) =>
  transact(async (transaction) => {
    const household = await households().get(id, transaction);
    return household && households().update(transaction, household, changes(household), now);
  });

function disown<Name extends CollectionName>(householdId: string, name: Name, deed: Deed): Steps {
  const collection = records(householdSpace(householdId), name);
  return sweep(collection.ref.where('ownerId', '==', deed.userId), (transaction, document) => {
    const record = fromSnapshot<RecordOf<Name>>(document);
    const blanks = record && isLive(record) && KEPT[name]?.(record);
    if (!record || !blanks) return transaction.delete(document.ref);
    // Its version and edit time stay, since they say which of two people's ticks came last.
    return collection.put(transaction, {
      ...record,
      ...blanks,
      ownerId: householdId,
      revision: record.revision + 1,
    });
  });
}

/** Takes a deleted account out of a household that has ended, which goes with its last member. */
export async function* eraseFromHousehold(household: Household, deed: Deed): Steps {
  const [{ id }, { userId, now }] = [household, deed];
  const [space, seat] = [householdSpace(id), seatOf(household, userId)];

  // First, because a late trigger logs nothing for someone who is not a member.
  const left = await changeHousehold(
    id,
    ({ memberIds }) => ({ memberIds: memberIds.filter((each) => each !== userId) }),
    now,
  );
  const partnerId = left?.memberIds[0];
  if (!partnerId) {
    yield* deleteBelow(households().ref.doc(id));
    await households().ref.doc(id).delete();
    return;
  }

  for (const { collection } of placesIn(space)) yield* disown(id, collection, deed);
  yield* deleteAll(records(space, 'activity').ref.where('actor', '==', seat));
  await undoNamings(space, seat, now);

  const gifts = records(userSpace(partnerId), 'giftNotes');
  yield* sweep(gifts.ref.where('wishedIn', '==', id), (transaction, document) => {
    const note = fromSnapshot<RecordOf<'giftNotes'>>(document);
    if (note) gifts.update(transaction, note, { idea: '', wishedIn: null }, now);
  });

  await changeHousehold(
    id,
    ({ seats, epoch }) => ({
      seats: { ...seats, [seat]: { userId: null, name: '' } },
      epoch: epoch + 1,
    }),
    now,
  );
}
