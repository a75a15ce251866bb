import { error as logError } from 'firebase-functions/logger';
import { Refusal } from '@/domain/server/refusal';

/** Only a store's clear "no" is final. Anything else may be our own settings, so it is logged. */
export const refuseFailure = (isRejection: (error: unknown) => boolean) => (error: unknown) => {
  if (error instanceof Refusal) throw error;
  if (isRejection(error)) throw new Refusal('purchaseInvalid');
  logError('A store could not be asked about a purchase', error);
  throw new Refusal('storeUnreachable');
};
