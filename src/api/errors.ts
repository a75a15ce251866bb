import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { Refusal, type RefusalReason } from '@/domain/server/refusal';

const REASONS: Record<string, RefusalReason> = {
  'permission-denied': 'notAllowed',
  'invalid-argument': 'invalid',
  unauthenticated: 'signedOut',
};

/** Firebase reports a dropped request under many codes, so any it does not explain is "offline". */
export function refusalFrom(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (!(error instanceof FirebaseError)) return new Refusal('unexpected');
  if (error instanceof FunctionsError && error.details) {
    const { reason, values } = error.details as Pick<Refusal, 'reason' | 'values'>;
    return new Refusal(reason, values);
  }
  return new Refusal(REASONS[error.code.replace('functions/', '')] ?? 'offline');
}

export const orRefusal = <Result>(request: Promise<Result>): Promise<Result> =>
  request.catch((error: unknown) => Promise.reject(refusalFrom(error)));
