import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { householdLedger, type LedgerSetup } from '@/domain/ledger/ledger';
import { plusFrom } from '@/domain/plus/entitlement';
import { ROOT } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import { readProfile, readStanding, updateStanding } from '../account/standing';
import { logEvent } from '../activity/logEvent';
import { codeNotFound, invites, type Invite } from '../invites/invite';
import { createStarterCategories } from '../ledgers/newLedger';
import { records } from '../platform/records';

export async function readUnlinkedStanding(transaction: Transaction, userId: string) {
  const standing = await readStanding(userId, transaction);
  if (standing.householdId) {
    throw new Refusal('alreadyInHousehold', {}, 'Leave your current household first');
  }
  return standing;
}

/** Makes the household of an inviter and the person who entered their code, and returns its id. */
export async function linkPartners(
  transaction: Transaction,
  { createdBy: inviterId, target: setup }: Invite<LedgerSetup>,
  joinerId: string,
  now: number,
): Promise<string> {
  const joiner = await readUnlinkedStanding(transaction, joinerId);
  const inviter = await readStanding(inviterId, transaction);
  if (inviter.householdId) throw codeNotFound();

  const memberIds = [inviterId, joinerId];
  const occupant = async (userId: string) => ({
    userId,
    name: (await readProfile(userId, transaction)).displayName,
  });
  const [a, b, theirCodes] = await Promise.all([
    occupant(inviterId),
    occupant(joinerId),
    transaction.get(
      invites().where('createdBy', 'in', memberIds).where('target.kind', '==', 'household'),
    ),
  ]);

  const householdId = randomUUID();
  const by = { ownerId: householdId, now };
  const household = records(ROOT, 'households').create(
    transaction,
    householdId,
    {
      memberIds,
      seats: { a, b },
      currency: setup.currency,
      timeZone: setup.timeZone,
      status: 'active',
      endedAt: null,
      incomeConsent: { a: false, b: false },
      incomeShareA: null,
      epoch: 0,
    },
    by,
  );
  createStarterCategories(transaction, householdLedger(household), setup, by);
  updateStanding(transaction, inviter, { householdId, ...plusFrom(joiner) }, now);
  updateStanding(transaction, joiner, { householdId, ...plusFrom(inviter) }, now);
  logEvent(
    transaction,
    household,
    { userId: joinerId, now },
    { type: 'membership', action: 'linked' },
  );
  for (const { ref } of theirCodes.docs) transaction.update(ref, { usedAt: now });
  return householdId;
}
