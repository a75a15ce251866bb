import { sumOf } from '../values/money';
import { figuresIn, type Figure } from './amounts';
import { isCount, isSuggestion, roleOf, type Role } from './vocabulary';

/** A row that carries money. Its value is in thousandths. */
export interface BillRow {
  role: Role;
  value: number;
}

interface ReadRow {
  role: Role;
  figures: Figure[];
  text: string;
}

/** Below prices with cents, a bare number is money only within these multiples of the largest. */
const BARE_RANGE = { least: 0.5, most: 20 };
const LONE_FIGURE = /^(?!.*\p{L}{4})\D*\d[\d.,' ]*\D*$/u;

export const isTotal = ({ role }: { role: Role }): boolean => role === 'total' || role === 'due';
export const isPayment = ({ role }: BillRow): boolean => role === 'cash' || role === 'card';

function readRows(texts: readonly string[], hasThreeDecimals: boolean): ReadRow[] {
  let largest = 0;
  const canBeMoney = ({ value }: Figure) =>
    largest === 0 || (value >= largest * BARE_RANGE.least && value <= largest * BARE_RANGE.most);

  return texts.map((text) => {
    const all = figuresIn(text, hasThreeDecimals);
    const formatted = all.filter(({ form }) => form !== 'bare');
    for (const { form, value } of all) if (form === 'decimal') largest = Math.max(largest, value);
    if (formatted.length > 0) return { text, role: roleOf(text), figures: formatted };
    if (isCount(text)) return { text, role: 'aside', figures: [] };
    return { text, role: roleOf(text), figures: all.slice(-1).filter(canBeMoney) };
  });
}

const isLoneFigure = (row?: ReadRow) =>
  row?.role === 'item' && row.figures.length === 1 && LONE_FIGURE.test(row.text);

/** A label without a figure takes one that stands alone below it, or else above it. */
function labelLoneFigures(rows: readonly ReadRow[]): void {
  rows.forEach(({ role, figures }, index) => {
    if (role === 'item' || role === 'aside' || figures.length > 0) return;
    const partner = [rows[index + 1], rows[index - 1]].find(isLoneFigure);
    if (partner) partner.role = role;
  });
}

/** Drops each suggested percentage below the bill, and the total that it would make. */
function withoutSuggestedTips(rows: readonly ReadRow[]): readonly ReadRow[] {
  const total = rows.findIndex((row) => isTotal(row) && row.figures.length > 0);
  const heading = rows.findIndex((row) => isSuggestion(row.text));
  if (total < 0 || heading < total) return rows;
  const suggests = (index: number) => index >= heading && rows[index]?.text.includes('%');
  return rows.filter((row, index) => !suggests(index) && !(isTotal(row) && suggests(index - 1)));
}

function toBillRow({ role, figures }: ReadRow): BillRow[] {
  const values = figures.map((figure) => figure.value);
  // A total across several columns is the foot of a tax table.
  if (role === 'total' && new Set(values).size > 1) {
    return [{ role: 'amount', value: Math.max(...values) }];
  }
  const last = figures.at(-1);
  return last && (last.form !== 'bare' || role !== 'item') ? [{ role, value: last.value }] : [];
}

/** Rows that add up to a sum below them are goods, even a "birthday card" or a "total care". */
function withGoodsAsItems(bill: BillRow[]): BillRow[] {
  const end = bill.findIndex(
    (row, index) =>
      (isTotal(row) || row.role === 'subtotal') &&
      row.value === sumOf(bill.slice(0, index), (above) => above.value),
  );
  const sum = bill[end]?.value ?? 0;
  return bill.map((row, index) =>
    index < end && row.value < sum && (isTotal(row) || isPayment(row))
      ? { ...row, role: 'item' }
      : row,
  );
}

/** The rows that carry money, each with its last figure and what its label says of it. */
export function toBill(texts: readonly string[], hasThreeDecimals: boolean): BillRow[] {
  const rows = readRows(texts, hasThreeDecimals);
  labelLoneFigures(rows);
  return withGoodsAsItems(withoutSuggestedTips(rows).flatMap(toBillRow));
}
