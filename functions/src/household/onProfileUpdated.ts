import { isDeepStrictEqual } from 'node:util';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { Profile } from '@/domain/account/collections';
import { followName } from '../account/followName';
import type { Clock } from '../platform/clock';
import { followIncome } from './incomeShare';

/** A trigger, so that a name or income changed offline reaches others whenever it is sent. */
export const onProfileUpdated = (clock: Clock) =>
  onDocumentUpdated(
    { document: 'users/{userId}/profile/{id}', retry: true },
    async ({ data, params: { userId } }) => {
      const changed = (field: keyof Profile) =>
        !isDeepStrictEqual(data?.before.get(field), data?.after.get(field));
      const deed = { userId, now: clock.now() };
      if (changed('displayName')) await followName(deed);
      if (changed('monthlyIncome')) await followIncome(deed);
    },
  );
