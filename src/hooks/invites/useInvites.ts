import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createInviteCall,
  redeemInviteCall,
  type InviteTarget,
  type IssuedInvite,
} from '@/domain/invites/calls';
import { feedback } from '../common/feedback';
import { haptics } from '../common/haptics';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useTripArrival } from '../trips/useTrips';

export function useCreateInvite() {
  const call = useCaller();
  const [invite, setInvite] = useState<IssuedInvite | null>(null);
  const create = useAction(async (target: InviteTarget) =>
    setInvite(await call(createInviteCall, target)),
  );
  return { create, invite, dismiss: () => setInvite(null) };
}

export function useRedeemInvite() {
  const { t } = useTranslation();
  const [call, router, tripArrival] = [useCaller(), useRouter(), useTripArrival()];
  return useAction(
    async (code: string) => {
      const { kind, targetId } = await call(redeemInviteCall, { code });
      if (kind === 'trip') {
        await tripArrival(targetId);
        feedback.done(t('trips.joined'));
        router.replace(`/trips/${targetId}`);
      } else {
        feedback.done(t('household.link.linked'));
        router.dismissTo('/together');
      }
    },
    { onRefused: haptics.warning },
  );
}
