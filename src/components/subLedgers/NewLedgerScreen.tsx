import { useTranslation } from 'react-i18next';
import { useNewLedgerForm } from '@/src/hooks/subLedgers/useNewLedgerForm';
import {
  AmountField,
  Button,
  FormField,
  Header,
  LeaveDialog,
  Notice,
  RefusalNotice,
  Screen,
} from '../common';
import { CurrencyField } from '../currency/CurrencyField';

export function NewLedgerScreen() {
  const { t } = useTranslation();
  const { control, currency, setCurrency, guard, create, submit } = useNewLedgerForm();
  return (
    <Screen
      header={<Header closes title={t('subLedgers.new')} />}
      footer={
        <>
          <RefusalNotice refusal={create.refusal} />
          <Button label={t('subLedgers.create')} busy={create.pending} onPress={submit} />
        </>
      }
    >
      <Notice icon="lock-closed" message={t('subLedgers.purpose')} />
      <FormField control={control} name="name" label={t('subLedgers.name')} autoFocus />
      <CurrencyField
        label={t('common.currency.title')}
        hint={t('subLedgers.currencyHint')}
        value={currency}
        onChange={setCurrency}
      />
      <AmountField
        control={control}
        name="limit"
        label={t('budgets.monthly')}
        hint={t('subLedgers.budgetHint')}
        currency={currency}
      />
      <LeaveDialog guard={guard} />
    </Screen>
  );
}
