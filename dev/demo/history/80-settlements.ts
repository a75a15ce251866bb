import { monthBalance, sharedTotalsOf } from '@/domain/household/balance';
import { settleCall } from '@/domain/household/calls';
import { isLive } from '@/domain/records/envelope';
import { addMonths, monthOf, toLocalDate } from '@/domain/values/day';
import { records } from '@/functions/src/platform/records';
import type { Demo } from '..';
import { serverAt } from '../../seed/server';

/** Each past month was settled on the first of the next. */
export async function add({ theo, household, months }: Demo) {
  const entries = (await records(household.space, 'entries').list()).filter(isLive);
  for (const month of months.slice(0, -1)) {
    const { owedToA } = monthBalance(
      month,
      sharedTotalsOf(entries.filter(({ date }) => monthOf(date) === month)),
      [],
    );
    const settledAt = Math.min(Date.now(), toLocalDate(`${addMonths(month, 1)}-01`).getTime());
    await serverAt(settledAt).call(theo, settleCall, {
      householdId: household.id,
      balances: [{ month, owedToA }],
    });
  }
}
