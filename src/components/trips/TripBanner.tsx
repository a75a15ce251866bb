import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, SHADOW } from '@/src/constants/theme';
import { paletteOfTrip, SCENE_CLEAR, SCENE_SIZE, TRIP_SCENE } from '@/src/constants/tripArt';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { themedStyles } from '@/src/hooks/common/useTheme';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { useTripWords } from '@/src/hooks/trips/useTripWords';
import { Money, Text, VStack } from '../common';

/** A trip's picture and total, at the top of a card that its children fill. */
export function TripBanner({ view, children }: { view: TripView; children: ReactNode }) {
  const styles = useStyles();
  const words = useTripWords(view);
  const palette = paletteOfTrip(view.trip.id);
  return (
    <View style={styles.card}>
      <View testID="trip-banner" style={[styles.banner, { backgroundColor: palette.sky }]}>
        <View aria-hidden style={styles.scene}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}`}
            preserveAspectRatio="xMaxYMax meet"
          >
            {TRIP_SCENE.map(([path, color, opacity]) => (
              <Path key={path} d={path} fill={palette[color]} opacity={opacity} />
            ))}
          </Svg>
        </View>
        <VStack style={[styles.words, useLargeText() && styles.aboveScene]}>
          <Text variant="title" color="onFill" numberOfLines={2}>
            {words.name}
          </Text>
          {view.complete && (
            <>
              <Text variant="caption" weight="medium" color="onFill">
                {words.about}
              </Text>
              <Money
                amount={view.total}
                currency={view.trip.currency}
                color="onFill"
                fits={9}
                smallDecimals
                style={styles.total}
              />
              <Text variant="caption" weight="medium" color="onFill">
                {words.perPerson}
              </Text>
            </>
          )}
        </VStack>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.feature,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.border}, ${SHADOW.low}`,
  },
  banner: { minHeight: SCENE_SIZE.height },
  scene: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SCENE_SIZE.height },
  words: { width: `${SCENE_CLEAR * 100}%`, paddingLeft: 16, paddingTop: 16, paddingBottom: 22 },
  aboveScene: { width: '100%', paddingRight: 16, paddingBottom: SCENE_SIZE.height },
  total: { marginTop: 8 },
}));
