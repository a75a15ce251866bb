import { useTranslation } from 'react-i18next';
import { sumOf } from '@/domain/values/money';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { useOpenFigure } from '@/src/hooks/insights/useFigureLink';
import { useRangeName } from '@/src/hooks/insights/usePeriod';
import { CategoryTile } from '../ledger/CategoryTile';
import { ChangeMark } from './ChangeMark';
import { FigureRow } from './FigureRow';
import type { ComparedMonth } from './SpendingCard';
import { TopicCard } from './TopicCard';

const LEAST_PART = 0.01;

export function CategoriesCard({ ledger, period, comparison }: ComparedMonth) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights' });
  const [format, { hues }] = [useFormat(), useTheme()];
  const [open, nameOf] = [useOpenFigure(), useRangeName(period)];
  const against = comparison.change ? period.comparable : undefined;
  const paidOut = sumOf(comparison.categories, ({ spent }) => Math.max(0, spent));
  if (comparison.categories.length === 0) return null;

  function partOf(spent: number) {
    if (spent <= 0) return spent < 0 ? t('categories.refunded') : null;
    const part = spent / paidOut;
    const percent = format.percent(Math.max(part, LEAST_PART));
    return t(part < LEAST_PART ? 'categories.sliver' : 'categories.part', { percent });
  }

  return (
    <TopicCard
      testID="insights-categories"
      title={t('categories.title')}
      caption={against && t('against', { range: nameOf(against) })}
    >
      {comparison.categories.map(({ category, spent, change }) => (
        <FigureRow
          key={category.id}
          leading={<CategoryTile category={category} />}
          title={category.name}
          amount={spent}
          currency={ledger.currency}
          bar={{ fraction: spent / paidOut, tint: hues[category.hue].solid }}
          detail={partOf(spent)}
          aside={change && <ChangeMark change={change} currency={ledger.currency} />}
          onPress={() => open(ledger, { range: period.range, against, categoryId: category.id })}
        />
      ))}
    </TopicCard>
  );
}
