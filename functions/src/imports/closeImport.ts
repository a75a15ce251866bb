import { FieldPath, type Transaction } from 'firebase-admin/firestore';
import { newSettlements } from '@/domain/csv/duplicates';
import { nextSettlementId } from '@/domain/household/balance';
import { rowIdOf, type Import } from '@/domain/imports/record';
import { isLive } from '@/domain/records/envelope';
import { ROOT } from '@/domain/records/space';
import { checkBudgets, type BudgetServices } from '../budgets/checkBudgets';
import { records, transact } from '../platform/records';
import { importsOf, readImport, spaceOf } from './importRecords';

/** Counts by id, which a row keeps when it is deleted or moved. */
async function hasAllRows(opened: Import) {
  const rows = await records(spaceOf(opened), 'entries')
    .ref.where(FieldPath.documentId(), '>=', rowIdOf(opened.id, 0))
    .where(FieldPath.documentId(), '<', opened.endRowId)
    .count()
    .get();
  return rows.data().count >= opened.count;
}

/** Settles the payments that the household lacks and gives their ids, or null if it has ended. */
async function settlePayments(transaction: Transaction, opened: Import, now: number) {
  if (opened.payments.length === 0) return [];
  const household = await records(ROOT, 'households').get(opened.ledgerId, transaction);
  if (household?.status !== 'active') return null;

  const settlements = records(spaceOf(opened), 'settlements');
  const held = await settlements.list(undefined, transaction);
  return newSettlements(opened.payments, held.filter(isLive)).map((payment) => {
    const id = nextSettlementId(payment.month, held);
    held.push(settlements.create(transaction, id, payment, { ownerId: household.id, now }));
    return id;
  });
}

/** Resolves to false while rows can still arrive. Without all of them, no payment is settled. */
export async function closeImport(services: BudgetServices, userId: string, importId: string) {
  const now = services.now();
  const opened = await readImport(userId, importId);
  if (opened.status !== 'open') return true;
  const whole = await hasAllRows(opened);
  if (!whole && now < opened.expiresAt) return false;

  // First, because a phone stops asking once it sees the import closed.
  await checkBudgets(services, spaceOf(opened), opened.ledgerId);
  await transact(async (transaction) => {
    const latest = await readImport(userId, importId, transaction);
    if (latest.status !== 'open') return;
    const settled = whole ? await settlePayments(transaction, latest, now) : null;
    importsOf(userId).update(
      transaction,
      latest,
      { status: settled ? 'closed' : 'stopped', settlementIds: settled ?? [], payments: [] },
      now,
    );
  });
  return true;
}
