import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Occasion, Picture } from '@/domain/couple/countdown';
import { GUTTER, RADIUS } from '@/src/constants/theme';
import { useOccasionDay } from '@/src/hooks/couple/useCountdowns';
import { useScenery } from '@/src/hooks/couple/useScenery';
import { HStack, Text, Touchable, VStack } from '../common';
import { CountdownArt } from './CountdownArt';

interface SceneProps {
  picture: Picture;
  onPress?(): void;
  children(ink: { color: string }): ReactNode;
}

export function Scene({ picture, onPress, children }: SceneProps) {
  const { ground, ink } = useScenery(picture);
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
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
    </Frame>
  );
}

export function OccasionCard({ occasion, onPress }: { occasion: Occasion; onPress?(): void }) {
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

const styles = StyleSheet.create({
  card: {
    minHeight: 128,
    justifyContent: 'center',
    borderRadius: RADIUS.feature,
    overflow: 'hidden',
  },
  art: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '40%' },
  words: { width: '62%', paddingVertical: GUTTER, paddingLeft: 20 },
});
