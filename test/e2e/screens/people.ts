import { addHistory } from '@/dev/demo';
import { grantPlus } from '@/dev/seed/plus';
import { addTrip } from '@/dev/seed/trips';
import { addEntries, addPerson, changeRecord, link, records } from '../support';

const LONG = 'Wolfeschlegelsteinhausenbergerdorff Jr.';
const NINE_DIGITS = '987654321.99';
const NINE_DIGIT_AMOUNT = 98_765_432_199;

/** A couple who use every feature, with the longest names and nine-digit amounts. */
export async function addCrowdedCouple() {
  const [maya, theo] = await Promise.all([
    addPerson('Maximiliana Konstantinopoulou-Fitzgerald'),
    addPerson(LONG),
  ]);
  const household = await link(maya, theo);
  await addHistory({ maya, theo, household });
  await grantPlus(maya);

  const splurge = {
    cost: NINE_DIGITS,
    payee: `${LONG} ${LONG}`,
    note: LONG,
    category: 'groceries',
  };
  await addEntries(theo, household, [splurge]);
  await addEntries(maya, maya.personal, [splurge]);
  await changeRecord(household.space, 'categories', `${household.id}_groceries`, { name: LONG });

  const trip = await addTrip(maya, { name: LONG, members: [theo], guests: ['山田さくら🌸'] });
  await trip.spend([{ title: LONG, amount: NINE_DIGITS, payer: maya.name }]);

  const stretched = [
    [maya.space, 'goals', { name: LONG, target: NINE_DIGIT_AMOUNT }],
    [household.space, 'goals', { name: LONG, target: NINE_DIGIT_AMOUNT }],
    [maya.space, 'accounts', { name: LONG, balance: NINE_DIGIT_AMOUNT }],
    [household.space, 'countdowns', { title: LONG }],
  ] as const;
  for (const [space, collection, changes] of stretched) {
    const [{ id }] = await records(space, collection).list();
    await changeRecord(space, collection, id, changes);
  }
  return { maya, household };
}
