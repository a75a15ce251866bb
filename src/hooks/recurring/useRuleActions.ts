import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Rule, RuleFields } from '@/domain/recurring/rule';
import { resumedOn } from '@/domain/recurring/schedule';
import { deleting, saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useToday } from '../common/useToday';
import { useSync } from '../session/useSession';

/** What the person may do to a rule: nothing, unless it is theirs. */
export function useRuleActions({ id: ledger, space }: Ledger, rule: Rule) {
  const { t } = useTranslation();
  const [sync, router, today] = [useSync(), useRouter(), useToday()];
  if (rule.ownerId !== sync.userId) return null;

  const save = (changes: Partial<RuleFields> = {}) =>
    sync.commit(saving(space, 'recurringRules', rule.id, { ...rule, ...changes }));
  const report = (saved: Promise<void>, outcome: 'paused' | 'resumed' | 'deleted') =>
    void saved.then(
      () => feedback.undoable(t(`recurring.done.${outcome}`, { name: rule.payee }), save),
      feedback.failed,
    );

  return {
    edit: () => router.push({ pathname: '/recurring-rule', params: { ledger, id: rule.id } }),
    pause: () => report(save({ active: false }), 'paused'),
    resume: () => report(save(resumedOn(rule, today)), 'resumed'),
    remove: () => report(sync.commit(deleting(space, 'recurringRules', rule.id)), 'deleted'),
  };
}

/** The button that starts a new rule in a ledger. */
export function useAddRule({ id: ledger }: Ledger) {
  const { t } = useTranslation();
  const router = useRouter();
  return {
    label: t('recurring.add'),
    onPress: () => router.push({ pathname: '/recurring-rule', params: { ledger } }),
  };
}
