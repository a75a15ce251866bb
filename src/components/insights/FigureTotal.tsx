import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayRange } from '@/domain/values/day';
import type { Amount } from '@/domain/values/money';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useMyShares } from '@/src/hooks/insights/useMyShares';
import { Card, Divider, Fact, Money, Skeleton, Text, VStack } from '../common';
import { RateFacts } from '../fx/RateFacts';

interface Sum {
  count: number;
  amount: Amount;
  currency: string;
}

export function FigureTotal({ count, children, ...money }: Sum & { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card tinted feature gap={8}>
      <VStack accessible testID="figure-total" align="center">
        <Money {...money} fits={13} smallDecimals />
        <Text variant="secondary" color="quiet">
          {t('insights.entries', { count })}
        </Text>
      </VStack>
      {children}
    </Card>
  );
}

interface ShareTotalProps extends Sum {
  householdId: string;
  range: DayRange;
  /** The currency that the share is valued in. */
  home: string;
}

/** The steps from what a household spent to one person's share of it. */
export function ShareTotal({ householdId, range, home, count, amount, currency }: ShareTotalProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.share' });
  const format = useFormat();
  const { shares, loading } = useMyShares(range, home);
  const share = shares.find(({ household }) => household.id === householdId);
  const { ofPaid = 0, ofJoint = 0, total = 0, valued } = share ?? {};
  if (loading) return <Skeleton rows={2} />;

  return (
    <FigureTotal
      count={count}
      amount={valued?.amountHome ?? total}
      currency={valued ? home : currency}
    >
      <Divider />
      <Fact label={t('together')} value={format.money(amount, currency)} />
      {ofJoint !== 0 && (
        <>
          <Fact label={t('ofPaid')} value={format.money(ofPaid, currency)} />
          <Fact label={t('ofJoint')} value={format.money(ofJoint, currency)} />
        </>
      )}
      {valued && <RateFacts money={valued} homeCurrency={home} />}
    </FigureTotal>
  );
}
