import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { linesOf, type ListItem, type ListLine, type Tick } from '@/domain/couple/lists';
import { seatRecordId } from '@/domain/household/household';
import { versionOf } from '@/domain/records/envelope';
import type { Space } from '@/domain/records/space';
import { positionAfter } from '@/domain/values/position';
import { deleting, saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { haptics } from '../common/haptics';
import { useToday } from '../common/useToday';
import type { Couple } from '../household/useCouple';
import { useCoverage, useMonthlyRecords, useStoredMonths } from '../records/useRecords';
import { useSync } from '../session/useSession';

export type ItemWords = Pick<ListItem, 'text' | 'price'>;

/** An item added years ago may still be open, so a list needs every month. */
function useEveryMonth<Name extends 'listItems' | 'ticks'>(space: Space, collection: Name) {
  const months = useStoredMonths(space, collection);
  const { records, loading } = useMonthlyRecords(space, collection, months);
  return useCoverage(space, collection) === 'all' && !loading ? records : null;
}

/** The lines of all three lists. Null until the ticks are here too, or cleared items would show. */
export function useLines({ ledger: { space } }: Couple): ListLine[] | null {
  const [items, ticks] = [useEveryMonth(space, 'listItems'), useEveryMonth(space, 'ticks')];
  const lines = useMemo(() => items && ticks && linesOf(items, ticks), [items, ticks]);
  // The list stays on screen while a new month's first item loads.
  const [lastWhole, setLastWhole] = useState(lines);
  if (lines && lines !== lastWhole) setLastWhole(lines);
  return lines ?? lastWhole;
}

export function useSetTicks({ ledger: { space }, me: { seat }, partner }: Couple) {
  const sync = useSync();
  return (lines: readonly ListLine[], state: Tick['state']) =>
    sync.commit(
      lines.map(({ item: { id: itemId, date } }) => {
        // Read afresh, since an Undo holds the lines as they were.
        const after = versionOf(sync.find(space, 'ticks', seatRecordId(itemId, partner.seat)));
        const tick = { itemId, seat, state, after, date };
        return saving(space, 'ticks', seatRecordId(itemId, seat), tick);
      }),
    );
}

export function useListActions(couple: Couple) {
  const { t } = useTranslation();
  const [sync, today, setTicks] = [useSync(), useToday(), useSetTicks(couple)];
  const [{ space }, { seat }] = [couple.ledger, couple.me];
  const save = (item: ListItem) => sync.commit(saving(space, 'listItems', item.id, item));

  async function remove(line: ListLine) {
    const own = line.item.seat === seat;
    await (own
      ? sync.commit(deleting(space, 'listItems', line.item.id))
      : setTicks([line], 'cleared'));
    feedback.undoable(t('couple.removed'), () =>
      own ? save(line.item) : setTicks([line], line.done ? 'done' : 'open'),
    );
  }

  async function clear(ticked: readonly ListLine[]) {
    await setTicks(ticked, 'cleared');
    feedback.undoable(t('couple.cleared', { count: ticked.length }), () =>
      setTicks(ticked, 'done'),
    );
  }

  return {
    save,
    add(list: ListItem['list'], words: ItemWords, below: readonly ListLine[]) {
      const order = positionAfter(below.map(({ item }) => item.order));
      const item = { ...words, list, seat, order, date: today };
      return sync.commit(saving(space, 'listItems', uuid(), item));
    },
    toggle(line: ListLine) {
      haptics.tick();
      setTicks([line], line.done ? 'open' : 'done').catch(feedback.failed);
    },
    remove: (line: ListLine) => void remove(line).catch(feedback.failed),
    clear: (ticked: readonly ListLine[]) => void clear(ticked).catch(feedback.failed),
  };
}
