import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Amount } from '@/domain/values/money';
import { optionalAmountField, toTypedAmount } from '@/domain/values/typedAmount';
import { useMonthlyBudget } from '@/src/hooks/budgets/useMonthlyBudget';
import { useAction } from '@/src/hooks/common/useAction';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { AmountField, Button, RefusalNotice, Sheet } from '../common';

export function MonthlyBudgetSheet({ ledger, onClose }: { ledger: Ledger; onClose(): void }) {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const { limit, setLimit } = useMonthlyBudget(ledger);
  const form = useSchemaForm(
    z.object({ limit: optionalAmountField(ledger.currency, decimalMark) }),
    {
      limit: toTypedAmount(limit, ledger.currency, decimalMark),
    },
  );
  const save = useAction((next: Amount | null) => setLimit(next).then(onClose));

  return (
    <Sheet title={t('budgets.monthly')} sticky={form.formState.isDirty} onClose={onClose}>
      <AmountField
        control={form.control}
        name="limit"
        label={t('budgets.monthly')}
        hint={t('budgets.fromNowOn')}
        currency={ledger.currency}
      />
      <RefusalNotice refusal={save.refusal} />
      <Button
        label={t('common.save')}
        onPress={form.handleSubmit((values) => save.run(values.limit))}
      />
    </Sheet>
  );
}
