import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Ledger } from '@/domain/ledger/ledger';
import { addMonths, type Month } from '@/domain/values/day';
import { GUTTER } from '@/src/constants/theme';
import { useBudgetMonth } from '@/src/hooks/ledger/useBudgetMonth';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { useFilteredEntries } from '@/src/hooks/ledger/useFilteredEntries';
import {
  Arriving,
  Chip,
  ChipRow,
  EmptyState,
  Notice,
  SearchField,
  Skeleton,
  VStack,
} from '../common';
import { ImportProgress } from '../imports/ImportProgress';
import { CategoryChips } from './CategoryChips';
import { EntryList } from './EntryList';
import { MonthSheet } from './MonthSheet';
import { SearchTotal } from './SearchTotal';

/** A ledger's entries under its search and filters. A search looks in every month. */
export function LedgerBrowser({ ledger, firstMonth }: { ledger: Ledger; firstMonth?: Month }) {
  const { t } = useTranslation();
  const categories = useCategories(ledger);
  const [query, setQuery] = useState('');
  const [chosenMonth, setMonth] = useState(firstMonth);
  const [chosenCategoryId, setCategoryId] = useState<string | null>(null);
  const [pickingMonth, setPickingMonth] = useState(false);

  const { month, range, name } = useBudgetMonth(ledger, chosenMonth);
  const searching = query.trim() !== '';
  const categoryId = categories.list.find(({ id }) => id === chosenCategoryId)?.id ?? null;
  const { entries, loading, complete, prepare, prepareSearch } = useFilteredEntries(ledger, {
    range: searching ? null : range,
    categoryId,
    query,
  });

  function pickMonth() {
    setPickingMonth(true);
    // The likeliest choices are read while the sheet opens.
    for (const step of [-1, 1]) void prepare(addMonths(month, step));
  }

  async function showMonth(next: Month) {
    await prepare(next);
    setMonth(next);
    setPickingMonth(false);
  }

  function empty() {
    if (loading) return <Skeleton />;
    if (!complete) return <Arriving />;
    return searching || categoryId ? (
      <EmptyState icon="search" title={t('ledger.noMatchTitle')} hint={t('ledger.noMatchHint')} />
    ) : (
      <EmptyState
        icon="receipt"
        title={t('ledger.emptyTitle', { month: name })}
        hint={t(ledger.archived ? 'ledger.emptyClosedHint' : 'ledger.emptyHint')}
      />
    );
  }

  return (
    <>
      <VStack gap={8} style={styles.filters}>
        <SearchField
          label={t('ledger.search')}
          value={query}
          onChange={setQuery}
          onFocus={prepareSearch}
        />
        <ChipRow>
          {!searching && (
            <Chip
              label={name}
              aria-label={t('ledger.chosenMonth', { month: name })}
              icon="calendar-clear-outline"
              menu
              onPress={pickMonth}
            />
          )}
          <Chip
            label={t('ledger.all')}
            selected={!categoryId}
            onPress={() => setCategoryId(null)}
          />
          <CategoryChips
            categories={categories.list}
            chosenId={categoryId}
            onChoose={setCategoryId}
          />
        </ChipRow>
        {searching && !complete && entries.length > 0 && (
          <Notice message={t('ledger.stillArriving')} />
        )}
        <ImportProgress />
      </VStack>
      <EntryList
        ledger={ledger}
        entries={entries}
        header={
          searching && !loading && entries.length > 0 ? (
            <SearchTotal entries={entries} currency={ledger.currency} />
          ) : null
        }
        empty={empty()}
      />
      {pickingMonth && (
        <MonthSheet value={month} onChange={showMonth} onClose={() => setPickingMonth(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER } });
