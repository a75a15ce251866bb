import Big from 'big.js';
import { EQUAL_SPLIT, partFor, WHOLE_SHARE, type Payer, type Split } from '../household/split';
import { entryKindSchema } from '../ledger/entry';
import { convert, rateSchema } from '../values/conversion';
import { fromDecimal, MAX_AMOUNT, roundAmount } from '../values/money';
import { fromCell } from './cellText';
import type { Draft } from './drafts';
import { kindBySign } from './kinds';
import type { Layout } from './layout';
import { decimalOf, readDecimal, readNumberCell } from './numberCell';
import { JOINT } from './people';
import { cellProblem } from './problems';
import { cellOf, type Roles, type Sheet } from './sheet';
import { plainWords } from './words';

export const OWN_COLUMNS = ['date', 'amount', 'currency', 'category', 'payee', 'note'] as const;
export const EXTRA_COLUMNS = ['kind', 'rate', 'payer', 'share'] as const;

/** The roles of a file with our own columns, in any order; null for any other file. */
export function ownRoles(header: readonly string[], guessed: Roles): Roles | null {
  const names = header.map(plainWords);
  if (!OWN_COLUMNS.every((column) => names.includes(column))) return null;
  const columns = [...OWN_COLUMNS, ...EXTRA_COLUMNS];
  return names.map((name, index) => {
    const role = guessed[index] ?? null;
    const taken = OWN_COLUMNS.some((column) => column === role);
    return columns.find((column) => column === name) ?? (taken ? null : role);
  });
}

/** The share column holds the payer's own part, and seat A's of what was paid jointly. */
export const shareHolder = (payer: Payer) => (payer === 'joint' ? 'a' : payer);

function readSplit(cell: string, payer: Payer, { amount, currency }: Draft): Split | null {
  const decimal = readDecimal(cell.replace('%', ''), '.');
  if (decimal === null) return null;

  const exact = !cell.includes('%');
  const whole = exact ? Math.abs(amount) : WHOLE_SHARE;
  const part = exact ? fromDecimal(decimal, currency) : roundAmount(new Big(decimal).times(100));
  if (part < 0 || part > whole) return null;

  const shareA = partFor(shareHolder(payer), part, whole);
  if (exact) return { mode: 'exact', shareA };
  if (shareA === EQUAL_SPLIT.shareA) return EQUAL_SPLIT;
  return { mode: shareA % 100 === 0 ? 'percent' : 'income', shareA };
}

/** Undefined when the cell has no rate into this ledger's currency, null when it is unreadable. */
function readRate(cell: string, { amount, currency }: Draft, home: string) {
  if (cell === '' || currency === home) return undefined;
  const number = readNumberCell(cell);
  if (!number) return null;
  if (number.unit && number.unit.toUpperCase() !== home) return undefined;

  const rate = new Big(decimalOf(number, '.')).toFixed();
  const usable = rateSchema.safeParse(rate).success && rate !== '0';
  return usable && Math.abs(convert(amount, currency, home, rate)) <= MAX_AMOUNT ? rate : null;
}

export function ownLayout(sheet: Sheet, drafts: readonly Draft[], home: string): Layout {
  const payerOf = ({ row }: Draft) => fromCell(cellOf(sheet, row, 'payer'));
  const isJoint = (name: string) => name.toLowerCase() === JOINT;

  return {
    people: [...new Set(drafts.map(payerOf))].filter((name) => name && !isJoint(name)),
    meaningOf(draft, seatOf) {
      const [kindCell = '', rateCell = '', , shareCell] = EXTRA_COLUMNS.map((role) =>
        cellOf(sheet, draft.row, role),
      );
      const name = payerOf(draft);
      const paidBy = seatOf && name ? (isJoint(name) ? 'joint' : seatOf(name)) : undefined;
      if (paidBy === null) return cellProblem('payerUnknown', name);

      const word = plainWords(kindCell) || kindBySign(draft.amount);
      if (word === 'settlement') {
        return paidBy && paidBy !== 'joint'
          ? { kind: word, from: paidBy, amount: Math.abs(draft.amount) }
          : { code: 'repayment' };
      }
      const kind = entryKindSchema.options.find((option) => option === word);
      const arrives = kind === 'income' || kind === 'refund';
      if (!kind || (arrives && draft.amount < 0)) return cellProblem('kindUnfit', kindCell);

      const rate = readRate(rateCell, draft, home);
      if (rate === null) return cellProblem('rateUnreadable', rateCell);
      const split = paidBy && shareCell ? readSplit(shareCell, paidBy, draft) : undefined;
      return split === null ? { code: 'sharesUnreadable' } : { kind, rate, paidBy, split };
    },
  };
}
