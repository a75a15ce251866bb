import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { Happening } from '@/domain/activity/event';
import { budgetIn, budgetSchema, type Budget } from '@/domain/budgets/budget';
import type { Household } from '@/domain/household/household';
import {
  DEFAULT_SPLIT_SETTING,
  splitFor,
  splitSettingSchema,
  type SplitSetting,
} from '@/domain/household/split';
import type { Edit } from '@/domain/records/edit';
import { ONLY } from '@/domain/records/envelope';
import { householdSpace } from '@/domain/records/space';
import { records } from '../platform/records';

type SplitInputs = [setting: SplitSetting, incomeShareA: number | null];

export const readSplitSetting = async (transaction: Transaction, { id }: Household) =>
  (await records(householdSpace(id), 'splitSetting').get(ONLY, transaction)) ??
  DEFAULT_SPLIT_SETTING;

/** Names the mode that was chosen, even while a split by income falls back to equal. */
export function splitChange(earlier: SplitInputs, later: SplitInputs): Happening | null {
  const chosen = (inputs: SplitInputs) => ({ ...splitFor(...inputs), mode: inputs[0].mode });
  const [before, after] = [chosen(earlier), chosen(later)];
  return isDeepStrictEqual(before, after) ? null : { type: 'split', before, after };
}

function budgetChange(budgets: Budget[], budget: Budget): Happening | null {
  const { categoryId, from } = budget;
  const termsOf = (held?: Budget) => ({ limit: held?.limit ?? null, rollover: !!held?.rollover });
  const [before, after] = [termsOf(budgetIn(budgets, budget, from)), termsOf(budget)];
  return isDeepStrictEqual(before, after)
    ? null
    : { type: 'budget', categoryId, from, before, after };
}

/** What the log should say of an edit to something held jointly, if anything. */
export async function jointChange(
  transaction: Transaction,
  household: Household,
  { space, collection, fields }: Edit,
): Promise<Happening | null> {
  if (collection === 'splitSetting') {
    return splitChange(
      [await readSplitSetting(transaction, household), household.incomeShareA],
      [splitSettingSchema.parse(fields), household.incomeShareA],
    );
  }
  if (collection !== 'budgets') return null;
  const budget = budgetSchema.parse(fields);
  const earlier = await records(space, 'budgets').list(
    (all) => all.where('categoryId', '==', budget.categoryId),
    transaction,
  );
  return budgetChange(earlier, budget);
}
