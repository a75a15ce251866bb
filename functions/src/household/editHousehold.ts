import { budgetIdOf, budgetSchema } from '@/domain/budgets/budget';
import { editHouseholdCall } from '@/domain/household/calls';
import { seatOf } from '@/domain/household/household';
import { splitSettingSchema } from '@/domain/household/split';
import { belongsToLedger, categorySchema, otherCategoryId } from '@/domain/ledger/category';
import { applyEdit, judgeEdit } from '@/domain/records/edit';
import { ONLY } from '@/domain/records/envelope';
import { householdSpace } from '@/domain/records/space';
import type { InputOf } from '@/domain/server/call';
import { Refusal } from '@/domain/server/refusal';
import { noteNaming } from '../account/categoryNames';
import { jointChange } from '../activity/jointChange';
import { logEvent } from '../activity/logEvent';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { records, transact } from '../platform/records';
import { readActiveHousehold } from './membership';

/** What the rules check for a private ledger: the fields, and that every id is this ledger's. */
function checkedFields({
  householdId,
  collection,
  recordId,
  fields,
}: InputOf<typeof editHouseholdCall>) {
  const isOurs = (categoryId: string | null) =>
    !categoryId || belongsToLedger(categoryId, householdId);
  const schemas = {
    splitSetting: splitSettingSchema.refine(() => recordId === ONLY),
    budgets: budgetSchema.refine(
      (budget) =>
        budget.ledgerId === householdId &&
        isOurs(budget.categoryId) &&
        recordId === budgetIdOf(budget),
    ),
    categories: categorySchema.refine(
      ({ ledgerId, mergedInto }) =>
        ledgerId === householdId &&
        isOurs(recordId) &&
        isOurs(mergedInto) &&
        !(mergedInto && recordId === otherCategoryId(householdId)),
    ),
  };
  const checked = schemas[collection].safeParse(fields);
  if (!checked.success) throw new Refusal('invalid');
  return checked.data;
}

export const editHousehold = (clock: Clock) =>
  callable(editHouseholdCall, (input, userId) => {
    const space = householdSpace(input.householdId);
    const edit = { ...input, space, fields: checkedFields(input), deleted: false };
    const collection = records(space, input.collection);

    return transact(async (transaction) => {
      const household = await readActiveHousehold(input.householdId, userId, transaction);
      const stored = await collection.get(edit.recordId, transaction);
      if (stored && judgeEdit(stored, edit) !== 'apply') return stored;
      const what = await jointChange(transaction, household, edit);
      await noteNaming(transaction, edit, stored, seatOf(household, userId));
      if (what) logEvent(transaction, household, { userId, now: clock.now() }, what);
      return collection.put(transaction, applyEdit(stored, edit, household.id));
    });
  });
