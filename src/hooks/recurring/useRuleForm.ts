import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { splitAcross } from '@/domain/household/split';
import { otherCategoryId } from '@/domain/ledger/category';
import { signedAmount } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { isLive } from '@/domain/records/envelope';
import { rebaseSchedule } from '@/domain/recurring/rebase';
import type { Rule, RuleFields } from '@/domain/recurring/rule';
import { ruleFormSchema, type RuleDraft } from '@/domain/recurring/ruleForm';
import { isOver, resumedOn } from '@/domain/recurring/schedule';
import { dayOfMonth } from '@/domain/values/day';
import { readTypedAmount, toTypedAmount } from '@/domain/values/typedAmount';
import { saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { haptics } from '../common/haptics';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useFormat } from '../common/useFormat';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSchemaForm } from '../common/useSchemaForm';
import { useToday } from '../common/useToday';
import { useConversion } from '../fx/useConversion';
import { useCouple } from '../household/useCouple';
import { useSync } from '../session/useSession';
import { postDue } from './postDue';

export function useRuleForm(ledger: Ledger, rule: Rule | undefined) {
  const [sync, call, today, couple] = [useSync(), useCaller(), useToday(), useCouple(ledger.id)];
  const { decimalMark } = useFormat();
  const homeCurrency = ledger.currency;
  const savedCurrency = rule?.currency ?? homeCurrency;
  const [currency, setCurrency] = useState(savedCurrency);
  const [opened] = useState(rule);
  // Editing leaves a paused rule paused, and starts one that was over again.
  const active = !opened || opened.active || isOver(opened);

  const form = useSchemaForm(ruleFormSchema(currency, decimalMark), {
    ledgerId: ledger.id,
    kind: rule?.kind ?? 'expense',
    payee: rule?.payee ?? '',
    amount: toTypedAmount(rule?.amount ?? null, savedCurrency, decimalMark),
    categoryId: rule?.categoryId ?? otherCategoryId(ledger.id),
    paidBy: rule?.paidBy ?? couple?.me.seat ?? null,
    split: rule?.split ?? couple?.defaultSplit ?? null,
    interval: rule?.interval ?? 'monthly',
    anchorDay: rule?.anchorDay ?? dayOfMonth(today),
    nextDate: rule ? (rule.active ? rule : resumedOn(rule, today)).nextDate : today,
    endDate: rule?.endDate ?? null,
  });
  const draft = useWatch({ control: form.control }) as RuleDraft;
  const guard = useLeaveGuard(form.formState.isDirty || currency !== savedCurrency);
  const { amount: size = 0 } = readTypedAmount(draft.amount, currency, decimalMark);
  const conversion = useConversion(
    { amount: signedAmount(draft.kind, size), currency, homeCurrency, date: today },
    rule && { ...rule, homeCurrency, date: rule.rateDate ?? today },
  );

  const save = useAction(async (fields: RuleFields) => {
    const id = rule?.id ?? uuid();
    // What was due before the edit is posted on the old terms.
    await postDue(sync, call, ledger, id, today);
    const latest = sync.find(ledger.space, 'recurringRules', id);
    const schedule = opened && latest && isLive(latest) && rebaseSchedule(latest, opened, fields);
    await sync.commit(saving(ledger.space, 'recurringRules', id, { ...fields, ...schedule }));
    postDue(sync, call, ledger, id, today).catch(feedback.failed);
    haptics.success();
    guard.leave();
  });

  const change = (changes: Partial<RuleDraft>) =>
    form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });

  return {
    ...{ draft, active, couple, conversion, currency, change, guard },
    control: form.control,
    errors: form.formState.errors,
    refusal: save.refusal,
    setCurrency(next: string) {
      setCurrency(next);
      change({ split: splitAcross(draft.split, currency, next) });
    },
    submit: form.handleSubmit((terms) => {
      const money = conversion.confirm();
      if (money) save.run({ ...terms, ...money, active });
    }, haptics.warning),
  };
}

export type RuleForm = ReturnType<typeof useRuleForm>;
