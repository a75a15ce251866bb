import { useRouter } from 'expo-router';
import { hasPlus, type PlusFeature } from '@/domain/plus/entitlement';
import type { Refusal } from '@/domain/server/refusal';
import { useStanding } from '../session/useProfile';

export const useHasPlus = (): boolean => hasPlus(useStanding(), Date.now());

/** Upgrade opens over the current screen and returns to it, so a form keeps what was typed. */
export function useUpgrade() {
  const router = useRouter();
  const offer = (feature?: PlusFeature) =>
    router.push({ pathname: '/upgrade', params: { feature } });
  return {
    offer,
    /** For `useAction`'s `onRefused`. */
    offerIfNeeded({ reason, values }: Refusal) {
      if (reason === 'needsPlus') offer(values.feature as PlusFeature);
    },
  };
}
