import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { select } from '@/domain/insights/selection';
import type { Ledger } from '@/domain/ledger/ledger';
import { useHasArrived } from '@/src/hooks/insights/useComparison';
import type { FigureLink } from '@/src/hooks/insights/useFigureLink';
import { useRangeName } from '@/src/hooks/insights/usePeriod';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { useEntries } from '@/src/hooks/ledger/useEntries';
import { ledgerName, useLedger } from '@/src/hooks/ledger/useLedgers';
import { EmptyState, Header, LoadingScreen, Screen, Segmented, Skeleton, VStack } from '../common';
import { EntryList } from '../ledger/EntryList';
import { FigureTotal, ShareTotal } from './FigureTotal';

/** The entries behind a figure, under their total. */
export function FigureScreen({ ledger, link }: { ledger: Ledger; link: FigureLink }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights' });
  const { flow = 'spending', categoryId, payeeKey, against } = link;
  const [categories, nameOf] = [useCategories(ledger), useRangeName()];
  const [arrived, shareFor] = [useHasArrived(ledger), useLedger(link.shareFor)];
  const [side, setSide] = useState<'range' | 'against'>('range');
  const range = link[side] ?? link.range;
  const { entries: all, loading } = useEntries(ledger, range);
  const { entries, total } = useMemo(
    () => select(all, { flow, categoryId, payeeKey }, categories.resolveId),
    [all, flow, categoryId, payeeKey, categories],
  );

  const title =
    (shareFor && t('share.mine')) ||
    (categoryId && categories.find(categoryId)?.name) ||
    (payeeKey && entries[0]?.payee) ||
    t(`flows.${flow}`);
  if (!arrived) return <LoadingScreen title={title} />;
  const subtitle = t('behind.subtitle', { ledger: ledgerName(ledger), range: nameOf(range) });
  const sum = { count: entries.length, amount: total, currency: ledger.currency };

  return (
    <Screen fixed header={<Header title={title} subtitle={subtitle} />}>
      <EntryList
        ledger={ledger}
        entries={entries}
        header={
          <VStack gap={12} style={styles.header}>
            {against && (
              <Segmented
                tabs
                label={t('behind.days')}
                options={[
                  { value: 'against', label: nameOf(against) },
                  { value: 'range', label: nameOf(link.range) },
                ]}
                value={side}
                onChange={setSide}
              />
            )}
            {!loading &&
              (shareFor ? (
                <ShareTotal
                  {...sum}
                  householdId={ledger.id}
                  range={range}
                  home={shareFor.currency}
                />
              ) : (
                <FigureTotal {...sum} />
              ))}
          </VStack>
        }
        empty={
          loading ? (
            <Skeleton />
          ) : (
            <EmptyState
              icon="receipt"
              title={t('behind.emptyTitle')}
              hint={t('behind.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: 4 } });
