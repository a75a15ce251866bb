import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateInvite } from '@/src/hooks/invites/useInvites';
import { useLedgerSetup } from '@/src/hooks/ledger/useLedgerSetup';
import { useProfile } from '@/src/hooks/session/useProfile';
import { Button, Card, RefusalNotice, Text, VStack } from '../common';
import { CurrencyField } from '../currency/CurrencyField';
import { InviteSheet } from '../invites/InviteSheet';
import { PursesArt } from '../together/PursesArt';

export function LinkCard() {
  const { t } = useTranslation(undefined, { keyPrefix: 'household.link' });
  const [router, setupFor] = [useRouter(), useLedgerSetup()];
  const [currency, setCurrency] = useState(useProfile().homeCurrency);
  const { create, invite, dismiss } = useCreateInvite();

  return (
    <Card feature>
      <PursesArt />
      <VStack gap={4}>
        <Text role="heading" aria-level={2} variant="question" align="center">
          {t('title')}
        </Text>
        <Text variant="secondary" color="quiet" align="center">
          {t('pitch')}
        </Text>
      </VStack>
      <CurrencyField label={t('currency')} value={currency} onChange={setCurrency} />
      <RefusalNotice refusal={create.refusal} />
      <Button
        label={t('create')}
        icon="qr-code"
        busy={create.pending}
        onPress={() => create.run({ kind: 'household', ...setupFor(currency) })}
      />
      <Button label={t('enter')} variant="secondary" onPress={() => router.push('/join')} />
      {invite && <InviteSheet invite={invite} onClose={dismiss} />}
    </Card>
  );
}
