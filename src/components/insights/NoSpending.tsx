import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Period } from '@/domain/insights/period';
import type { Ledger } from '@/domain/ledger/ledger';
import { useRangeName } from '@/src/hooks/insights/usePeriod';
import { Card, EmptyState } from '../common';

export function NoSpending({ ledger, period }: { ledger: Ledger; period: Period }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights' });
  const [router, nameOf] = [useRouter(), useRangeName()];
  const open = period.running && !ledger.archived;
  const add = () => router.push({ pathname: '/entry', params: { ledger: ledger.id } });
  return (
    <Card feature>
      <EmptyState
        icon="stats-chart"
        title={t('emptyTitle', { month: nameOf(period.range) })}
        hint={t(open ? 'emptyHint' : 'emptyPastHint')}
        action={open ? { label: t('add'), onPress: add } : undefined}
      />
    </Card>
  );
}
