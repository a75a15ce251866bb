import { serverHoldingsCall } from '@/domain/account/calls';
import { forDownload, type ServerHoldings } from '@/domain/account/ownData';
import { collectionNamed, placesIn } from '@/domain/records/collections';
import { isLive } from '@/domain/records/envelope';
import { householdSpace, tripSpace, userSpace } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import { callable } from '../platform/callable';
import { records } from '../platform/records';
import { listPurchases } from '../plus/purchases';
import { appleUserIdOf, findUser } from '../signIn/users';
import { tripIdsNaming } from '../trips/accountChanges';
import { householdsSeating } from './eraseFromHousehold';

/** The collections that no phone mirrors, and those of trips, which a phone may not have kept up. */
async function placesOffDevice(userId: string) {
  const [tripIds, households] = await Promise.all([
    tripIdsNaming(userId),
    householdsSeating(userId),
  ]);
  const unmirrored = [userSpace(userId), ...households.map(({ id }) => householdSpace(id))]
    .flatMap(placesIn)
    .filter(({ collection }) => collectionNamed(collection).unmirrored);
  return [...unmirrored, ...tripIds.map(tripSpace).flatMap(placesIn)];
}

export const serverHoldings = callable(serverHoldingsCall, async (_, userId) => {
  const user = await findUser({ uid: userId });
  if (!user) throw new Refusal('signedOut');

  const spaces: ServerHoldings['spaces'] = {};
  for (const { space, collection } of await placesOffDevice(userId)) {
    const own = await records(space, collection).list((all) => all.where('ownerId', '==', userId));
    (spaces[space] ??= {})[collection] = own.filter(isLive).map(forDownload);
  }
  return {
    signIn: {
      email: user.email ?? null,
      apple: !!appleUserIdOf(user),
      since: new Date(user.metadata.creationTime).toJSON(),
    },
    purchases: await listPurchases(userId),
    spaces,
  };
});
