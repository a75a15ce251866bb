import { ONLY } from '@/domain/records/envelope';
import { userSpace } from '@/domain/records/space';
import type { Deed } from '../activity/logEvent';
import { renameInHouseholds } from '../household/membership';
import { records, transact } from '../platform/records';
import { renameOnTrips } from '../trips/accountChanges';

/** Goes on until the name it wrote is still the profile's, so two renames cannot cross. */
export async function followName(deed: Deed, written?: string): Promise<void> {
  const name = (await records(userSpace(deed.userId), 'profile').get(ONLY))?.displayName;
  if (!name || name === written) return;
  await transact((transaction) => renameInHouseholds(transaction, deed, name));
  await renameOnTrips(deed.userId, name, deed.now);
  await followName(deed, name);
}
