import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppGate } from '@/src/hooks/lock/useGate';
import { Logo } from '../common';
import { Guarded } from './Guarded';
import { LockScreen } from './LockScreen';

export function AppLock({ children }: { children: ReactNode }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'lock' });
  const gate = useAppGate();
  const cover = (
    <LockScreen gate={gate} picture={<Logo size={96} />} title={t('title')} hint={t('hint')} />
  );
  return (
    <Guarded gate={gate} cover={cover}>
      {children}
    </Guarded>
  );
}
