import { useTranslation } from 'react-i18next';
import { useFormat } from '../common/useFormat';
import { useChangeWords } from '../insights/useComparison';
import { useRangeName } from '../insights/usePeriod';
import type { Review } from './useReview';

export function useReviewWords({ ledger, period, comparison: { change } }: Review, inMoney = true) {
  const { t } = useTranslation(undefined, { keyPrefix: 'review' });
  const [words, range] = [useChangeWords(ledger.currency), useRangeName(period)(period.comparable)];
  const month = useFormat().day(period.range.first, 'month');
  const size = change && (inMoney ? words.inMoney(change.by) : words.inPercent(change));
  return {
    month,
    title: t(period.running ? 'ourSoFar' : 'our', { month }),
    /** "$210.00 less than February" or "8% less than February". */
    headline: size ? t(change.by === 0 ? 'sameAs' : 'than', { change: size, range }) : '',
  };
}
