import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ActivityEvent } from '@/domain/activity/event';
import { dayAt } from '@/domain/values/day';
import { GUTTER } from '@/src/constants/theme';
import { isUnread } from '@/src/hooks/activity/useActivity';
import type { Couple } from '@/src/hooks/household/useCouple';
import { CardSlice, DayHeading, TILE_INSET } from '../common';
import { EventRow } from './EventRow';
import { LoggedEntrySheet, RestoreButton } from './LoggedEntry';

interface EventListProps {
  couple: Couple;
  /** Newest first. */
  events: readonly ActivityEvent[];
  readUpTo: number;
  footer: ReactElement | null;
  onEndReached(): void;
}

export function EventList({ couple, events, readUpTo, footer, onEndReached }: EventListProps) {
  const [open, setOpen] = useState<ActivityEvent | null>(null);
  const { ledger, me } = couple;

  function renderItem({ item: event, index }: { item: ActivityEvent; index: number }) {
    const { what, actor } = event;
    const day = dayAt(event.createdAt);
    const sharesDay = (other?: ActivityEvent) => !!other && dayAt(other.createdAt) === day;
    const first = !sharesDay(events[index - 1]);
    const mayUndo = actor === me.seat && !ledger.archived;
    return (
      <>
        {first && <DayHeading day={day} />}
        <CardSlice first={first} last={!sharesDay(events[index + 1])} inset={TILE_INSET}>
          <EventRow
            couple={couple}
            event={event}
            unread={isUnread(event, couple, readUpTo)}
            onOpen={what.type === 'entry' ? setOpen : undefined}
          />
          {mayUndo && what.type === 'entry' && what.action === 'delete' && (
            <RestoreButton ledger={ledger} what={what} />
          )}
        </CardSlice>
      </>
    );
  }

  return (
    <>
      <FlatList
        data={events}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        onEndReached={onEndReached}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {open?.what.type === 'entry' && (
        <LoggedEntrySheet ledger={ledger} what={open.what} onClose={() => setOpen(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: 12 },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
