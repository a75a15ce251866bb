import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Occasion, Picture } from '@/domain/couple/countdown';
import { GUTTER, RADIUS } from '@/src/constants/theme';
import {
  useCountdownActions,
  useOccasionDay,
  useOccasions,
} from '@/src/hooks/couple/useCountdowns';
import { useScenery } from '@/src/hooks/couple/useScenery';
import type { Couple } from '@/src/hooks/household/useCouple';
import { HStack, Text, Touchable, VStack } from '../common';
import { CountdownArt } from './CountdownArt';

interface SceneProps {
  picture: Picture;
  onPress(): void;
  children(ink: { color: string }): ReactNode;
}

function Scene({ picture, onPress, children }: SceneProps) {
  const { ground, ink } = useScenery(picture);
  return (
    <Touchable
      testID="next-countdown"
      onPress={onPress}
      style={[styles.card, { backgroundColor: ground }]}
    >
      <View aria-hidden style={styles.art}>
        <CountdownArt picture={picture} />
      </View>
      <VStack gap={2} style={styles.words}>
        {children({ color: ink })}
      </VStack>
    </Touchable>
  );
}

function OccasionCard({ occasion, onPress }: { occasion: Occasion; onPress(): void }) {
  const { t } = useTranslation();
  const dayOf = useOccasionDay();
  const { countdown, daysToGo } = occasion;
  return (
    <Scene picture={countdown.picture} onPress={onPress}>
      {(ink) => (
        <>
          <Text variant="secondary" weight="semibold" numberOfLines={2} style={ink}>
            {countdown.title}
          </Text>
          <HStack gap={4} align="baseline" wrap>
            <Text variant="hero" style={ink}>
              {daysToGo || t('common.today')}
            </Text>
            {daysToGo > 0 && (
              <Text variant="section" style={ink}>
                {t('couple.countdown.toGo', { count: daysToGo })}
              </Text>
            )}
          </HStack>
          <Text variant="caption" weight="medium" style={ink}>
            {dayOf(occasion)}
          </Text>
        </>
      )}
    </Scene>
  );
}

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

const styles = StyleSheet.create({
  card: { minHeight: 128, borderRadius: RADIUS.feature, overflow: 'hidden' },
  art: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '40%' },
  words: { width: '62%', paddingVertical: GUTTER, paddingLeft: 20 },
});
