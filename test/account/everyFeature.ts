import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { cannedReceipt } from '@/dev/cannedPurchase';
import { devServices } from '@/dev/functions/services';
import { addBudgets, addSubLedger } from '@/dev/seed/budgets';
import { addMerchantRules, addTemplates } from '@/dev/seed/capture';
import { entryFields } from '@/dev/seed/entryFields';
import { giftFields } from '@/dev/seed/gifts';
import { addItems, addTick } from '@/dev/seed/lists';
import { addPerson, link, type Person, type SeededLedger } from '@/dev/seed/people';
import { addAccounts, addRules, goalFields } from '@/dev/seed/planning';
import { addEntries, addRecords, changeRecord } from '@/dev/seed/records';
import { createServer, server } from '@/dev/seed/server';
import { addTrip } from '@/dev/seed/trips';
import { readMarkIdOf } from '@/domain/activity/event';
import { manageGoalCall } from '@/domain/goals/calls';
import {
  changeMembershipCall,
  editHouseholdCall,
  settleCall,
  undoSettlementCall,
} from '@/domain/household/calls';
import { manageImportCall } from '@/domain/imports/calls';
import { createInviteCall, redeemInviteCall } from '@/domain/invites/calls';
import { manageLedgerCall } from '@/domain/ledger/calls';
import { categoryIdOf } from '@/domain/ledger/category';
import { beginPurchaseCall, claimPurchaseCall, setThemeCall } from '@/domain/plus/calls';
import { fieldsOf, ONLY } from '@/domain/records/envelope';
import { catchUpCall } from '@/domain/recurring/calls';
import { APPLE_PROVIDER } from '@/domain/signIn/apple';
import { changeSignInCall, requestCodeCall, verifyCodeCall } from '@/domain/signIn/calls';
import { changeTripCall } from '@/domain/trips/calls';
import { addDays, dayAt, monthOf } from '@/domain/values/day';
import { MINUTE } from '@/domain/values/duration';
import { checkBudgets } from '@/functions/src/budgets/checkBudgets';
import { logEntryWrite, logSupersededEdit } from '@/functions/src/entries/logEntry';
import { records, transact } from '@/functions/src/platform/records';
import { hurriedServer } from '../functions/support';

const date = dayAt(Date.now());

async function liveWithAndLeave(maya: Person, former: Person) {
  const household = await link(former, maya);
  await addEntries(maya, household, [{ cost: '4', payee: maya.name }]);
  await server.call(maya, changeMembershipCall, { householdId: household.id, action: 'unlink' });
}

/** Maya's name here is a word found nowhere else, and it is in everything that she types. */
export async function addTraceableCouple({ formerPartner }: { formerPartner?: Person } = {}) {
  const word = `Zq${randomUUID().slice(0, 8)}`;
  const [maya, theo] = await Promise.all([addPerson(word), addPerson('Theo')]);
  if (formerPartner) await liveWithAndLeave(maya, formerPartner);
  return { word, maya, theo, household: await link(maya, theo) };
}
type Traceable = Awaited<ReturnType<typeof addTraceableCouple>>;

const editJointly = (
  person: Person,
  { id: householdId }: SeededLedger,
  collection,
  recordId: string,
  fields,
) =>
  server.call(person, editHouseholdCall, {
    ...{ householdId, collection, recordId, fields },
    ...{ id: randomUUID(), baseVersion: null, editedAt: Date.now(), yields: false },
  });

export const nameCategory = (person: Person, household: SeededLedger, key: string, name: string) =>
  editJointly(person, household, 'categories', categoryIdOf(household.id, key), {
    ...{ ledgerId: household.id, name, icon: 'paw', hue: 'teal' },
    ...{ order: 7, forIncome: false, mergedInto: null },
  });

export async function linkApple(person: Person): Promise<string> {
  const uid = randomUUID();
  await getAuth().updateUser(person.id, { providerToLink: { providerId: APPLE_PROVIDER, uid } });
  await server.call(person, changeSignInCall, { action: 'keepApple', code: uid });
  return uid;
}

/** She signs in with an old address, changes it to her own, and leaves a last code unused. */
async function signInByCode({ word, maya }: Traceable) {
  let [code, now] = ['', Date.now()];
  const sendMail = async ({ text }) => void ([code] = text.match(/\d{6}/));
  const mailing = createServer({
    signIn: { ...devServices.signIn, sendMail },
    now: () => (now += MINUTE),
  });
  async function proofFor(email: string) {
    await mailing.call(null, requestCodeCall, { email });
    return { email, code };
  }
  const old = await getAuth().updateUser(maya.id, {
    email: `${word.toLowerCase()}@example.com`,
    emailVerified: true,
  });
  await server.call(null, verifyCodeCall, await proofFor(old.email));
  await server.call(maya, changeSignInCall, {
    action: 'setEmail',
    ...(await proofFor(maya.email)),
  });
  await proofFor(maya.email);
}

async function signInAndBuy(couple: Traceable) {
  const { maya } = couple;
  await signInByCode(couple);
  await Promise.allSettled([server.call(maya, redeemInviteCall, { code: '000000' })]);
  const { buyerToken } = await server.call(maya, beginPurchaseCall, { store: 'apple' });
  await server.call(maya, claimPurchaseCall, cannedReceipt('yearly', buyerToken));
  await server.call(maya, setThemeCall, { theme: 'forest' });
  return [buyerToken, await linkApple(maya)];
}

async function keepPrivateBooks({ word, maya, household }: Traceable) {
  const own = (collection, fields) => addRecords(maya, maya.space, collection, [fields]);
  const halfDeleted = await addSubLedger(maya, word);
  await addEntries(maya, halfDeleted, [{ cost: '9', payee: word }]);
  await hurriedServer().call(maya, manageLedgerCall, {
    action: 'delete',
    ledgerId: halfDeleted.id,
  });
  await Promise.all([
    addEntries(maya, await addSubLedger(maya, word), [{ cost: '9', payee: word, note: word }]),
    addBudgets(maya, maya.personal, [{ limit: '50', category: 'bills' }]),
    addTemplates(maya, household, [[word, 'dining', '5', word]]),
    addMerchantRules(maya, { [word]: 'dining' }),
    addRules(maya, maya.personal, [{ cost: '5', payee: word, nextDate: addDays(date, 9) }]),
    addAccounts(maya, [{ type: 'bank', name: word, balance: 100 }]),
    changeRecord(maya.space, 'profile', ONLY, { monthlyIncome: { amount: 4000, currency: 'USD' } }),
    own('snapshots', { id: '2001-01', currency: 'USD', assets: 100, liabilities: 0 }),
    own('goals', { id: 'own', ...goalFields({ name: word }) }),
    own('contributions', { goalId: 'own', amount: 5, date, note: word, seat: null }),
    own('giftNotes', giftFields({ recipient: word, idea: word, details: word })),
    // The demo history brings these two.
    Promise.allSettled([
      own('streak', { id: ONLY, days: 1, lastLogDate: date }),
      own('readMarks', { id: readMarkIdOf(household.id), readUpTo: 1 }),
    ]),
  ]);
}

async function shareLedger({ word, maya, theo, household }: Traceable) {
  const { id, space } = household;
  await nameCategory(maya, household, 'pets', word);
  await nameCategory(maya, household, 'utilities', `${word} bills`);
  await editJointly(maya, household, 'splitSetting', ONLY, { mode: 'percent', percentA: 60 });
  const budget = {
    ledgerId: id,
    categoryId: null,
    from: monthOf(date),
    limit: 100,
    rollover: false,
  };
  await editJointly(maya, household, 'budgets', `${id}_${budget.from}`, budget);

  const importId = randomUUID();
  const opening = { ledgerId: id, shared: true, fileName: `${word}.csv`, count: 1, payments: [] };
  await server.call(maya, manageImportCall, { action: 'open', importId, opening });
  const typed = { payee: word, note: word, receiptPath: `${word}.jpg`, category: 'pets' };
  const entries = await addEntries(maya, household, [
    { ...typed, cost: '100' },
    { ...typed, cost: '7' },
    { ...typed, cost: '10', kind: 'refund' },
    { ...typed, cost: '300', kind: 'income' },
    { ...typed, cost: '20', date: '2001-01-15', importId },
  ]);
  const [kept, deleted] = entries;
  await transact(async (all) =>
    records(space, 'entries').remove(all, deleted, Date.now(), fieldsOf(deleted)),
  );
  const [lost] = await addRecords(maya, space, 'supersededEdits', [
    { ...entryFields(maya, household, { ...typed, cost: '99' }), entryId: kept.id },
  ]);
  const [his] = await addEntries(theo, household, [{ cost: '30', payee: 'Vet', category: 'pets' }]);
  const [rule] = await addRules(maya, household, [
    { cost: '5', payee: word, nextDate: date, paidBy: 'joint' },
  ]);
  await server.call(maya, catchUpCall, { householdId: id, ruleIds: [rule.id], through: date });

  await Promise.all(
    [...entries, his].map((entry) =>
      logEntryWrite(id, undefined, { ...entry, syncedAt: Date.now() }),
    ),
  );
  await logSupersededEdit(id, { ...lost, syncedAt: Date.now() });
  await checkBudgets(devServices, space, id);
  const settling = { householdId: id, balances: [{ month: '2001-01', owedToA: 1000 }] };
  const mistaken = await server.call(maya, settleCall, settling);
  await server.call(maya, undoSettlementCall, { householdId: id, ...mistaken });
  await server.call(maya, settleCall, settling);
  await server.call(maya, changeMembershipCall, { householdId: id, action: 'consent' });
  return his.id;
}

async function shareLife(couple: Traceable, entryId: string) {
  const { word, maya, theo, household } = couple;
  const shared = (collection, fields) => addRecords(maya, household.space, collection, [fields]);
  const onEntry = { id: `${entryId}_a`, entryId, seat: 'a' };
  const untouched = { size: null, date: null, categoryId: null, paidBy: null, split: null };
  const suggestion = {
    ...untouched,
    month: monthOf(date),
    currency: 'USD',
    payee: word,
    message: word,
  };
  const { status: _, ...details } = goalFields({ name: word });
  const [wish] = await addItems(couple, [{ list: 'wishlist', text: word }]);
  await Promise.all([
    addTick(household, wish),
    shared('reactions', { ...onEntry, emoji: '👍', note: word }),
    shared('fixes', { ...onEntry, suggestion, answer: null }),
    shared('countdowns', { seat: 'a', title: word, date, yearly: true, picture: 'rings' }),
    server.call(maya, manageGoalCall, {
      action: 'create',
      householdId: household.id,
      goalId: 'ours',
      details,
    }),
    shared('contributions', { goalId: 'ours', amount: 5000, date, note: word, seat: 'a' }),
    addRecords(theo, theo.space, 'giftNotes', [
      giftFields({ partnerIn: household.id, wishedIn: household.id, idea: word, price: 2500 }),
    ]),
  ]);
}

async function travel({ word, maya, theo }: Traceable) {
  const trip = await addTrip(maya, { name: word, members: [theo], guests: [`${word} Jr`] });
  await trip.putIn(trip.names, { amount: '20' });
  await trip.spend([
    { title: word, amount: '100', payer: word },
    { title: word, amount: '45' },
  ]);
  await trip.spend([{ title: 'Ferry', amount: '10', payer: 'Theo' }], theo);
  await trip.repay('Theo', word, '5');
  await server.call(maya, createInviteCall, { kind: 'trip', tripId: trip.id, placeId: null });

  const alone = await addTrip(maya, { name: word });
  await alone.spend([{ title: word, amount: '3', payer: word }]);

  const archived = await addTrip(maya, { name: word, members: [theo] });
  await archived.spend([{ title: word, amount: '6', payer: word }]);
  await server.call(maya, changeTripCall, { tripId: archived.id, change: { action: 'archive' } });

  const left = await addTrip(theo, { name: 'Oslo', members: [maya] });
  await left.spend([{ title: word, amount: '8', payer: word, among: [word] }], maya);
  await server.call(maya, changeTripCall, { tripId: left.id, change: { action: 'leave' } });
  return { trip, alone, left };
}

/** Has Maya use everything. Gives her trips, and every text by which she could be traced. */
export async function tryEveryFeature(couple: Traceable) {
  const [tokens, entryId] = [await signInAndBuy(couple), await shareLedger(couple)];
  await Promise.all([keepPrivateBooks(couple), shareLife(couple, entryId)]);
  const { word, maya } = couple;
  return { ...(await travel(couple)), traces: [word, maya.id, maya.email, ...tokens] };
}
