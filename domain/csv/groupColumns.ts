import { currencyOfSign } from '../reading/currencySigns';
import { sumOf } from '../values/money';
import { looksLikeNumber, readDecimal } from './numberCell';
import { mostly, sampleOf, type Roles } from './sheet';
import type { Table } from './table';
import { oneOf, plainWords } from './words';

/** A bill-splitting app's export: costs are positive, and each member has a column. */
export interface Group {
  roles: Roles;
  members: { name: string; index: number }[];
  /** Where the payer is named. Without it, the payer's cell is the one that isn't negative. */
  payerIndex?: number;
}

const SAMPLE_SIZE = 50;
const SHARE_OF = /^(?:impacted to|paid for) (.+)/i;
const NOT_A_MEMBER = oneOf('cost, original cost, conversion rate');
/** Translated exports keep this order. */
const BY_POSITION: Roles = ['date', 'payee', 'category', 'debit', 'currency'];

/** What each member paid less their share, so every row's cells add up to nothing. */
function holdNets({ rows }: Table, members: Group['members'], mayAllBeZero: boolean) {
  const nets = rows
    .slice(0, SAMPLE_SIZE)
    .map(({ cells }) => members.map(({ index }) => Number(readDecimal(cells[index] ?? '', '.'))))
    .filter((row) => mayAllBeZero || row.some(Boolean));
  return members.length > 1 && mostly(nets, (row) => Math.abs(sumOf(row, Number)) < 0.05);
}

export function findGroup(table: Table, guessed: Roles): Group | null {
  const columns = table.header.map((name, index) => ({ name, index }));
  const names = table.header.map(plainWords);
  const groupOf = (members: Group['members'], roles = guessed): Group => ({
    members,
    roles: columns.map(({ index }) => {
      const role = members.some((member) => member.index === index) ? null : roles[index];
      return role === 'amount' ? 'debit' : role === 'direction' ? null : (role ?? null);
    }),
  });

  const sharers = columns.flatMap(({ name, index }) => {
    const member = SHARE_OF.exec(name)?.[1];
    return member ? { name: member, index } : [];
  });
  if (sharers.length > 0) return { ...groupOf(sharers), payerIndex: names.indexOf('paid by') };

  const numeric = columns.filter(
    ({ name, index }) =>
      name &&
      guessed[index] !== 'date' &&
      !NOT_A_MEMBER.test(plainWords(name)) &&
      mostly(sampleOf(table.rows, index), looksLikeNumber),
  );
  if (names.includes('cost') && (names.includes('split mode') || holdNets(table, numeric, true))) {
    return groupOf(numeric);
  }

  const trailing = numeric.filter(({ index }) => index >= BY_POSITION.length);
  const currencies = sampleOf(table.rows, BY_POSITION.indexOf('currency'));
  const inPlace = mostly(currencies, (cell) => currencyOfSign(cell));
  return inPlace && holdNets(table, trailing, false) ? groupOf(trailing, BY_POSITION) : null;
}
