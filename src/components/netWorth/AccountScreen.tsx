import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ACCOUNT_TYPES,
  isLiability,
  type Account,
  type AccountType,
} from '@/domain/netWorth/account';
import { MAX_NAME_LENGTH } from '@/domain/values/text';
import { useTheme } from '@/src/hooks/common/useTheme';
import { useRateWords } from '@/src/hooks/fx/useRateWords';
import { useAccountForm } from '@/src/hooks/netWorth/useAccountForm';
import { useAccounts } from '@/src/hooks/netWorth/useAccounts';
import {
  AmountField,
  Button,
  Chip,
  FormField,
  Header,
  HStack,
  IconButton,
  Labelled,
  LeaveDialog,
  ListCard,
  LoadingScreen,
  MissingScreen,
  Notice,
  RefusalNotice,
  Screen,
  SwitchRow,
  Text,
} from '../common';
import { CurrencyField } from '../currency/CurrencyField';
import { ACCOUNT_LOOKS } from './accountLooks';

function AccountForm({ account, startingType }: { account?: Account; startingType: AccountType }) {
  const { t } = useTranslation();
  const [{ hues }, rateWords] = [useTheme(), useRateWords()];
  const { form, currency, homeCurrency, quote, ...actions } = useAccountForm(account, startingType);
  const { control } = form;
  const type = useController({ control, name: 'type' }).field;
  const reversed = useController({ control, name: 'reversed' }).field;
  const side = isLiability(type.value) ? 'liability' : 'asset';

  return (
    <Screen
      header={
        <Header
          closes
          title={t(account ? 'netWorth.edit' : 'netWorth.add')}
          trailing={
            account && (
              <IconButton
                icon="trash-outline"
                label={t('netWorth.remove')}
                onPress={actions.remove}
              />
            )
          }
        />
      }
      footer={
        <>
          <RefusalNotice refusal={actions.refusal} />
          <Button label={t('common.save')} onPress={actions.submit} />
        </>
      }
    >
      <Labelled label={t('netWorth.form.type')}>
        <HStack wrap role="radiogroup" aria-label={t('netWorth.form.type')}>
          {ACCOUNT_TYPES.map((each) => (
            <Chip
              key={each}
              label={t(`netWorth.types.${each}`)}
              icon={ACCOUNT_LOOKS[each].icon}
              iconTint={hues[ACCOUNT_LOOKS[each].hue].solid}
              selected={each === type.value}
              onPress={() => type.onChange(each)}
            />
          ))}
        </HStack>
      </Labelled>
      <FormField
        control={control}
        name="name"
        label={t('netWorth.form.name')}
        maxLength={MAX_NAME_LENGTH}
      />
      <AmountField
        control={control}
        name="balance"
        label={t(`netWorth.form.${side}.balance`)}
        currency={currency}
      />
      <CurrencyField
        label={t('common.currency.title')}
        value={currency}
        onChange={actions.setCurrency}
      />
      {!quote ? (
        <AmountField
          control={control}
          name="rate"
          label={t('fx.fields.typed', { currency })}
          hint={t('fx.missing', { currency })}
          currency={homeCurrency}
        />
      ) : (
        currency !== homeCurrency && (
          <Notice
            icon="swap-horizontal"
            message={`${rateWords.rate(quote, currency, homeCurrency)} · ${rateWords.origin(quote)}`}
          />
        )
      )}
      <ListCard>
        <SwitchRow
          title={t(`netWorth.form.${side}.reversed`)}
          subtitle={t(`netWorth.form.${side}.hint`)}
          value={reversed.value}
          onChange={reversed.onChange}
        />
      </ListCard>
      <Text variant="caption" color="quiet" align="center">
        {t('netWorth.form.byHand')}
      </Text>
      <LeaveDialog guard={actions.guard} />
    </Screen>
  );
}

/** With no id it adds an account. */
export function AccountScreen({ id, type }: { id?: string; type: AccountType }) {
  const { accounts, loading } = useAccounts();
  const stored = accounts.find((account) => account.id === id);
  // Kept, so that the form stays in place while it slides away after a delete.
  const [account, keep] = useState(stored);
  if (stored && !account) keep(stored);
  if (id && !account) return loading ? <LoadingScreen /> : <MissingScreen />;
  return <AccountForm account={account} startingType={type} />;
}
