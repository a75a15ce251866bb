import type { SettlementFields } from '../household/balance';
import type { Entry } from '../ledger/entry';
import { groupBy } from '../values/lists';
import { fold } from '../values/text';
import { cleanText } from './cellText';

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

/** The same for settlements: `rows` in the household's currency, against those not undone. */
export const newSettlements = <Row extends SettlementFields>(
  rows: readonly Row[],
  standing: readonly SettlementFields[],
): Row[] =>
  unmatched(rows, standing, ({ month, from, amount }) => [month, from, amount].join()).rows;
