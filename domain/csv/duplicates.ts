import type { Entry } from '../ledger/entry';
import { monthOf } from '../values/day';
import { groupBy } from '../values/lists';
import { fold } from '../values/text';
import { cleanText } from './cellText';
import type { SettlementRow } from './preview';

type Content = Pick<Entry, 'date' | 'amount' | 'currency' | 'payee' | 'note'>;

/** Pairs rows off against held records with the same key, one for one, and returns the rest. */
function unmatched<Held, Row extends Held>(
  rows: readonly Row[],
  held: readonly Held[],
  keyOf: (record: Held) => string,
) {
  const waiting = groupBy(held, keyOf);
  return {
    rows: rows.filter((row) => !waiting.get(keyOf(row))?.pop()),
    held: [...waiting.values()].flat(),
  };
}

const comparable = (text: string) => text && fold(cleanText(text)).replace(/\s+/g, ' ');

const contentKey = ({ date, amount, currency, payee, note }: Content) =>
  [date, amount, currency, comparable(payee), comparable(note)].join('\n');

/**
 * The rows that the ledger doesn't hold yet. Repeats count: two equal fares against one held give
 * one. The category is not compared, and a note added since doesn't make a row new.
 */
export function newEntries<Row extends Content>(
  rows: readonly Row[],
  ledger: readonly (Content & Pick<Entry, 'deletedAt'>)[],
): Row[] {
  const live: Content[] = ledger.filter(({ deletedAt }) => deletedAt === null);
  const rest = unmatched(rows, live, contentKey);
  const withoutNotes = rest.held.map((entry) => ({ ...entry, note: '' }));
  return unmatched(rest.rows, withoutNotes, contentKey).rows;
}

/** Settlements belong to a month, so the day is not compared. Pass only those that still stand. */
export const newSettlements = <Row extends SettlementRow>(
  rows: readonly Row[],
  standing: readonly SettlementRow[],
): Row[] =>
  unmatched(rows, standing, ({ date, from, amount, currency }) =>
    [monthOf(date), from, amount, currency].join(),
  ).rows;
