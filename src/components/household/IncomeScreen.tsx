import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { optionalAmountField, toTypedAmount } from '@/domain/values/typedAmount';
import { haptics } from '@/src/hooks/common/haptics';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useLeaveGuard } from '@/src/hooks/common/useLeaveGuard';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useCurrentCouple } from '@/src/hooks/household/useCouple';
import { hasConsented, useSaveIncome } from '@/src/hooks/household/useMembership';
import { useProfile } from '@/src/hooks/session/useProfile';
import {
  AmountField,
  Button,
  Header,
  LeaveDialog,
  ListCard,
  Notice,
  RefusalNotice,
  Screen,
  SwitchRow,
} from '../common';
import { CurrencyField } from '../currency/CurrencyField';

export function IncomeScreen() {
  const { t } = useTranslation();
  const [{ decimalMark }, couple] = [useFormat(), useCurrentCouple()];
  const { monthlyIncome, homeCurrency } = useProfile();
  const storedCurrency = monthlyIncome?.currency ?? homeCurrency;
  const [currency, setCurrency] = useState(storedCurrency);
  const [choice, setChoice] = useState<boolean>();
  const agreed = choice ?? hasConsented(couple);

  const form = useSchemaForm(z.object({ amount: optionalAmountField(currency, decimalMark) }), {
    amount: toTypedAmount(monthlyIncome?.amount ?? null, storedCurrency, decimalMark),
  });
  const guard = useLeaveGuard(
    form.formState.isDirty || currency !== storedCurrency || agreed !== hasConsented(couple),
  );
  const save = useSaveIncome(couple, () => {
    haptics.success();
    guard.leave();
  });
  const submit = form.handleSubmit(({ amount }) =>
    save.run({ income: amount === null ? null : { amount, currency }, agreed }),
  );

  return (
    <Screen
      header={<Header title={t('household.income.title')} closes />}
      footer={
        <>
          <RefusalNotice refusal={save.refusal} />
          <Button label={t('common.save')} busy={save.pending} onPress={submit} />
        </>
      }
    >
      <Notice icon="lock-closed" message={t('household.income.private')} />
      <AmountField
        control={form.control}
        name="amount"
        label={t('household.income.amount')}
        hint={t('household.income.hint')}
        currency={currency}
      />
      <CurrencyField label={t('common.currency.title')} value={currency} onChange={setCurrency} />
      {couple && (
        <ListCard>
          <SwitchRow
            title={t('household.income.consent', { name: couple.partner.name })}
            subtitle={t('household.income.consentHint', { name: couple.partner.name })}
            value={agreed}
            onChange={setChoice}
          />
        </ListCard>
      )}
      <LeaveDialog guard={guard} />
    </Screen>
  );
}
