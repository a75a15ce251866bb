import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useReview, type Review } from '@/src/hooks/review/useReview';
import { useReviewWords } from '@/src/hooks/review/useReviewWords';
import { Arriving, Button, Header, Notice, Screen, Section, Stepper } from '../common';
import { BalanceCard } from '../household/BalanceCard';
import { DonutPanel } from '../insights/DonutPanel';
import { NoSpending } from '../insights/NoSpending';
import { BudgetOutcome } from './BudgetOutcome';
import { MovesCard } from './MovesCard';
import { ReviewBanner } from './ReviewBanner';
import { ReviewGoals } from './ReviewGoals';

function Spending({ review }: { review: Review }) {
  const { ledger, comparison } = review;
  const { month } = useReviewWords(review);
  return (
    <>
      <ReviewBanner review={review} />
      <DonutPanel {...comparison} name={month} currency={ledger.currency}>
        <BudgetOutcome review={review} />
      </DonutPanel>
      <MovesCard review={review} />
    </>
  );
}

export function ReviewScreen({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const [router, review] = [useRouter(), useReview(couple)];
  const { ledger, period, stepper, arrived, comparison, balance, otherOpenMonths } = review;
  const spent = comparison.categories.some((each) => each.spent !== 0);
  const names = t('together.names', { me: couple.me.name, partner: couple.partner.name });
  const params = { id: ledger.id, month: period.month };

  return (
    <Screen
      header={<Header title={t('review.title')} subtitle={names} />}
      footer={
        arrived &&
        spent && (
          <Button
            label={t('review.card.open')}
            icon="share-outline"
            variant={balance?.owedToA && !ledger.archived ? 'secondary' : 'primary'}
            onPress={() => router.push({ pathname: '/review/card', params })}
          />
        )
      }
    >
      <Stepper {...stepper} />
      {arrived ? (
        <>
          {spent ? <Spending review={review} /> : <NoSpending ledger={ledger} period={period} />}
          <ReviewGoals goals={review.goals} />
          {balance && (
            <Section title={t('review.balance', { month: stepper.label })}>
              <BalanceCard key={balance.month} couple={couple} balances={[balance]} />
            </Section>
          )}
          {otherOpenMonths > 0 && !ledger.archived && (
            <Notice
              message={t('review.otherMonths', { count: otherOpenMonths })}
              action={{ label: t('common.seeAll'), onPress: () => router.dismissTo('/together') }}
            />
          )}
        </>
      ) : (
        <Arriving rows={5} />
      )}
    </Screen>
  );
}
