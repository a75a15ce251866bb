import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Ledger } from '@/domain/ledger/ledger';
import { GUTTER, MAX_WIDTH, RADIUS } from '@/src/constants/theme';
import { haptics } from '@/src/hooks/common/haptics';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { HStack } from '../common';
import { LedgerCard } from './LedgerCard';

const CARD_SHARE = 0.82;
const GAP = 12;
const AT_REST_AFTER = 150;

interface LedgerCarouselProps {
  ledgers: Ledger[];
  chosen: Ledger;
  onChoose(ledgerId: string): void;
  /** The chosen card was tapped. */
  onOpen(): void;
}

export function LedgerCarousel({ ledgers, chosen, onChoose, onOpen }: LedgerCarouselProps) {
  const styles = useStyles();
  const animated = !useReducedMotion();
  const screenWidth = Math.min(useWindowDimensions().width, MAX_WIDTH);
  const width =
    ledgers.length > 1 ? Math.round(screenWidth * CARD_SHARE) : screenWidth - 2 * GUTTER;
  const step = width + GAP;
  const x = ledgers.indexOf(chosen) * step;
  const scroller = useRef<ScrollView>(null);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const swiped = useRef(false);

  useEffect(() => {
    swiped.current = false;
    scroller.current?.scrollTo({ x, animated });
    return () => clearTimeout(restTimer.current);
  }, [x, animated]);

  /** Only a swipe chooses a card: our own scrolling passes others on its way. */
  function chooseAtRest(offset: number) {
    clearTimeout(restTimer.current);
    const nearest = ledgers[Math.round(offset / step)];
    if (!swiped.current || !nearest || nearest === chosen) return;
    restTimer.current = setTimeout(() => {
      haptics.tick();
      onChoose(nearest.id);
    }, AT_REST_AFTER);
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={step}
        decelerationRate="fast"
        scrollEventThrottle={32}
        onTouchMove={() => (swiped.current = true)}
        onScrollBeginDrag={() => (swiped.current = true)}
        onScroll={({ nativeEvent }) => chooseAtRest(nativeEvent.contentOffset.x)}
        onContentSizeChange={() => scroller.current?.scrollTo({ x, animated: false })}
        contentContainerStyle={{ gap: GAP, paddingHorizontal: (screenWidth - width) / 2 }}
      >
        {ledgers.map((ledger) => (
          <LedgerCard
            key={ledger.id}
            ledger={ledger}
            width={width}
            chosen={ledger === chosen}
            onPress={ledger === chosen ? onOpen : () => onChoose(ledger.id)}
          />
        ))}
      </ScrollView>
      {ledgers.length > 1 && (
        <HStack aria-hidden gap={4} justify="center" style={styles.dots}>
          {ledgers.map((ledger) => (
            <View key={ledger.id} style={[styles.dot, ledger === chosen && styles.chosenDot]} />
          ))}
        </HStack>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { marginHorizontal: -GUTTER },
  dots: { marginTop: 8, marginBottom: -4 },
  dot: {
    width: 6,
    height: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
    opacity: 0.45,
  },
  chosenDot: { width: 18, backgroundColor: colors.accent, opacity: 1 },
}));
