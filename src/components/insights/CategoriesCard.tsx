import { useTranslation } from 'react-i18next';
import type { ComparedCategory } from '@/domain/insights/comparison';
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

interface CategoriesCardProps extends ComparedMonth {
  title: string;
  /** Some or all of the comparison's categories. */
  shown: readonly ComparedCategory[];
}

export function CategoriesCard({ ledger, period, comparison, title, shown }: CategoriesCardProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights' });
  const [format, { hues }] = [useFormat(), useTheme()];
  const [open, nameOf] = [useOpenFigure(), useRangeName()];
  const against = comparison.change ? period.comparable : undefined;
  const paidOut = sumOf(comparison.categories, ({ spent }) => Math.max(0, spent));
  if (shown.length === 0) return null;

  function partOf(spent: number) {
    if (spent <= 0) return spent < 0 ? t('categories.refunded') : null;
    const part = spent / paidOut;
    return t('categories.part', { percent: format.percent(part, part < 0.01 ? 1 : 0) });
  }

  return (
    <TopicCard
      testID="insights-categories"
      title={title}
      caption={against && t('against', { range: nameOf(against) })}
    >
      {shown.map(({ category, spent, change }) => (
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
