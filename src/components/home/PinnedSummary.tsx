import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Ledger } from '@/domain/ledger/ledger';
import { CONFINED_SCALE, DURATION, GUTTER, RADIUS, SHADOW } from '@/src/constants/theme';
import { useBudgetStanding } from '@/src/hooks/budgets/useBudgetStanding';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { ledgerName } from '@/src/hooks/ledger/useLedgers';
import { HStack, Icon, Text } from '../common';
import { LEDGER_LOOKS } from '../ledger/ledgerLooks';

/** Takes the ledger card's place once that has scrolled away. */
export function PinnedSummary({ ledger }: { ledger: Ledger }) {
  const { spent } = useBudgetStanding(ledger);
  const { fills } = useTheme();
  return (
    <Animated.View aria-hidden entering={FadeIn.duration(DURATION.quick)} style={styles.pinned}>
      <HStack style={[styles.bar, { backgroundColor: fills[ledger.kind] }]}>
        <Icon name={LEDGER_LOOKS[ledger.kind].icon} size={16} color="onFill" />
        <Text
          weight="semibold"
          color="onFill"
          numberOfLines={1}
          grow
          maxFontSizeMultiplier={CONFINED_SCALE}
        >
          {ledgerName(ledger)}
        </Text>
        <Text weight="bold" color="onFill" figures maxFontSizeMultiplier={CONFINED_SCALE}>
          {useFormat().money(spent, ledger.currency)}
        </Text>
      </HStack>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pinned: { position: 'absolute', top: 0, left: GUTTER, right: GUTTER, pointerEvents: 'none' },
  bar: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.low,
  },
});
