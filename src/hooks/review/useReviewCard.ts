import { useTranslation } from 'react-i18next';
import { wholePercentUsed } from '@/domain/budgets/thresholds';
import { relativeSize } from '@/domain/insights/comparison';
import { biggestMoves, noSpendDays } from '@/domain/insights/review';
import { slicesOf } from '@/domain/insights/slices';
import type { Hue } from '@/domain/ledger/category';
import { isSpending } from '@/domain/ledger/entry';
import type { Amount } from '@/domain/values/money';
import { paletteOfMonth, type ReviewPalette } from '@/src/constants/reviewArt';
import { useFormat } from '../common/useFormat';
import { personIn } from '../household/useCouple';
import { useEntries } from '../ledger/useEntries';
import type { Review } from './useReview';
import { useReviewWords } from './useReviewWords';

const MOST_SLICES = 5;
const MOST_GOALS = 3;

export interface CardFigure {
  value: string;
  label: string;
}
export type CardPart = CardFigure & { hue: Hue; fraction: number };

/** All that a card can show. It is given no payee or note, so it can never show one. */
export interface ReviewCardContent {
  palette: ReviewPalette;
  people: { name: string; hue: Hue }[];
  names: string;
  title: string;
  headline: string;
  /** In the middle of the ring. */
  total: CardFigure;
  slices: CardPart[];
  highlights: CardFigure[];
  goals: CardPart[];
  balance: string;
  signature: string;
}

export function useReviewCard(review: Review, shows: { amounts: boolean; goals: boolean }) {
  const { t } = useTranslation();
  const { couple, ledger, period, comparison, budget, balance } = review;
  const [format, words] = [useFormat(), useReviewWords(review, shows.amounts)];
  const { entries, loading } = useEntries(ledger, period.range);
  /** Null unless amounts were asked for. */
  const money = (amount: Amount, currency = ledger.currency, trim = false) =>
    shows.amounts ? format.money(amount, currency, { trim }) : null;

  function highlights(): CardFigure[] {
    const quietDays = noSpendDays(entries, period.elapsed);
    const cut = biggestMoves(comparison.categories).find(({ change }) => change.by < 0);
    const cutSize = cut && relativeSize(cut.change);
    return [
      budget && {
        value: format.percent(Math.max(0, wholePercentUsed(budget)) / 100),
        label: t('review.card.ofBudget'),
      },
      quietDays > 0 && {
        value: String(quietDays),
        label: t('review.card.noSpend', { count: quietDays }),
      },
      !!cutSize && {
        value: `−${format.percent(cutSize)}`,
        label: t('review.card.lessOn', { category: cut.category.name }),
      },
    ].filter((each) => !!each);
  }

  function balanceLine() {
    const owedToA = balance?.owedToA ?? 0;
    if (owedToA === 0) return t('review.card.square', { month: words.month });
    const [a, b] = [personIn(couple, 'a').name, personIn(couple, 'b').name];
    const [from, to] = owedToA > 0 ? [b, a] : [a, b];
    const amount = money(Math.abs(owedToA));
    return amount ? t('review.card.owes', { from, to, amount }) : '';
  }

  const total = money(comparison.spent);
  const count = entries.filter(({ kind }) => isSpending(kind)).length;
  const slices = slicesOf(comparison.categories, MOST_SLICES, t('home.everythingElse'));
  const goals = shows.goals ? [...review.goals].sort((a, b) => b.added - a.added) : [];
  const content: ReviewCardContent = {
    palette: paletteOfMonth(period.month),
    people: [couple.me, couple.partner],
    names: t('review.card.names', {
      me: couple.me.name,
      partner: couple.partner.name,
      year: period.month.slice(0, 4),
    }),
    title: words.title,
    headline: words.headline,
    total: total
      ? { value: total, label: t('review.card.spent') }
      : { value: String(count), label: t('review.card.entries', { count }) },
    slices: slices.map(({ spent, ...slice }) => ({
      ...slice,
      value: money(spent) ?? format.percent(slice.fraction),
    })),
    highlights: highlights(),
    goals: goals.slice(0, MOST_GOALS).map(({ goal, fraction, ...progress }) => {
      const [saved, target] = [progress.saved, goal.target].map((amount) =>
        money(amount, goal.currency, true),
      );
      const value =
        saved && target ? t('goals.savedOf', { saved, target }) : format.percent(fraction);
      return { label: goal.name, hue: goal.hue, fraction, value };
    }),
    balance: balanceLine(),
    signature: t('review.card.signature'),
  };
  return { content, loading };
}

/** A card's words in the order they are read. */
export function describeCard(content: ReviewCardContent): string {
  const { names, title, headline, total, slices, highlights, goals, balance } = content;
  const counted = ({ value, label }: CardFigure) => `${value} ${label}`;
  const named = ({ value, label }: CardFigure) => `${label} ${value}`;
  return [names, title, headline, counted(total)]
    .concat(slices.map(named), highlights.map(counted), goals.map(named), balance)
    .filter(Boolean)
    .join('. ');
}
