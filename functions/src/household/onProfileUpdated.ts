import { isDeepStrictEqual } from 'node:util';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { Clock } from '../platform/clock';
import { followIncome } from './incomeShare';

/** A trigger, so that an income changed offline reaches the split whenever it is sent. */
export const onProfileUpdated = (clock: Clock) =>
  onDocumentUpdated(
    { document: 'users/{userId}/profile/{id}', retry: true },
    async ({ data, params: { userId } }) => {
      const [before, after] = [data?.before, data?.after].map((each) => each?.get('monthlyIncome'));
      if (!isDeepStrictEqual(before, after)) await followIncome({ userId, now: clock.now() });
    },
  );
