import { z } from 'zod';
import { seatSchema } from '../household/split';
import { MAX_NOTE_LENGTH } from '../ledger/entry';
import { versionOf, type Stored } from '../records/envelope';
import { daySchema } from '../values/day';
import { groupBy } from '../values/lists';
import { positiveAmountSchema, sumOf, type Amount } from '../values/money';
import { positionSchema } from '../values/position';
import { compareText, idSchema, requiredText } from '../values/text';
import { optionalAmountField, type DecimalMark } from '../values/typedAmount';

export const MAX_ITEM_LENGTH = 120;

export const listItemSchema = z.strictObject({
  list: z.enum(['shopping', 'todo', 'wishlist']),
  seat: seatSchema,
  text: requiredText(MAX_ITEM_LENGTH),
  /** In the household's currency. */
  price: positiveAmountSchema.nullable(),
  /** One more than the last item's, since the two phones' clocks may disagree. */
  order: positionSchema,
  /** The day it was added. It files the item by month, so years of lists don't slow a launch. */
  date: daySchema,
});
export type ListItem = Stored<z.infer<typeof listItemSchema>>;
export type ListName = ListItem['list'];

/** One person's last word on an item. */
export const tickSchema = z.strictObject({
  itemId: idSchema,
  seat: seatSchema,
  state: z.enum(['open', 'done', 'cleared']),
  /** The version of the partner's tick that this phone had at the time. */
  after: idSchema.nullable(),
  /** The item's date. */
  date: daySchema,
});
export type Tick = Stored<z.infer<typeof tickSchema>>;

/**
 * A tick made in sight of the other is later, whatever the clocks say. Two made apart go by their
 * stored times, which both phones read alike.
 */
export function latestTick([first, second]: readonly Tick[]): Tick | undefined {
  if (!first || !second) return first;
  const follows = (tick: Tick, other: Tick) => Number(tick.after === versionOf(other));
  const lead =
    follows(first, second) - follows(second, first) ||
    first.editedAt - second.editedAt ||
    compareText(first.seat, second.seat);
  return lead > 0 ? first : second;
}

export interface ListLine {
  item: ListItem;
  ticks: readonly Tick[];
  latest: Tick | undefined;
  done: boolean;
}

/** Every item that has not been cleared, in the order added, with the ticked ones last. */
export function linesOf(items: readonly ListItem[], allTicks: readonly Tick[]): ListLine[] {
  const ticksByItem = groupBy(allTicks, ({ itemId }) => itemId);
  return items
    .map((item) => {
      const ticks = ticksByItem.get(item.id) ?? [];
      const latest = latestTick(ticks);
      return { item, ticks, latest, done: latest?.state === 'done' };
    })
    .filter(({ latest }) => latest?.state !== 'cleared')
    .sort(
      (a, b) =>
        Number(a.done) - Number(b.done) ||
        a.item.order - b.item.order ||
        a.item.createdAt - b.item.createdAt ||
        compareText(a.item.id, b.item.id),
    );
}

export const totalPrice = (lines: readonly ListLine[]): Amount =>
  sumOf(lines, ({ item }) => item.price ?? 0);

/** The items as an entry's note: as many whole ones as fit. */
export function noteListing(lines: readonly ListLine[]): string {
  const note = lines.map(({ item }) => item.text).join(', ');
  if (note.length <= MAX_NOTE_LENGTH) return note;
  return `${note.slice(0, note.lastIndexOf(', ', MAX_NOTE_LENGTH - 1))}…`;
}

export const itemFormSchema = (currency: string, mark: DecimalMark) =>
  z.object({
    text: listItemSchema.shape.text,
    price: optionalAmountField(currency, mark).transform((price) => price || null),
  });
