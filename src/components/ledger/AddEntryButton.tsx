import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { Fab } from '../common';

export function AddEntryButton({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Fab
      label={t('entry.add')}
      onPress={() => router.navigate({ pathname: '/entry', params: { ledger: ledger.id } })}
    />
  );
}
