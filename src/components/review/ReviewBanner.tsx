import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HOME_SCENE, HOME_SIZE, paletteOfMonth } from '@/src/constants/reviewArt';
import { RADIUS } from '@/src/constants/theme';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { useOpenFigure } from '@/src/hooks/insights/useFigureLink';
import type { Review } from '@/src/hooks/review/useReview';
import { useReviewWords } from '@/src/hooks/review/useReviewWords';
import { Money, Text, Touchable, VStack } from '../common';

export function ReviewBanner({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { ledger, period, comparison } = review;
  const [open, { title, headline }] = [useOpenFigure(), useReviewWords(review)];
  const palette = paletteOfMonth(period.month);
  return (
    <Touchable
      testID="review-spent"
      onPress={() => open(ledger, { range: period.range })}
      style={[styles.banner, { backgroundColor: palette.sky }]}
    >
      <View aria-hidden style={styles.scene}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${HOME_SIZE.width} ${HOME_SIZE.height}`}>
          {HOME_SCENE.map(([d, color, opacity]) => (
            <Path key={d} d={d} opacity={opacity} fill={palette[color]} />
          ))}
        </Svg>
      </View>
      <VStack style={[styles.words, useLargeText() && styles.aboveScene]}>
        <Text variant="title" color="onFill" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="onFill">
          {t('review.spent')}
        </Text>
        <Money
          amount={comparison.spent}
          currency={ledger.currency}
          color="onFill"
          fits={8.5}
          smallDecimals
        />
        {!!headline && (
          <Text variant="caption" weight="medium" color="onFill">
            {headline}
          </Text>
        )}
      </VStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: HOME_SIZE.height, borderRadius: RADIUS.feature, overflow: 'hidden' },
  scene: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '47%',
    maxWidth: HOME_SIZE.width,
    aspectRatio: HOME_SIZE.width / HOME_SIZE.height,
  },
  words: { width: '63%', paddingLeft: 20, paddingVertical: 20 },
  aboveScene: { width: '100%', paddingRight: 20, paddingBottom: '36%' },
  title: { marginBottom: 16 },
});
