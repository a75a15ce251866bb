import { useRouter } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { Standing } from '@/domain/account/collections';
import { hasPlus, type PlusFeature } from '@/domain/plus/entitlement';
import type { Refusal } from '@/domain/server/refusal';
import { MINUTE } from '@/domain/values/duration';
import { useStanding } from '../session/useProfile';

function everyMinute(check: () => void) {
  const timer = setInterval(check, MINUTE);
  return () => clearInterval(timer);
}

/** Watches the clock too, since a subscription runs out without any record changing. */
export const usePlusIn = (standing: Standing): boolean =>
  useSyncExternalStore(everyMinute, () => hasPlus(standing, Date.now()));

export const useHasPlus = (): boolean => usePlusIn(useStanding());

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
