import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { useOutlook, useSafeWords } from '@/src/hooks/recurring/useOutlook';
import { IconTile, ListCard, Row, TILE_INSET } from '../common';

/** For Home. It takes no room until the ledger has a monthly budget or a bill ahead. */
export function SafeToSpend({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [router, format, dayName] = [useRouter(), useFormat(), useDayName()];
  const explain = useSafeWords(ledger);
  const { sum, bills, loading } = useOutlook(ledger);
  const [next] = bills;
  const open = () => router.push({ pathname: '/upcoming', params: { ledger: ledger.id } });

  if (loading || (!sum && !next)) return null;
  return (
    <ListCard inset={TILE_INSET}>
      {sum && (
        <Row
          testID="safe-to-spend"
          title={t('recurring.safe.title')}
          subtitle={explain(sum)}
          leading={<IconTile icon="sunny" hue={sum.free < 0 ? 'coral' : 'green'} />}
          value={format.money(sum.daily, ledger.currency)}
          valueColor={sum.free < 0 ? 'danger' : 'positive'}
          onPress={open}
        />
      )}
      {next && (
        <Row
          testID="next-bill"
          title={t('recurring.upcoming.next', { name: next.rule.payee })}
          subtitle={t('recurring.upcoming.more', {
            date: dayName(next.date),
            count: bills.length - 1,
          })}
          leading={<IconTile icon="calendar" hue="violet" />}
          value={format.money(next.cost, ledger.currency)}
          oneLine
          onPress={open}
        />
      )}
    </ListCard>
  );
}
