import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { budgetMonthOf } from '@/domain/ledger/budgetMonth';
import type { Ledger } from '@/domain/ledger/ledger';
import { useLatestEntries } from '@/src/hooks/ledger/useEntries';
import { IconTile, Row } from '../common';

/** Opens Insights. A closed ledger opens on the month of its last entry, as later ones are empty. */
export function InsightsRow({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [router, [last]] = [useRouter(), useLatestEntries(ledger, 1).entries];
  const month = ledger.archived && last ? { month: budgetMonthOf(last.date, ledger) } : {};
  const params = { ledger: ledger.id, ...month };
  return (
    <Row
      leading={<IconTile icon="stats-chart" />}
      title={t('insights.open')}
      subtitle={t('insights.openHint')}
      chevron
      onPress={() => router.navigate({ pathname: '/insights', params })}
    />
  );
}
