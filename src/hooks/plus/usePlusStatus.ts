import { useTranslation } from 'react-i18next';
import { plusFrom } from '@/domain/plus/entitlement';
import { dayAt } from '@/domain/values/day';
import { useFormat } from '../common/useFormat';
import { useCurrentCouple } from '../household/useCouple';
import { useStanding } from '../session/useProfile';
import { usePlusIn } from './usePlus';

interface PlusStatus {
  source: 'lifetime' | 'subscription' | 'partner' | null;
  summary: string;
}

/** Where an account's Plus comes from, and a sentence that says so. */
export function usePlusStatus(): PlusStatus {
  const { t } = useTranslation(undefined, { keyPrefix: 'plus.status' });
  const [standing, format] = [useStanding(), useFormat()];
  const name = useCurrentCouple()?.partner.name;
  const owned = usePlusIn({ ...standing, ...plusFrom(null) });
  const inherited = usePlusIn({ ...standing, plusUntil: null, plusLifetime: false });

  if (standing.plusLifetime) return { source: 'lifetime', summary: t('lifetime') };
  if (owned) {
    const date = format.day(dayAt(standing.plusUntil ?? 0), 'dated');
    return { source: 'subscription', summary: t(inherited ? 'both' : 'subscription', { date }) };
  }
  if (inherited)
    return { source: 'partner', summary: t('partner', { name: name ?? t('yourPartner') }) };
  return { source: null, summary: name ? t('freeWith', { name }) : t('free') };
}
