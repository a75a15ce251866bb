import { useTranslation } from 'react-i18next';
import { plusFrom } from '@/domain/plus/entitlement';
import { dayAt } from '@/domain/values/day';
import { useFormat } from '../common/useFormat';
import { useCurrentCouple } from '../household/useCouple';
import { useStanding } from '../session/useProfile';
import { usePlusIn } from './usePlus';

/** What gives an account Plus, and a sentence that says so. */
export function usePlusStatus() {
  const { t } = useTranslation(undefined, { keyPrefix: 'plus.status' });
  const [standing, format] = [useStanding(), useFormat()];
  const name = useCurrentCouple()?.partner.name;
  const lifetime = standing.plusLifetime;
  const subscribed = usePlusIn({ ...standing, ...plusFrom(null), plusLifetime: false });
  const inherited = usePlusIn({ ...standing, plusUntil: null, plusLifetime: false });

  function summarize() {
    if (lifetime) return t(subscribed ? 'lifetimeAndSubscription' : 'lifetime');
    if (subscribed) {
      const date = format.day(dayAt(standing.plusUntil ?? 0), 'dated');
      return t(inherited ? 'both' : 'subscription', { date });
    }
    if (inherited) return t('partner', { name: name ?? t('yourPartner') });
    return name ? t('freeWith', { name }) : t('free');
  }

  return { plus: lifetime || subscribed || inherited, lifetime, subscribed, summary: summarize() };
}
