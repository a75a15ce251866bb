import type { ListName } from '@/domain/couple/lists';
import { seatRecordId } from '@/domain/household/household';
import type { Seat } from '@/domain/household/split';
import { newestFirst } from '@/domain/ledger/entry';
import type { Reaction } from '@/domain/reactions/reaction';
import { addDays, monthOf } from '@/domain/values/day';
import { records } from '@/functions/src/platform/records';
import type { Demo } from '..';
import { addItems, addTick } from '../../seed/lists';
import { addRecords } from '../../seed/records';

const ITEMS: [ListName, Seat, text: string, price?: number][] = [
  ['shopping', 'b', 'Oat milk'],
  ['shopping', 'a', 'Basil and tomatoes'],
  ['shopping', 'b', 'Dish soap'],
  ['shopping', 'b', 'Coffee beans'],
  ['shopping', 'a', 'Mangoes'],
  ['todo', 'a', 'Book the boiler service'],
  ['todo', 'b', 'Renew the parking permit'],
  ['todo', 'b', 'Repot the monstera'],
  ['wishlist', 'a', 'Pottery class for two', 12_000],
  ['wishlist', 'b', 'Record player', 24_900],
  ['wishlist', 'a', 'Linen bedding', 16_500],
];
const TICKED = ['Coffee beans', 'Mangoes', 'Repot the monstera'];

/** Each goes on the latest entry of its category. */
const REACTIONS: [category: string, Seat, Reaction['emoji'], note: string][] = [
  ['groceries', 'a', '❤️', 'The mangoes were perfect'],
  ['dining', 'b', '😋', 'Worth every cent'],
  ['dining', 'a', '😅', ''],
  ['fun', 'a', '🎉', 'My pick next time'],
  ['rent', 'b', '👍', ''],
];

async function addSpace({ maya, theo, household, today }: Demo) {
  const items = await addItems(
    { maya, theo, household },
    ITEMS.map(([list, seat, text, price = null]) => ({ list, seat, text, price })),
  );
  for (const item of items) if (TICKED.includes(item.text)) await addTick(household, item);

  const yearsBefore = (day: string, years: number) =>
    Number(day.slice(0, 4)) - years + day.slice(4);
  await addRecords(maya, household.space, 'countdowns', [
    {
      seat: 'a',
      title: 'Our anniversary',
      date: yearsBefore(addDays(today, 24), 4),
      yearly: true,
      picture: 'rings',
    },
    {
      seat: 'a',
      title: 'Theo’s birthday',
      date: yearsBefore(addDays(today, 71), 32),
      yearly: true,
      picture: 'balloons',
    },
  ]);
  await addRecords(theo, household.space, 'countdowns', [
    {
      seat: 'b',
      title: 'Weekend by the sea',
      date: addDays(today, 118),
      yearly: false,
      picture: 'plane',
    },
  ]);
}

async function addTalk({ maya, theo, household: { space } }: Demo) {
  const entries = (await records(space, 'entries').list()).sort(newestFirst);
  for (const [category, seat, emoji, note] of REACTIONS) {
    const entry = entries.find(({ categoryId }) => categoryId.endsWith(category));
    if (!entry) continue;
    await addRecords(seat === 'a' ? maya : theo, space, 'reactions', [
      { id: seatRecordId(entry.id, seat), entryId: entry.id, seat, emoji, note },
    ]);
  }

  const meal = entries.find(
    ({ ownerId, categoryId }) => ownerId === maya.id && categoryId.endsWith('dining'),
  );
  if (!meal) return;
  const suggestion = {
    month: monthOf(meal.date),
    currency: meal.currency,
    size: Math.abs(meal.amount) + 600,
    payee: null,
    date: null,
    categoryId: null,
    paidBy: null,
    split: null,
    message: 'You left the tip off',
  };
  await addRecords(theo, space, 'fixes', [
    { id: seatRecordId(meal.id, 'b'), entryId: meal.id, seat: 'b', suggestion, answer: null },
  ]);
}

export async function add(demo: Demo) {
  await addSpace(demo);
  await addTalk(demo);
}
