import { getAuth } from 'firebase-admin/auth';
import { addHistory } from '@/dev/demo';
import { addSubLedger } from '@/dev/seed/budgets';
import { openImport } from '@/dev/seed/imports';
import { grantPlus } from '@/dev/seed/plus';
import { addTrip } from '@/dev/seed/trips';
import { chooseFile } from '../capture/csvSteps';
import { addEntries, addPerson, changeRecord, link, records } from '../support';
import type { Phone } from '../support/phone';

const LONG = 'Wolfeschlegelsteinhausenbergerdorff Jr.';
const NINE_DIGITS = '987654321.99';
const NINE_DIGIT_AMOUNT = 98_765_432_199;

/** Each entry sets off triggers in the emulator, so the history is a short one. */
const MONTHS_BACK = 2;

/** A couple who use every feature, with the longest names and nine-digit amounts. */
export async function addCrowdedCouple() {
  const [maya, theo] = await Promise.all([
    addPerson('Maximiliana Konstantinopoulou-Fitzgerald'),
    addPerson(LONG),
  ]);
  const household = await link(maya, theo);
  await addHistory({ maya, theo, household }, MONTHS_BACK);
  await grantPlus(maya);
  await getAuth().updateUser(maya.id, {
    providerToLink: { providerId: 'apple.com', uid: maya.id },
  });
  await openImport(maya, maya.personal, { fileName: `${LONG}csv` });
  const emptyLedger = await addSubLedger(maya, LONG);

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
  await trip.putIn([theo.name], { amount: NINE_DIGITS });

  const stretched = [
    [maya.space, 'goals', { name: LONG, target: NINE_DIGIT_AMOUNT }],
    [household.space, 'goals', { name: LONG, target: NINE_DIGIT_AMOUNT }],
    [maya.space, 'accounts', { name: LONG, balance: NINE_DIGIT_AMOUNT }],
    [household.space, 'countdowns', { title: LONG }],
  ] as const;
  for (const [space, collection, changes] of stretched) {
    const [nameField] = Object.keys(changes);
    const [{ id }] = await records(space, collection).list((all) => all.orderBy(nameField));
    await changeRecord(space, collection, id, changes);
  }
  return { maya, household, trip, emptyLedger };
}

export type CrowdedCouple = Awaited<ReturnType<typeof addCrowdedCouple>>;

/** Leaves the Import screen showing a long payee and a skipped row. */
export async function previewStatement(phone: Phone) {
  await chooseFile(
    phone,
    `Date,Description,Amount\n03/04/2025,${LONG},-${NINE_DIGITS}\n05/04/2025,Bakery,-4.50\nsoon,Rent,-900.00`,
  );
  await phone.testId('import-summary').waitFor();
}

/** Chooses the crowded couple's household ledger, and waits for it to arrive. */
export async function showHousehold(phone: Phone) {
  await phone.openTab('Ledger');
  await phone.chooseLedger('Household');
  await phone.entry('987,654,321').waitFor();
}
