import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spendingOf, type Entry } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Day } from '@/domain/values/day';
import { groupBy } from '@/domain/values/lists';
import { negate, sumOf, type Amount } from '@/domain/values/money';
import { GUTTER } from '@/src/constants/theme';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { useEntryActions } from '@/src/hooks/ledger/useEntryActions';
import { CardSlice, FAB_CLEARANCE, HStack, SwipeRow, Text, TILE_INSET } from '../common';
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

const DayHeading = memo(function DayHeading({
  day,
  spent,
  currency,
}: {
  day: Day;
  spent: Amount;
  currency: string;
}) {
  const [dayName, format] = [useDayName(), useFormat()];
  return (
    <HStack testID="day-heading" style={styles.day}>
      <Text role="heading" aria-level={2} variant="secondary" weight="semibold" grow>
        {dayName(day, 'weekday')}
      </Text>
      {spent !== 0 && (
        <Text variant="secondary" color="quiet" figures>
          {format.money(negate(spent), currency, { signed: true })}
        </Text>
      )}
    </HStack>
  );
});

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
  const items = useMemo(() => itemsOf(entries), [entries]);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = openId && entries.find(({ id }) => id === openId);

  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      item.type === 'day' ? (
        <DayHeading day={item.day} spent={item.spent} currency={ledger.currency} />
      ) : (
        <CardSlice first={item.first} last={item.last} inset={TILE_INSET}>
          <SwipeableEntry ledger={ledger} entry={item.entry} onOpen={setOpenId} />
        </CardSlice>
      ),
    [ledger],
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
  day: { paddingTop: 12, paddingBottom: 6 },
});
