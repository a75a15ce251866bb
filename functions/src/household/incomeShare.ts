import type { Transaction } from 'firebase-admin/firestore';
import { seatOf, type Household } from '@/domain/household/household';
import { shareByIncome, type Seat } from '@/domain/household/split';
import { ONLY } from '@/domain/records/envelope';
import { ROOT, userSpace } from '@/domain/records/space';
import { dayAt } from '@/domain/values/day';
import type { Amount } from '@/domain/values/money';
import { readProfile } from '../account/standing';
import { readSplitSetting, splitChange } from '../activity/jointChange';
import { logEvent, type Deed } from '../activity/logEvent';
import { converterFor } from '../fx/rates';
import { records, transact } from '../platform/records';
import { readActiveHousehold } from './membership';

type Valuer = (amount: Amount, from: string, to: string) => Amount | null;

async function valuerAt(now: number): Promise<Valuer> {
  const day = dayAt(now, 'UTC');
  const convert = await converterFor([day]);
  return (amount, from, to) => convert(amount, from, to, day)?.amountHome ?? null;
}

/** No income is read until both have agreed. */
async function readShareA(transaction: Transaction, household: Household, valueOf: Valuer) {
  if (!household.incomeConsent.a || !household.incomeConsent.b) return null;
  async function incomeOf(seat: Seat) {
    const { userId } = household.seats[seat];
    const income = userId && (await readProfile(userId, transaction)).monthlyIncome;
    return income ? valueOf(income.amount, income.currency, household.currency) : null;
  }
  const [a, b] = await Promise.all([incomeOf('a'), incomeOf('b')]);
  return a === null || b === null ? null : shareByIncome(a, b);
}

/** Stores the given household with its share worked out afresh. */
async function saveWithShare(
  transaction: Transaction,
  household: Household,
  deed: Deed,
  valueOf: Valuer,
) {
  const [incomeShareA, setting] = await Promise.all([
    readShareA(transaction, household, valueOf),
    readSplitSetting(transaction, household),
  ]);
  records(ROOT, 'households').update(transaction, household, { incomeShareA }, deed.now);
  const what = splitChange([setting, household.incomeShareA], [setting, incomeShareA]);
  if (what) logEvent(transaction, household, deed, what);
}

export async function setIncomeConsent(householdId: string, agreed: boolean, deed: Deed) {
  const valueOf = await valuerAt(deed.now);
  await transact(async (transaction) => {
    const household = await readActiveHousehold(householdId, deed.userId, transaction);
    const seat = seatOf(household, deed.userId);
    if (household.incomeConsent[seat] === agreed) return;
    const incomeConsent = { ...household.incomeConsent, [seat]: agreed };
    await saveWithShare(transaction, { ...household, incomeConsent }, deed, valueOf);
    const action = agreed ? 'consented' : 'withdrew';
    logEvent(transaction, household, deed, { type: 'membership', action });
  });
}

/** Reads the incomes as they stand now, so a late or repeated call gives the same share. */
export async function followIncome(deed: Deed) {
  const valueOf = await valuerAt(deed.now);
  await transact(async (transaction) => {
    const standing = await records(userSpace(deed.userId), 'standing').get(ONLY, transaction);
    if (!standing?.householdId) return;
    const household = await readActiveHousehold(standing.householdId, deed.userId, transaction);
    // Even a write that changed nothing would tell the partner that an income had.
    if (!household.incomeConsent.a || !household.incomeConsent.b) return;
    await saveWithShare(transaction, household, deed, valueOf);
  });
}
