import { useTranslation } from 'react-i18next';
import { changedAspects, type EntryAspect, type EntryFacts } from '@/domain/activity/entryChange';
import { useFormat } from '../common/useFormat';
import type { Couple } from '../household/useCouple';
import { useSplitWords } from '../household/useSplitWords';
import { useCategories } from '../ledger/useCategories';

export interface ChangeWords {
  label: string;
  before: string;
  after: string;
}

/** Puts the differences between two versions of a shared entry into words. */
export function useEntryChanges(couple: Couple) {
  const { t } = useTranslation();
  const { me, partner, ledger } = couple;
  const [format, splitWords, categories] = [useFormat(), useSplitWords(), useCategories(ledger)];
  const payers = {
    [me.seat]: t('common.you'),
    [partner.seat]: partner.name,
    joint: t('household.split.joint'),
  };

  const describe: Record<EntryAspect, (entry: EntryFacts) => string | null | undefined> = {
    amount: ({ amount, currency }) => format.money(Math.abs(amount), currency),
    value: ({ amountHome }) => format.money(Math.abs(amountHome), ledger.currency),
    kind: ({ kind }) => t(`entry.kinds.${kind}`),
    payee: ({ payee }) => payee,
    date: ({ date }) => format.day(date, 'dated'),
    category: ({ categoryId }) => categories.find(categoryId)?.name,
    paidBy: ({ paidBy }) => paidBy && payers[paidBy],
    split: (entry) =>
      entry.split?.mode === 'exact'
        ? splitWords.shares(couple, entry)
        : entry.split && splitWords.name(couple, entry.split),
    note: ({ note }) => note,
  };

  return (before: EntryFacts, after: EntryFacts): ChangeWords[] =>
    changedAspects(before, after)
      .map((aspect) => ({
        label: t(`activity.aspects.${aspect}`),
        before: describe[aspect](before) || t('activity.none'),
        after: describe[aspect](after) || t('activity.none'),
      }))
      .filter((words) => words.before !== words.after);
}
