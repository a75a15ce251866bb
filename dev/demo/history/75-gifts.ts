import { addDays } from '@/domain/values/day';
import type { Demo } from '..';
import { giftFields } from '../../seed/gifts';
import { addRecords } from '../../seed/records';

export async function add({ maya, theo, household: { id: partnerIn }, today }: Demo) {
  const anniversary = { partnerIn, date: addDays(today, 24), bought: true };
  await addRecords(maya, maya.space, 'giftNotes', [
    giftFields({ ...anniversary, idea: 'Jazz club tickets', price: 9600, details: 'In the atlas' }),
    giftFields({
      partnerIn,
      idea: 'Trail shoes',
      price: 13_500,
      date: addDays(today, 71),
      details: 'Size 43',
    }),
    giftFields({ partnerIn, idea: 'Frame the Tokyo photo' }),
    giftFields({ price: 5800, bought: true }),
    giftFields({ recipient: 'Priya', idea: 'Matcha set', price: 4200 }),
  ]);
  await addRecords(theo, theo.space, 'giftNotes', [
    giftFields({ ...anniversary, idea: 'Opal earrings', price: 14_000 }),
  ]);
}
