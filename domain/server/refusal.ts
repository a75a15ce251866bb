import type { AccountRefusal } from '../account/calls';
import type { GoalRefusal } from '../goals/calls';
import type { HouseholdRefusal } from '../household/calls';
import type { ImportRefusal } from '../imports/calls';
import type { InviteRefusal } from '../invites/calls';
import type { LedgerRefusal } from '../ledger/calls';
import type { PlusRefusal } from '../plus/entitlement';
import type { SignInRefusal } from '../signIn/calls';
import type { TripRefusal } from '../trips/calls';

export type CommonRefusal =
  'offline' | 'signedOut' | 'invalid' | 'notAllowed' | 'notFound' | 'storageFull' | 'unexpected';

export type RefusalReason =
  | CommonRefusal
  | HouseholdRefusal
  | InviteRefusal
  | PlusRefusal
  | LedgerRefusal
  | GoalRefusal
  | TripRefusal
  | ImportRefusal
  | AccountRefusal
  | SignInRefusal;

/** A "no" that the app can explain. The catalogue has a sentence for each reason. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    /** Fills the placeholders of that sentence. */
    readonly values: Record<string, string | number> = {},
    message: string = reason,
  ) {
    super(message);
  }
}

export const toRefusal = (error: unknown): Refusal =>
  error instanceof Refusal ? error : new Refusal('unexpected');
