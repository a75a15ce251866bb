import type { Transaction } from 'firebase-admin/firestore';
import {
  monthBalance,
  nextSettlementId,
  sharedTotalsOf,
  type SettlementFields,
} from '@/domain/household/balance';
import { settleCall, undoSettlementCall } from '@/domain/household/calls';
import { fieldsOf, isLive } from '@/domain/records/envelope';
import { householdSpace, type Space } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import type { Month } from '@/domain/values/day';
import { logEvent } from '../activity/logEvent';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { records, transact } from '../platform/records';
import { readActiveHousehold } from './membership';

async function readMonth(transaction: Transaction, space: Space, month: Month) {
  const [entries, settlements] = await Promise.all([
    records(space, 'entries').list(
      (all) => all.where('date', '>=', `${month}-01`).where('date', '<=', `${month}-31`),
      transaction,
    ),
    records(space, 'settlements').list((all) => all.where('month', '==', month), transaction),
  ]);
  const totals = sharedTotalsOf(entries.filter(isLive));
  return {
    ...monthBalance(month, totals, settlements.filter(isLive)),
    // Two settlements made at once derive the same id, and only one can create it.
    nextId: nextSettlementId(month, settlements),
  };
}

export const settle = (clock: Clock) =>
  callable(settleCall, ({ householdId, balances: seen }, userId) =>
    transact(async (transaction) => {
      const household = await readActiveHousehold(householdId, userId, transaction);
      const space = householdSpace(householdId);
      const months = await Promise.all(
        seen.map(({ month }) => readMonth(transaction, space, month)),
      );

      const open = months.filter(({ owedToA }) => owedToA !== 0);
      if (open.length === 0) throw new Refusal('alreadySettled');
      if (months.some(({ owedToA }, index) => owedToA !== seen[index]?.owedToA)) {
        throw new Refusal('balanceChanged');
      }

      const now = clock.now();
      for (const { nextId, month, owedToA } of open) {
        const payment: SettlementFields = {
          month,
          from: owedToA > 0 ? 'b' : 'a',
          amount: Math.abs(owedToA),
        };
        records(space, 'settlements').create(transaction, nextId, payment, {
          ownerId: householdId,
          now,
        });
        logEvent(
          transaction,
          household,
          { userId, now },
          { type: 'settlement', action: 'settled', ...payment },
        );
      }
      return { settlementIds: open.map(({ nextId }) => nextId) };
    }),
  );

export const undoSettlement = (clock: Clock) =>
  callable(undoSettlementCall, ({ householdId, settlementIds }, userId) =>
    transact(async (transaction) => {
      const household = await readActiveHousehold(householdId, userId, transaction);
      const settlements = records(householdSpace(householdId), 'settlements');
      const stored = await Promise.all(
        [...new Set(settlementIds)].map((id) => settlements.get(id, transaction)),
      );
      const now = clock.now();
      for (const settlement of stored) {
        if (!settlement) throw new Refusal('notFound');
        if (!isLive(settlement)) continue;
        const payment = fieldsOf(settlement);
        // It keeps its month, so that its sequence number is never used again.
        settlements.remove(transaction, settlement, now, payment);
        logEvent(
          transaction,
          household,
          { userId, now },
          { type: 'settlement', action: 'undone', ...payment },
        );
      }
      return null;
    }),
  );
