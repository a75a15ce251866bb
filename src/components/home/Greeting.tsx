import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { useToday } from '@/src/hooks/common/useToday';
import { useStreak } from '@/src/hooks/ledger/useStreak';
import { useProfile } from '@/src/hooks/session/useProfile';
import { Badge, TabHeader } from '../common';
import { NoticesButton } from '../notices/NoticesButton';

/** When the name leaves less of the screen's width than this, the streak is a number alone. */
const ROOM_FOR_WORDS = 320;
const CHARACTER_WIDTH = 13;

export function Greeting() {
  const { t } = useTranslation();
  const [streak, { width, fontScale }] = [useStreak(), useWindowDimensions()];
  const name = useProfile().displayName;
  const room = width / fontScale - name.length * CHARACTER_WIDTH;
  const date = useFormat().day(useToday(), 'weekday');
  const streakWords = t('home.streak', { count: streak });
  return (
    <TabHeader
      title={t('home.greeting', { name })}
      subtitle={useLargeText() ? undefined : date}
      trailing={
        <>
          <View accessible role="img" aria-label={streakWords}>
            <Badge
              large
              icon="flame"
              tone={streak > 0 ? 'warning' : 'neutral'}
              label={room < ROOM_FOR_WORDS ? String(streak) : streakWords}
            />
          </View>
          <NoticesButton />
        </>
      }
    />
  );
}
