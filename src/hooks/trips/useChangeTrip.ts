import { changeTripCall, type TripChange } from '@/domain/trips/calls';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useUpgrade } from '../plus/usePlus';
import { useSync } from '../session/useSession';

/** Asks the server to change a trip, once it has every edit made on this device. */
export function useChangeTrip(tripId: string, onDone?: (change: TripChange) => unknown) {
  const [sync, call, upgrade] = [useSync(), useCaller(), useUpgrade()];
  return useAction(
    async (change: TripChange) => {
      await sync.allSent();
      await call(changeTripCall, { tripId, change });
      await onDone?.(change);
    },
    { onRefused: upgrade.offerIfNeeded },
  );
}
