import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { beginPurchaseCall } from '@/domain/plus/calls';
import type { Plan } from '@/domain/plus/plans';
import { Refusal, toRefusal } from '@/domain/server/refusal';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useServices } from '../session/runtime';
import { isFinal, useClaim } from './useClaim';

/** The plans at the store's own prices. */
export function useOffers(enabled: boolean) {
  const { billing } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['offers'],
    enabled,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    async queryFn() {
      const offers = await billing.plans();
      if (offers.length === 0) throw new Refusal('storeNotConfigured');
      return offers;
    },
  });
  return { offers: data, refusal: error && toRefusal(error), retry: () => void refetch() };
}

type Errand = Plan | 'restore' | 'manage';

/** One errand to the store at a time. `onGranted` follows the server's word that Plus is on. */
export function useBilling(onGranted: () => void) {
  const { billing } = useServices();
  const [call, claim] = [useCaller(), useClaim()];
  const [errand, setErrand] = useState<Errand>();
  const [awaitingPayment, setAwaitingPayment] = useState(false);

  async function buy(plan: Plan) {
    const { buyerToken } = await call(beginPurchaseCall, { store: billing.store });
    const outcome = await billing.purchase(plan, buyerToken);
    setAwaitingPayment(outcome === 'pending');
    if (typeof outcome === 'string') return;
    const active = await claim(outcome).catch((error: unknown) => {
      throw isFinal(error) ? error : new Refusal('purchaseUnconfirmed');
    });
    if (!active) throw new Refusal('purchaseInvalid');
    feedback.done(t('plus.welcome'));
    onGranted();
  }

  async function restore() {
    const claims = await Promise.allSettled((await billing.restore()).map(claim));
    if (!claims.some((each) => each.status === 'fulfilled' && each.value)) {
      throw (
        claims.find((each) => each.status === 'rejected')?.reason ?? new Refusal('nothingToRestore')
      );
    }
    feedback.done(t('plus.restored'));
    onGranted();
  }

  const { run, pending, refusal } = useAction((next: Errand) => {
    setErrand(next);
    if (next === 'manage') return billing.manage();
    return next === 'restore' ? restore() : buy(next);
  });

  return {
    store: billing.store,
    run,
    busyWith: pending ? errand : undefined,
    refusal,
    awaitingPayment,
  };
}
