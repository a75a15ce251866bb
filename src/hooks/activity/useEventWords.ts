import { useTranslation } from 'react-i18next';
import type { ActivityEvent, HappeningOf } from '@/domain/activity/event';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';
import { whoPaid } from '../household/balanceWords';
import { nameIn, type Couple } from '../household/useCouple';
import { useSplitWords } from '../household/useSplitWords';
import { useCategories } from '../ledger/useCategories';
import { entryTitle } from '../ledger/useEntryWords';
import { useEntryChanges, type ChangeWords } from './useEntryChanges';

interface EventWords {
  title: string;
  detail?: string;
  changes?: ChangeWords[];
}

export function useEventWords(couple: Couple, { actor, what }: ActivityEvent): EventWords {
  const { t } = useTranslation(undefined, { keyPrefix: 'activity' });
  const [format, today, splitWords] = [useFormat(), useToday(), useSplitWords()];
  const [categories, entryChanges] = [useCategories(couple.ledger), useEntryChanges(couple)];
  const who = nameIn(couple, actor);
  const money = (amount: number) => format.money(amount, couple.ledger.currency);

  function ofEntry({ action, entry, before }: HappeningOf<'entry'>): EventWords {
    const category = categories.find(entry.categoryId);
    const size = format.money(Math.abs(entry.amount), entry.currency, { signed: entry.amount > 0 });
    const summary = before ? [] : [size, entry.payee && category?.name];
    const lost = action === 'lostEdit' || action === 'lostDelete';
    return {
      title: t(`entry.${action}`, { who, title: entryTitle(entry, category) }),
      detail: lost ? t('lost') : summary.filter(Boolean).join(' · '),
      changes: before ? entryChanges(before, entry) : [],
    };
  }

  function ofBudget({ categoryId, from, before, after }: HappeningOf<'budget'>): EventWords {
    const change = (label: string, say: (terms: typeof before) => string) =>
      say(before) === say(after) ? [] : [{ label, before: say(before), after: say(after) }];
    return {
      title: categoryId
        ? t('budget.category', { who, category: categories.find(categoryId)?.name ?? '' })
        : t('budget.total', { who }),
      detail: t('budget.from', { month: format.month(from, today) }),
      changes: [
        ...change(t('budget.limit'), ({ limit }) => (limit === null ? t('none') : money(limit))),
        ...change(t('budget.rollover'), ({ rollover }) => t(rollover ? 'on' : 'off')),
      ],
    };
  }

  switch (what.type) {
    case 'entry':
      return ofEntry(what);
    case 'budget':
      return ofBudget(what);
    case 'settlement':
      return {
        title: t(`settlement.${what.action}`, { who, month: format.month(what.month, today) }),
        detail: `${whoPaid(couple, what)} ${money(what.amount)}`,
      };
    case 'split': {
      const before = splitWords.name(couple, what.before);
      const after = splitWords.name(couple, what.after);
      return {
        title: t('split', { who }),
        changes: [{ label: t('aspects.split'), before, after }],
      };
    }
    case 'import':
      return { title: t(`import.${what.action}`, { who, count: what.count }) };
    case 'membership':
      return { title: t(`membership.${what.action}`, { who }) };
  }
}
