import { isCurrency } from '../values/currency';
import { readColumnName, unitInName, type ColumnName } from './columnNames';
import { looksLikeDate, readDateCell } from './dateCell';
import { directionOf } from './direction';
import { looksLikeNumber, readNumberCell } from './numberCell';
import type { Row } from './records';
import { isBlank, MONEY_ROLES, mostly, sampleOf, type ColumnRole, type Roles } from './sheet';
import type { Table } from './table';
import { guessUnnamedMoney } from './unnamedMoney';

interface Column extends ColumnName {
  index: number;
  sample: string[];
}

const FOREIGN_AMOUNT = /^(original|foreign|local).?amount$/i;

const holdsNumbers = ({ sample }: Column) => sample.every(isBlank) || sample.some(looksLikeNumber);
const holdsDates = ({ sample }: Column) => mostly(sample, looksLikeDate);
const holdsText = (column: Column) =>
  column.sample.some((cell) => !looksLikeNumber(cell)) && !holdsDates(column);
const isFilled = ({ sample }: Column) => !sample.every(isBlank);
const variety = ({ sample }: Column) => [...new Set(sample)].join('').replace(/[\d\s]/g, '').length;

/** The columns whose names give them a role, best first. */
const namedAs = (columns: readonly Column[], role: ColumnRole) =>
  columns
    .filter((column) => column.role === role)
    .sort((a, b) => Number(isFilled(b)) - Number(isFilled(a)) || a.rank - b.rank);

/** A debit and a credit column, or else one column of amounts. */
function namedMoney(columns: readonly Column[], rows: readonly Row[]) {
  const numeric = columns.filter(holdsNumbers);
  const [amount, otherAmount] = namedAs(numeric, 'amount').filter(isFilled);
  const [[debit], [credit]] = [namedAs(numeric, 'debit'), namedAs(numeric, 'credit')];
  const sides = [debit, credit].filter((side) => !!side);
  const paired = sides.length === 2 && sides.some(isFilled);

  if (paired && (!amount || sides.every(({ whole }) => whole))) return { money: sides, sure: true };
  if (amount) return { money: [amount], sure: amount.whole || !otherAmount };
  // Gaps in a lone column of costs suggest credits in a column whose name we don't know.
  const complete =
    !!debit?.whole && rows.every(({ cells }) => /[1-9]/.test(cells[debit.index] ?? ''));
  return { money: sides.filter(isFilled), sure: complete };
}

/** A column of words such as debit and credit, when the amounts don't already say the same. */
function findDirection(columns: readonly Column[], rows: readonly Row[], amount: number) {
  const isNegative = ({ cells }: Row) => readNumberCell(cells[amount] ?? '')?.sign === -1;
  const unnamed = columns.filter(({ role, ignored, sample }) => {
    const directions = new Set(sample.map(directionOf));
    return role !== 'category' && !ignored && directions.size === 2 && !directions.has(0);
  });
  const named = namedAs(columns, 'direction').filter(({ sample }) => mostly(sample, directionOf));

  if (named.length + unnamed.length === 0) return undefined;

  const priced = rows.filter(({ cells }) => /[1-9]/.test(cells[amount] ?? ''));
  const signed = priced.some(isNegative);
  return [...named, ...unnamed].find(({ index }) => {
    const directionIn = ({ cells }: Row) => directionOf(cells[index] ?? '');
    const debits = priced.filter((row) => directionIn(row) < 0);
    const tellsEnough = priced.every(directionIn) || debits.length * 2 > priced.length;
    return !signed || (tellsEnough && mostly(debits, (row) => !isNegative(row)));
  });
}

/** A code in the amount column's name, as in "Amount (EUR)", leaves no room for a currency column. */
function findCurrency(columns: readonly Column[], amount: number, header: readonly string[]) {
  if (isCurrency(unitInName(header[amount] ?? ''))) return undefined;
  const holdsWords = ({ sample }: Column) => mostly(sample, (cell) => !/\d/.test(cell));
  const holdsCodes = ({ index, role, ignored, sample }: Column) =>
    !role && !ignored && Math.abs(index - amount) === 1 && mostly(sample, isCurrency);
  return namedAs(columns, 'currency').find(holdsWords) ?? columns.find(holdsCodes);
}

/**
 * Gives columns their roles by name, as far as their cells agree, and then by their cells alone.
 * It is sure when the date and the money were both named.
 */
export function guessColumns({ header, rows }: Table): { roles: Roles; sure: boolean } {
  const columns = header.map((name, index) => ({
    ...readColumnName(name),
    index,
    sample: sampleOf(rows, index),
  }));
  const roles: (ColumnRole | null)[] = header.map(() => null);
  const give = (role: ColumnRole | null, column?: { index: number }) => {
    if (column) roles[column.index] = role;
  };
  const free = () => columns.filter(({ index }) => !roles[index]);
  const unnamed = () => free().filter(({ role, ignored }) => !role && !ignored);
  const named = (role: ColumnRole) => namedAs(free(), role);

  const dated = named('date').filter(({ sample }) => sample.some(readDateCell));
  const fullest = Math.max(...dated.map(({ sample }) => sample.filter(readDateCell).length));
  const date = dated.find(({ sample }) => sample.filter(readDateCell).length === fullest);
  give('date', date ?? columns.find(holdsDates));

  const { money, sure } = namedMoney(free(), rows);
  for (const column of money) give(column.role, column);
  give('balance', named('balance').find(holdsNumbers));
  if (money.length === 0) {
    const candidates = unnamed().filter((column) => !holdsDates(column));
    for (const column of guessUnnamedMoney(candidates, rows)) give(column.role, column);
  }

  const amount = roles.indexOf('amount');
  if (amount >= 0) {
    give('direction', findDirection(free(), rows, amount));
    const isNet = /\bnet/i.test(header[amount] ?? '');
    if (!isNet) give('fee', named('fee').find(holdsNumbers));
  }

  const currency = findCurrency(
    free(),
    roles.findIndex((role) => role && MONEY_ROLES.includes(role)),
    header,
  );
  const ofForeignAmount = !!currency && FOREIGN_AMOUNT.test(header[currency.index - 1] ?? '');
  if (!ofForeignAmount) give('currency', currency);
  give('status', named('status')[0]);
  give('category', named('category')[0]);

  const descriptions = [...named('note'), ...unnamed()]
    .filter((column) => holdsText(column) && !/^notes?$/i.test(header[column.index] ?? ''))
    .sort((a, b) => Number(b.whole) - Number(a.whole) || variety(b) - variety(a));
  give('payee', named('payee')[0] ?? descriptions[0]);
  for (const column of [...named('payee').filter(({ whole }) => whole), ...named('note')]) {
    const repeatsSign = column.sample.every((cell) => /^(debit|credit|check)$/i.test(cell));
    if (!repeatsSign) give('note', column);
  }
  const dateNamed = !!date && (date.whole || dated.length === 1);
  return { roles, sure: sure && dateNamed && !ofForeignAmount };
}
