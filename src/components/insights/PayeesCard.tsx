import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { rankPayees } from '@/domain/insights/selection';
import type { Ledger } from '@/domain/ledger/ledger';
import type { DayRange } from '@/domain/values/day';
import { useOpenFigure } from '@/src/hooks/insights/useFigureLink';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { useEntries } from '@/src/hooks/ledger/useEntries';
import { Skeleton } from '../common';
import { CategoryTile } from '../ledger/CategoryTile';
import { FigureRow } from './FigureRow';
import { TopicCard } from './TopicCard';

const SHOWN = 5;

export function PayeesCard({ ledger, range }: { ledger: Ledger; range: DayRange }) {
  const { t } = useTranslation();
  const [open, categories] = [useOpenFigure(), useCategories(ledger)];
  const { entries, loading } = useEntries(ledger, range);
  const payees = useMemo(() => rankPayees(entries).slice(0, SHOWN), [entries]);
  if (loading) return <Skeleton />;
  if (payees.length === 0) return null;

  return (
    <TopicCard testID="insights-payees" title={t('insights.payees')}>
      {payees.map(({ key, latest, count, spent }) => (
        <FigureRow
          key={key}
          leading={<CategoryTile category={categories.find(latest.categoryId)} />}
          title={latest.payee}
          detail={t('insights.entries', { count })}
          amount={spent}
          currency={ledger.currency}
          onPress={() => open(ledger, { range, payeeKey: key })}
        />
      ))}
    </TopicCard>
  );
}
