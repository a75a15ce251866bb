import type { ListItem } from '@/domain/couple/lists';
import { seatRecordId } from '@/domain/household/household';
import type { FieldsOf } from '@/domain/records/collections';
import { dayAt } from '@/domain/values/day';
import type { SeededCouple, SeededLedger } from './people';
import { addRecords } from './records';

type ItemSketch = Partial<FieldsOf<'listItems'>> & { text: string };

/** By default, shopping that Maya added today. */
export async function addItems({ maya, theo, household }: SeededCouple, sketches: ItemSketch[]) {
  const date = dayAt(Date.now());
  const added = sketches.map((sketch, order) =>
    addRecords(sketch.seat === 'b' ? theo : maya, household.space, 'listItems', [
      { list: 'shopping', seat: 'a', price: null, order, date, ...sketch },
    ]),
  );
  return (await Promise.all(added)).flat();
}

/** Its author ticks an item off. */
export const addTick = ({ space }: SeededLedger, { id, ownerId, seat, date }: ListItem) =>
  addRecords({ id: ownerId }, space, 'ticks', [
    { id: seatRecordId(id, seat), itemId: id, seat, state: 'done', after: null, date },
  ]);
