import { useTranslation } from 'react-i18next';
import { useCountdownActions, useOccasions } from '@/src/hooks/couple/useCountdowns';
import type { Couple } from '@/src/hooks/household/useCouple';
import { Text } from '../common';
import { OccasionCard, Scene } from './OccasionCard';

/** The nearest day that the two are counting down to, or an invitation to add one. */
export function NextCountdown({ couple, onPress }: { couple: Couple; onPress(): void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'couple.countdown' });
  const [{ next, arrived }, { openForm }] = [useOccasions(couple), useCountdownActions(couple)];
  if (!arrived || couple.ledger.archived) return null;
  if (next) return <OccasionCard occasion={next} onPress={onPress} />;
  return (
    <Scene picture="rings" onPress={openForm}>
      {(ink) => (
        <>
          <Text variant="question" style={ink}>
            {t('inviteTitle')}
          </Text>
          <Text variant="secondary" weight="medium" style={ink}>
            {t('inviteHint')}
          </Text>
        </>
      )}
    </Scene>
  );
}
