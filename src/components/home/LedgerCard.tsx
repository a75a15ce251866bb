import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wholePercentUsed } from '@/domain/budgets/thresholds';
import type { Ledger } from '@/domain/ledger/ledger';
import { daysBetween } from '@/domain/values/day';
import { RADIUS } from '@/src/constants/theme';
import { useBudgetStanding } from '@/src/hooks/budgets/useBudgetStanding';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { themedStyles, useTheme } from '@/src/hooks/common/useTheme';
import { useToday } from '@/src/hooks/common/useToday';
import { useCouple } from '@/src/hooks/household/useCouple';
import { useBudgetMonth } from '@/src/hooks/ledger/useBudgetMonth';
import { ledgerName } from '@/src/hooks/ledger/useLedgers';
import {
  AdaptiveStack,
  Badge,
  HStack,
  Icon,
  Money,
  ProgressBar,
  Text,
  Touchable,
  VStack,
} from '../common';
import { LEDGER_LOOKS } from '../ledger/ledgerLooks';

export const CARD_HEIGHT = 152;

interface LedgerCardProps {
  ledger: Ledger;
  width: number;
  chosen: boolean;
  onPress(): void;
}

export function LedgerCard({ ledger, width, chosen, onPress }: LedgerCardProps) {
  const { t } = useTranslation();
  const [styles, format, { colors, fills }] = [useStyles(), useFormat(), useTheme()];
  const [couple, stacked] = [useCouple(ledger.id), useLargeText()];
  const { spent, total, range } = useBudgetStanding(ledger);
  const { name: monthName } = useBudgetMonth(ledger);
  const daysToGo = daysBetween(useToday(), range.last);
  const limit = total?.limit ?? null;
  const { currency } = ledger;
  const name = ledgerName(ledger);

  return (
    <Touchable
      testID={chosen ? 'ledger-card' : undefined}
      aria-label={chosen ? undefined : t('home.switchTo', { ledger: name })}
      onPress={onPress}
      pressedStyle={styles.pressed}
      style={[styles.card, !chosen && styles.aside, { width, backgroundColor: fills[ledger.kind] }]}
    >
      <View style={[styles.ring, styles.upperRing]} />
      <View style={[styles.ring, styles.lowerRing]} />
      <View aria-hidden={!chosen} style={[styles.content, !chosen && styles.inset]}>
        <AdaptiveStack>
          <HStack grow style={styles.name}>
            <Icon name={LEDGER_LOOKS[ledger.kind].icon} size={18} color="onFill" />
            <Text weight="semibold" color="onFill" numberOfLines={1}>
              {name}
            </Text>
          </HStack>
          <Badge
            tone="onFill"
            icon={couple ? 'people' : 'lock-closed'}
            label={couple ? t('home.with', { name: couple.partner.name }) : t('common.onlyYou')}
          />
        </AdaptiveStack>
        <AdaptiveStack align="flex-end">
          <VStack grow>
            <Text variant="caption" color="onFill">
              {ledger.monthStartDay === 1
                ? t('home.spentIn', { month: monthName })
                : t('home.spentDuring', { range: monthName })}
            </Text>
            <Money
              amount={spent}
              currency={currency}
              color="onFill"
              smallDecimals
              fits={width / (limit ? 35 : 22)}
            />
          </VStack>
          {limit !== null && (
            <VStack align={stacked ? 'stretch' : 'flex-end'} grow={stacked}>
              <Text variant="caption" color="onFill">
                {t(spent > limit ? 'home.over' : 'home.remaining')}
              </Text>
              <Money
                amount={Math.abs(limit - spent)}
                currency={currency}
                variant="question"
                color="onFill"
                fits={width / 38}
              />
            </VStack>
          )}
        </AdaptiveStack>
        <ProgressBar
          fraction={limit ? spent / limit : 0}
          height={6}
          tint={colors.onFill}
          track={colors.fillTrack}
        />
        <AdaptiveStack justify="space-between">
          <Text variant="caption" weight={limit ? 'regular' : 'semibold'} color="onFill">
            {limit
              ? t('home.usedOf', {
                  percent: format.percent(wholePercentUsed({ spent, limit }) / 100),
                  limit: format.money(limit, currency, { trim: true }),
                })
              : t('home.setBudget')}
          </Text>
          <Text variant="caption" color="onFill">
            {t('home.daysToGo', { count: daysToGo })}
          </Text>
        </AdaptiveStack>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    minHeight: CARD_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 14,
    borderRadius: RADIUS.feature,
    overflow: 'hidden',
  },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: 6 },
  // Keeps its figures out of the sliver that shows beside the chosen card.
  inset: { transform: [{ scaleX: 0.86 }] },
  aside: { transform: [{ scaleY: 0.86 }] },
  pressed: { opacity: 0.85 },
  name: { minWidth: '50%' },
  ring: {
    position: 'absolute',
    width: 132,
    height: 132,
    borderRadius: RADIUS.round,
    borderWidth: 18,
    borderColor: colors.fillShade,
    opacity: 0.55,
  },
  upperRing: { top: -34, right: 22 },
  lowerRing: { top: 16, right: -36 },
}));
