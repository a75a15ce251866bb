import { createURL } from 'expo-linking';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ledgerInLink, toQuery } from '@/domain/capture/entryLink';
import { MAX_PAYEE_LENGTH } from '@/domain/ledger/entry';
import { optionalAmountField, toTypedAmount } from '@/domain/values/typedAmount';
import { useCopy } from '@/src/hooks/common/useCopy';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useCurrentLedger } from '@/src/hooks/ledger/useLedgers';
import {
  AdaptiveStack,
  AmountField,
  Button,
  Card,
  FormField,
  RefusalNotice,
  Text,
} from '../common';
import { LedgerSwitcher } from '../ledger/LedgerSwitcher';

export function LinkBuilder() {
  const { t } = useTranslation();
  const [current, copy, { decimalMark }] = [useCurrentLedger(), useCopy(), useFormat()];
  const [ledger, setLedger] = useState(current.ledger);
  const [copied, setCopied] = useState('');
  const amountField = optionalAmountField(ledger.currency, decimalMark);
  const form = useSchemaForm(z.object({ amount: amountField, payee: z.string() }), {
    amount: '',
    payee: '',
  });
  const [typed, payee] = useWatch({ control: form.control, name: ['amount', 'payee'] });

  const link = `${createURL('add')}?${toQuery({
    amount: toTypedAmount(amountField.safeParse(typed).data || null, ledger.currency),
    payee: payee.trim(),
    ledger: ledgerInLink(current.ledgers, ledger),
  })}`;
  const done = copy.succeeded && copied === link;

  return (
    <Card>
      <AdaptiveStack>
        <Text role="heading" aria-level={2} variant="section" grow>
          {t('shortcuts.yourLink')}
        </Text>
        <LedgerSwitcher ledger={ledger} onChange={setLedger} />
      </AdaptiveStack>
      <AmountField
        control={form.control}
        name="amount"
        label={t('templates.amount')}
        hint={t('shortcuts.amountHint')}
        currency={ledger.currency}
      />
      <FormField
        control={form.control}
        name="payee"
        label={t('entry.payee')}
        maxLength={MAX_PAYEE_LENGTH}
        autoCapitalize="words"
      />
      <Card tinted>
        <Text testID="shortcut-link" variant="secondary" weight="medium" selectable>
          {link}
        </Text>
      </Card>
      <RefusalNotice refusal={copy.refusal} />
      <Button
        label={t(done ? 'shortcuts.copied' : 'shortcuts.copy')}
        icon={done ? 'checkmark' : 'copy-outline'}
        onPress={form.handleSubmit(() => {
          setCopied(link);
          copy.run(link);
        })}
      />
    </Card>
  );
}
