import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVaultGate } from '@/src/hooks/lock/useGate';
import { Header } from '../common';
import { Guarded } from '../lock/Guarded';
import { LockScreen } from '../lock/LockScreen';
import { GiftArt } from './GiftArt';

export function VaultLock({ children }: { children: ReactNode }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'vault' });
  const gate = useVaultGate();
  const cover = (
    <LockScreen
      gate={gate}
      header={<Header />}
      picture={<GiftArt size={144} />}
      title={t('lockedTitle')}
      hint={t('lockedHint')}
    />
  );
  return (
    <Guarded gate={gate} cover={cover}>
      {children}
    </Guarded>
  );
}
