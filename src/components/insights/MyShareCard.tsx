import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Ledger } from '@/domain/ledger/ledger';
import type { DayRange } from '@/domain/values/day';
import { sumOf } from '@/domain/values/money';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useCouple } from '@/src/hooks/household/useCouple';
import { useOpenFigure } from '@/src/hooks/insights/useFigureLink';
import { useMyShares, type MyShare } from '@/src/hooks/insights/useMyShares';
import {
  AdaptiveStack,
  Arriving,
  Badge,
  Card,
  IconTile,
  Money,
  Notice,
  Text,
  VStack,
} from '../common';
import { RatePending } from '../fx/RateFacts';
import { LEDGER_LOOKS } from '../ledger/ledgerLooks';
import { FigureRow } from './FigureRow';
import type { ComparedMonth } from './SpendingCard';

function ShareRow({ ledger, range, share }: { ledger: Ledger; range: DayRange; share: MyShare }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.share' });
  const { household, total, valued } = share;
  const [format, open, couple] = [useFormat(), useOpenFigure(), useCouple(household.id)];
  const details = [
    couple && t('with', { name: couple.partner.name }),
    valued && household.currency !== ledger.currency && format.money(total, household.currency),
  ];
  return (
    <FigureRow
      leading={<IconTile {...LEDGER_LOOKS.household} />}
      title={t('mine')}
      detail={details.filter(Boolean).join(' · ')}
      aside={valued && <RatePending money={valued} />}
      amount={valued?.amountHome ?? total}
      currency={(valued ? ledger : household).currency}
      onPress={() => open(household, { range, shareFor: ledger.id })}
    />
  );
}

/** What the month cost one person in all: their own spending and their share of the household's. */
export function MyShareCard({ ledger, period: { range }, comparison: { spent } }: ComparedMonth) {
  const { t } = useTranslation();
  const open = useOpenFigure();
  const { currency } = ledger;
  const { shares, loading } = useMyShares(range, currency);
  if (loading) return <Arriving />;
  if (shares.length === 0) return null;

  return (
    <Card tinted gap={4} testID="insights-share" style={styles.card}>
      <VStack>
        <AdaptiveStack align="flex-start">
          <Text role="heading" aria-level={2} variant="secondary" color="quiet" grow>
            {t('insights.share.title')}
          </Text>
          <Badge icon="lock-closed" tone="accent" label={t('common.onlyYou')} />
        </AdaptiveStack>
        {shares.every(({ valued }) => valued) ? (
          <Money
            amount={spent + sumOf(shares, ({ valued }) => valued?.amountHome ?? 0)}
            currency={currency}
            fits={14}
            smallDecimals
          />
        ) : (
          <Notice tone="warning" icon="time-outline" message={t('insights.share.noRate')} />
        )}
      </VStack>
      <FigureRow
        leading={<IconTile {...LEDGER_LOOKS.personal} />}
        title={t('insights.share.own')}
        amount={spent}
        currency={currency}
        onPress={() => open(ledger, { range })}
      />
      {shares.map((share) => (
        <ShareRow key={share.household.id} ledger={ledger} range={range} share={share} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 10 } });
