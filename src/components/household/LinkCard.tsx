import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateInvite } from '@/src/hooks/invites/useInvites';
import { useLedgerSetup } from '@/src/hooks/ledger/useLedgerSetup';
import { useProfile } from '@/src/hooks/session/useProfile';
import { Button, Card, EmptyState, RefusalNotice } from '../common';
import { CurrencyField } from '../currency/CurrencyField';
import { InviteSheet } from '../invites/InviteSheet';

export function LinkCard() {
  const { t } = useTranslation(undefined, { keyPrefix: 'household.link' });
  const [router, setupFor] = [useRouter(), useLedgerSetup()];
  const [currency, setCurrency] = useState(useProfile().homeCurrency);
  const { create, invite, dismiss } = useCreateInvite();

  return (
    <Card feature>
      <EmptyState icon="heart" hue="pink" title={t('title')} hint={t('pitch')} />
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
