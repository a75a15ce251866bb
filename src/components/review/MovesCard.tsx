import { useTranslation } from 'react-i18next';
import { biggestMoves } from '@/domain/insights/review';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useOpenFigure } from '@/src/hooks/insights/useFigureLink';
import { useRangeName } from '@/src/hooks/insights/usePeriod';
import type { Review } from '@/src/hooks/review/useReview';
import { ChangeMark } from '../insights/ChangeMark';
import { FigureRow } from '../insights/FigureRow';
import { TopicCard } from '../insights/TopicCard';
import { CategoryTile } from '../ledger/CategoryTile';

const SHOWN = 3;

/** The categories that changed most. */
export function MovesCard({ review: { ledger, period, comparison } }: { review: Review }) {
  const { t } = useTranslation();
  const { range, comparable: against } = period;
  const [format, open, nameOf] = [useFormat(), useOpenFigure(), useRangeName(period)];
  const moves = biggestMoves(comparison.categories).slice(0, SHOWN);
  if (moves.length === 0) return null;

  const { currency } = ledger;
  const caption = t('insights.against', { range: nameOf(against) });
  return (
    <TopicCard testID="review-changes" title={t('review.changed')} caption={caption}>
      {moves.map(({ category, spent, change }) => (
        <FigureRow
          key={category.id}
          title={category.name}
          detail={t('review.was', { amount: format.money(change.from, currency) })}
          leading={<CategoryTile category={category} />}
          amount={spent}
          currency={currency}
          aside={<ChangeMark change={change} currency={currency} />}
          onPress={() => open(ledger, { range, against, categoryId: category.id })}
        />
      ))}
    </TopicCard>
  );
}
