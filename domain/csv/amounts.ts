import { fromDecimal, MAX_AMOUNT, sumOf, type Amount } from '../values/money';
import type { DecimalMark } from '../values/typedAmount';
import { currencyReader } from './currencies';
import { guessDecimalMark } from './decimalMark';
import { directionOf } from './direction';
import { decimalOf, readNumberCell, type NumberCell } from './numberCell';
import type { Choices, Destination } from './preview';
import { cellProblem, type Question, type SkipReason } from './problems';
import type { Row } from './records';
import { stepsExplained } from './runningBalance';
import { cellOf, columnOf, isBlank, MONEY_ROLES, type ColumnRole, type Sheet } from './sheet';

export interface Money {
  amount: Amount;
  currency: string;
}

export interface AmountColumn {
  /** One for each row of the sheet. */
  amounts: (Money | SkipReason)[];
  mark: DecimalMark;
  markMatters: boolean;
  /** Whether the file says which way money went by more than a bare minus. */
  signsStated: boolean;
  questions: (Question | undefined)[];
}

type Numbers = (NumberCell | null)[];

const numbersIn = (sheet: Sheet, role: ColumnRole): Numbers =>
  sheet.roles.includes(role) ? columnOf(sheet, role).map(readNumberCell) : [];

const isNonZero = (cell: NumberCell | null): cell is NumberCell =>
  !!cell && /[1-9]/.test(cell.digits);

/** What a column's numbers are multiplied by, so that money leaving is negative. */
function signRule(role: ColumnRole, numbers: Numbers, holdsCosts: boolean) {
  const signs = numbers.filter(isNonZero).map(({ sign }) => sign);
  const negatives = signs.filter((sign) => sign < 0).length;
  if (role === 'amount') {
    // Where only credits are marked, with CR or a plus, the rest are debits.
    const marksCredits = signs.includes(1);
    return { stated: marksCredits, signed: 1, unsigned: marksCredits && negatives === 0 ? -1 : 1 };
  }
  // Banks write debits with a minus or without. One against the column's habit is a reversal.
  const habit = !holdsCosts && negatives * 2 > signs.length ? -1 : 1;
  const factor = role === 'debit' ? -habit : habit;
  return { stated: true, signed: factor, unsigned: factor };
}

/** Fees are charged on top of the amounts, unless the running balance shows them included. */
function feesOnTop(amounts: Numbers, fees: Numbers, balances: Numbers, mark: DecimalMark) {
  if (!fees.some(isNonZero)) return { onTop: false, sure: true };
  const value = (cell?: NumberCell | null) => (cell ? Number(decimalOf(cell, mark)) : NaN);
  const charged = amounts.map((cell, row) => value(cell) - Math.abs(value(fees[row]) || 0));
  const [withFees = 0, without = 0] = [charged, amounts.map(value)].map((steps) =>
    stepsExplained(steps, balances.map(value)),
  );
  return { onTop: withFees >= without, sure: withFees !== without };
}

/** `holdsCosts` says that a positive debit is spending, however many are negative. */
export function readAmounts(
  sheet: Sheet,
  destination: Destination,
  choices: Choices,
  holdsCosts: boolean,
): AmountColumn {
  const columns = MONEY_ROLES.filter((role) => sheet.roles.includes(role)).map((role) => {
    const numbers = numbersIn(sheet, role);
    return { role, numbers, ...signRule(role, numbers, holdsCosts) };
  });
  const [fees, balances] = [numbersIn(sheet, 'fee'), numbersIn(sheet, 'balance')];
  const currencyOf = currencyReader(sheet, destination);
  const directed = sheet.roles.includes('direction') && sheet.roles.includes('amount');
  const hasNegatives = columns.some(({ numbers }) => numbers.some((cell) => cell?.sign === -1));

  const written = [...columns.map(({ numbers }) => numbers), fees, balances].flat();
  const currencyOfNumber = (cell: NumberCell) => {
    const row = sheet.rows[written.indexOf(cell) % sheet.rows.length];
    return (row && currencyOf(row, cell.unit)) ?? destination.currency;
  };
  const guess = guessDecimalMark(
    written.filter((cell) => !!cell),
    currencyOfNumber,
    destination.locale,
  );
  const mark = choices.decimalMark ?? guess.mark;
  const fee = feesOnTop(columns[0]?.numbers ?? [], fees, balances, mark);

  function moneyOf(row: Row, index: number): Money | SkipReason {
    const parts: { cell: NumberCell; factor: number }[] = [];
    for (const { role, numbers, signed, unsigned } of columns) {
      const [cell, text] = [numbers[index], cellOf(sheet, row, role)];
      if (cell) parts.push({ cell, factor: cell.sign ? signed : unsigned });
      else if (!isBlank(text)) return cellProblem('amountUnreadable', text);
    }
    const first = parts[0]?.cell;
    if (!first) return { code: 'amountMissing' };

    const currency = currencyOf(row, parts.find(({ cell }) => cell.unit)?.cell.unit);
    if (!currency) return cellProblem('currencyUnknown', cellOf(sheet, row, 'currency'));
    const minorUnits = (cell: NumberCell) => fromDecimal(decimalOf(cell, mark), currency);

    let amount = sumOf(parts, ({ cell, factor }) => factor * minorUnits(cell));
    if (directed && amount !== 0) {
      const word = cellOf(sheet, row, 'direction');
      const direction = directionOf(word);
      if (direction === 0 && !hasNegatives) return cellProblem('directionUnknown', word);
      // Debits are positive here, so a minus is money coming back.
      amount = direction > 0 ? Math.abs(amount) : -amount;
    }
    const charge = fee.onTop && fees[index];
    if (charge) amount -= Math.abs(minorUnits(charge));

    if (amount === 0) return { code: 'amountZero' };
    return Math.abs(amount) <= MAX_AMOUNT
      ? { amount, currency }
      : cellProblem('amountTooLarge', first.digits + first.exponent);
  }

  const feeName = sheet.header[sheet.roles.indexOf('fee')] ?? '';
  return {
    amounts: sheet.rows.map(moneyOf),
    mark,
    markMatters: guess.matters,
    signsStated: directed || columns.some(({ stated }) => stated),
    questions: [
      choices.decimalMark ? undefined : guess.question,
      fee.sure ? undefined : { code: 'fee', column: feeName },
    ],
  };
}
