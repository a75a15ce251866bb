import { useTranslation } from 'react-i18next';
import { useCountdownActions, useOccasions } from '@/src/hooks/couple/useCountdowns';
import type { Couple } from '@/src/hooks/household/useCouple';
import { OccasionCard, PromptCard } from './OccasionCard';

/** The nearest day that the two are counting down to, or an invitation to add one. */
export function NextCountdown({ couple, onPress }: { couple: Couple; onPress(): void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'couple.countdown' });
  const [{ next, arrived }, { openForm }] = [useOccasions(couple), useCountdownActions(couple)];
  if (!arrived || couple.ledger.archived) return null;
  if (next) return <OccasionCard occasion={next} onPress={onPress} />;
  return (
    <PromptCard
      picture="rings"
      title={t('inviteTitle')}
      hint={t('inviteHint')}
      onPress={openForm}
    />
  );
}
