import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useToday } from '@/src/hooks/common/useToday';
import { useStreak } from '@/src/hooks/ledger/useStreak';
import { useProfile } from '@/src/hooks/session/useProfile';
import { Badge, TabHeader } from '../common';
import { NoticesButton } from '../notices/NoticesButton';

/** Below this width the streak shows as a number alone, which leaves room for the name. */
const ROOM_FOR_WORDS = 380;

export function Greeting() {
  const { t } = useTranslation();
  const [streak, { width, fontScale }] = [useStreak(), useWindowDimensions()];
  const streakWords = t('home.streak', { count: streak });
  return (
    <TabHeader
      title={t('home.greeting', { name: useProfile().displayName })}
      subtitle={useFormat().day(useToday(), 'weekday')}
      trailing={
        <>
          <View accessible role="img" aria-label={streakWords}>
            <Badge
              large
              icon="flame"
              tone={streak > 0 ? 'warning' : 'neutral'}
              label={width / fontScale < ROOM_FOR_WORDS ? String(streak) : streakWords}
            />
          </View>
          <NoticesButton />
        </>
      }
    />
  );
}
