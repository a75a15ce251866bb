import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '@/src/hooks/records/useSyncStatus';
import { useSignOut } from '@/src/hooks/session/useSignOut';
import { Dialog, IconTile, Row } from '../common';

function SignOutDialog({ onCancel }: { onCancel(): void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const [unsent, signOut] = [useUnsentCount(), useSignOut()];
  return (
    <Dialog
      title={t('signOutTitle')}
      message={unsent > 0 ? t('signOutUnsent', { count: unsent }) : t('signOutMessage')}
      confirmLabel={t('signOut')}
      destructive={unsent > 0}
      busy={signOut.pending}
      refusal={signOut.refusal}
      onConfirm={signOut.run}
      onCancel={onCancel}
    />
  );
}

export function SignOutRow() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        title={t('settings.signOut')}
        leading={<IconTile icon="log-out" hue="slate" />}
        onPress={() => setAsking(true)}
      />
      {asking && <SignOutDialog onCancel={() => setAsking(false)} />}
    </>
  );
}
