import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spendingOf, type Entry } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { groupBy } from '@/domain/values/lists';
import { negate, sumOf, type Amount } from '@/domain/values/money';
import { GUTTER } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useEntryActions } from '@/src/hooks/ledger/useEntryActions';
import { createKeyRecycler } from '@/src/utils/recycledKeys';
import { CardSlice, DayHeading, FAB_CLEARANCE, SwipeRow, TILE_INSET } from '../common';
import { EntryRow, type EntryRowProps } from './EntryRow';
import { EntrySheet } from './EntrySheet';

interface Item {
  key: string;
  entry: Entry;
  /** Set on the first entry of each day, which carries the day's heading. */
  spentThatDay: Amount | null;
  last: boolean;
}

const itemsOf = (entries: readonly Entry[], keys: ReadonlyMap<string, string>): Item[] =>
  [...groupBy(entries, ({ date }) => date).values()].flatMap((ofDay) =>
    ofDay.map((entry, index) => ({
      key: keys.get(entry.id) ?? entry.id,
      entry,
      spentThatDay: index === 0 ? sumOf(ofDay, spendingOf) : null,
      last: index === ofDay.length - 1,
    })),
  );

const ListedEntry = memo(function ListedEntry({
  spentThatDay,
  last,
  ledger,
  entry,
  onOpen,
}: EntryRowProps & Omit<Item, 'key'>) {
  const { t } = useTranslation();
  const [format, actions] = [useFormat(), useEntryActions(ledger, entry)];
  const total = spentThatDay
    ? format.money(negate(spentThatDay), ledger.currency, { signed: true })
    : undefined;
  return (
    <>
      {spentThatDay !== null && <DayHeading day={entry.date} total={total} />}
      <CardSlice first={spentThatDay !== null} last={last} inset={TILE_INSET}>
        <SwipeRow
          id={entry.id}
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
      </CardSlice>
    </>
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
  const [scrolled, setScrolled] = useState(false);
  const [recycle] = useState(createKeyRecycler);
  const items = useMemo(
    () => itemsOf(entries, recycle(entries.map(({ id }) => id))),
    [entries, recycle],
  );
  const [openId, setOpenId] = useState<string | null>(null);
  const open = openId && entries.find(({ id }) => id === openId);

  const renderItem = useCallback(
    ({ item: { entry, spentThatDay, last } }: { item: Item }) => (
      <ListedEntry
        ledger={ledger}
        entry={entry}
        spentThatDay={spentThatDay}
        last={last}
        onOpen={setOpenId}
      />
    ),
    [ledger],
  );

  return (
    <>
      <FlatList
        data={items}
        renderItem={renderItem}
        // Rows far below the fold are drawn only once the list is being scrolled.
        windowSize={scrolled ? 7 : 1.5}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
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
