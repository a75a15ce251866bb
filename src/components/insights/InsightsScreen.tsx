import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Period } from '@/domain/insights/period';
import type { Ledger } from '@/domain/ledger/ledger';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { useCouple } from '@/src/hooks/household/useCouple';
import { useComparison, useHasArrived } from '@/src/hooks/insights/useComparison';
import { usePeriod } from '@/src/hooks/insights/usePeriod';
import { Arriving, Header, HStack, ListCard, Screen, Stepper } from '../common';
import { LedgerSwitcher } from '../ledger/LedgerSwitcher';
import { ReviewRow } from '../review/ReviewRow';
import { CategoriesCard } from './CategoriesCard';
import { MyShareCard } from './MyShareCard';
import { NoSpending } from './NoSpending';
import { PayeesCard } from './PayeesCard';
import { SpendingCard } from './SpendingCard';
import { YearCard } from './YearCard';

function Report({ ledger, period }: { ledger: Ledger; period: Period }) {
  const [comparison, couple] = [useComparison(ledger, period), useCouple(ledger.id)];
  const month = { ledger, period, comparison };

  return (
    <>
      {comparison.categories.length > 0 ? (
        <SpendingCard {...month} />
      ) : (
        <NoSpending ledger={ledger} period={period} />
      )}
      {ledger.kind === 'personal' && <MyShareCard {...month} />}
      <CategoriesCard {...month} />
      <YearCard ledger={ledger} period={period} />
      <PayeesCard ledger={ledger} range={period.range} />
      {couple && (
        <ListCard>
          <ReviewRow couple={couple} month={period.month} />
        </ListCard>
      )}
    </>
  );
}

export function InsightsScreen({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [router, arrived] = [useRouter(), useHasArrived(ledger)];
  const [{ period, stepper }, largeText] = [usePeriod(ledger), useLargeText()];
  const switcher = (
    <LedgerSwitcher ledger={ledger} onChange={({ id }) => router.setParams({ ledger: id })} />
  );
  return (
    <Screen header={<Header title={t('insights.title')} trailing={!largeText && switcher} />}>
      {largeText && <HStack justify="center">{switcher}</HStack>}
      <Stepper {...stepper} />
      {arrived ? <Report ledger={ledger} period={period} /> : <Arriving rows={5} />}
    </Screen>
  );
}
