import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { seatRecordId } from '@/domain/household/household';
import type { Entry } from '@/domain/ledger/entry';
import { resized, type Suggestion } from '@/domain/reactions/fix';
import { fixFormSchema, type FixDraft } from '@/domain/reactions/fixForm';
import { readTypedAmount, toTypedAmount } from '@/domain/values/typedAmount';
import { saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useFormat } from '../common/useFormat';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSchemaForm } from '../common/useSchemaForm';
import type { Couple } from '../household/useCouple';
import { useSync } from '../session/useSession';

export function useFixForm({ ledger, me: { seat }, partner }: Couple, entry: Entry) {
  const { t } = useTranslation();
  const [sync, { decimalMark }] = [useSync(), useFormat()];
  const { id: entryId, currency, payee, date, categoryId, paidBy, split } = entry;
  const form = useSchemaForm(fixFormSchema(entry, decimalMark), {
    amount: toTypedAmount(entry.amount, currency, decimalMark),
    payee,
    date,
    categoryId,
    sharing: { paidBy, split },
    message: '',
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const draft = useWatch({ control: form.control }) as FixDraft;
  const size = readTypedAmount(draft.amount, currency, decimalMark).amount ?? 0;

  const send = useAction(async (suggestion: Suggestion) => {
    const side = { entryId, seat, suggestion, answer: null };
    await sync.commit(saving(ledger.space, 'fixes', seatRecordId(entryId, seat), side));
    feedback.done(t('reactions.fix.sent', { name: partner.name }));
    guard.leave();
  });

  return {
    form,
    draft,
    guard,
    change: (changes: Partial<FixDraft>) =>
      form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true }),
    money: resized(entry, size, ledger.currency) ?? entry,
    refusal: send.refusal,
    submit: form.handleSubmit((suggestion) =>
      suggestion ? send.run(suggestion) : form.setError('root', { message: 'nothingChanged' }),
    ),
  };
}
