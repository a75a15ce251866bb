import { getFirestore, type Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { InviteTarget } from '@/domain/invites/calls';
import { Refusal } from '@/domain/server/refusal';

export interface Invite<Target = InviteTarget> {
  target: Target;
  createdBy: string;
  expiresAt: number;
  usedAt: number | null;
  deleteAt: Timestamp;
}

export const invites = () => getFirestore().collection('invites');

export const codeNotFound = () => new Refusal('codeNotFound', {}, 'Code not found or expired');

/** Expiry is checked here because Firestore can take a day to delete an expired document. */
export async function readUnexpiredInvite(transaction: Transaction, code: string, now: number) {
  const invite = (await transaction.get(invites().doc(code))).data() as Invite | undefined;
  return invite && invite.expiresAt > now ? invite : undefined;
}
