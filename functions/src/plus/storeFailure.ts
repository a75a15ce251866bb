import { error as logError, warn } from 'firebase-functions/logger';
import { Refusal } from '@/domain/server/refusal';

/** Only a store's clear "no" is final. Both are logged, since a wrong setting can cause either. */
export const refuseFailure = (isRejection: (error: unknown) => boolean) => (error: unknown) => {
  if (error instanceof Refusal) throw error;
  if (isRejection(error)) {
    warn('A purchase was rejected', error);
    throw new Refusal('purchaseInvalid');
  }
  logError('A store could not be asked about a purchase', error);
  throw new Refusal('storeUnreachable');
};
