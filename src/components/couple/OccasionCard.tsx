import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Occasion, Picture } from '@/domain/couple/countdown';
import { GUTTER, RADIUS } from '@/src/constants/theme';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { useOccasionDay } from '@/src/hooks/couple/useCountdowns';
import { useScenery } from '@/src/hooks/couple/useScenery';
import { HStack, Text, Touchable, VStack } from '../common';
import { CountdownArt } from './CountdownArt';

interface SceneProps {
  picture: Picture;
  onPress?(): void;
  children(ink: { color: string }): ReactNode;
}

function Scene({ picture, onPress, children }: SceneProps) {
  const { ground, ink } = useScenery(picture);
  const pictured = !useLargeText();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      testID="next-countdown"
      onPress={onPress}
      style={[styles.card, { backgroundColor: ground }]}
    >
      {pictured && (
        <View aria-hidden style={styles.art}>
          <CountdownArt picture={picture} />
        </View>
      )}
      <VStack gap={2} style={[styles.words, pictured && styles.besideArt]}>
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

/** Stands in for an occasion that has no day yet. */
export const PromptCard = ({
  title,
  hint,
  ...scene
}: Omit<SceneProps, 'children'> & { title: string; hint: string }) => (
  <Scene {...scene}>
    {(ink) => (
      <>
        <Text variant="question" style={ink}>
          {title}
        </Text>
        <Text variant="secondary" weight="medium" style={ink}>
          {hint}
        </Text>
      </>
    )}
  </Scene>
);

const styles = StyleSheet.create({
  card: {
    minHeight: 128,
    justifyContent: 'center',
    borderRadius: RADIUS.feature,
    overflow: 'hidden',
  },
  art: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '40%' },
  words: { paddingVertical: GUTTER, paddingHorizontal: 20 },
  besideArt: { width: '62%', paddingRight: 0 },
});
