import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spendingOf, type Entry } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Day } from '@/domain/values/day';
import { groupBy } from '@/domain/values/lists';
import { negate, sumOf, type Amount } from '@/domain/values/money';
import { GUTTER } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useEntryActions } from '@/src/hooks/ledger/useEntryActions';
import { CardSlice, DayHeading, FAB_CLEARANCE, SwipeRow, TILE_INSET } from '../common';
import { EntryRow, type EntryRowProps } from './EntryRow';
import { EntrySheet } from './EntrySheet';

type Item = { key: string } & (
  | { type: 'day'; day: Day; spent: Amount }
  | { type: 'entry'; entry: Entry; first: boolean; last: boolean }
);

const itemsOf = (entries: readonly Entry[]): Item[] =>
  [...groupBy(entries, ({ date }) => date)].flatMap(([day, ofDay]): Item[] => [
    { type: 'day', key: day, day, spent: sumOf(ofDay, spendingOf) },
    ...ofDay.map((entry, index): Item => ({
      type: 'entry',
      key: entry.id,
      entry,
      first: index === 0,
      last: index === ofDay.length - 1,
    })),
  ]);

const SwipeableEntry = memo(function SwipeableEntry({ ledger, entry, onOpen }: EntryRowProps) {
  const { t } = useTranslation();
  const actions = useEntryActions(ledger, entry);
  return (
    <SwipeRow
      key={entry.id}
      actions={
        actions
          ? [
              { label: t('common.edit'), icon: 'pencil', onPress: actions.edit },
              {
                label: t('common.delete'),
                icon: 'trash',
                destructive: true,
                onPress: actions.remove,
              },
            ]
          : []
      }
    >
      {(unlessSwiped) => (
        <EntryRow ledger={ledger} entry={entry} onOpen={unlessSwiped(() => onOpen(entry.id))} />
      )}
    </SwipeRow>
  );
});

interface EntryListProps {
  ledger: Ledger;
  /** Newest first. */
  entries: readonly Entry[];
  header?: ReactElement | null;
  empty: ReactElement | null;
}

/** Entries by day. It scrolls by itself, so its Screen must be `fixed`. */
export function EntryList({ ledger, entries, header, empty }: EntryListProps) {
  const format = useFormat();
  const items = useMemo(() => itemsOf(entries), [entries]);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = openId && entries.find(({ id }) => id === openId);

  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      item.type === 'day' ? (
        <DayHeading
          day={item.day}
          total={
            item.spent === 0
              ? undefined
              : format.money(negate(item.spent), ledger.currency, { signed: true })
          }
        />
      ) : (
        <CardSlice first={item.first} last={item.last} inset={TILE_INSET}>
          <SwipeableEntry ledger={ledger} entry={item.entry} onOpen={setOpenId} />
        </CardSlice>
      ),
    [ledger, format],
  );

  return (
    <>
      <FlatList
        data={items}
        renderItem={renderItem}
        initialNumToRender={12}
        windowSize={3}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {open && <EntrySheet ledger={ledger} entry={open} onClose={() => setOpenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: FAB_CLEARANCE },
});
