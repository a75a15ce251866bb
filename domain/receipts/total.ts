import { groupBy } from '../values/lists';
import { sumOf } from '../values/money';
import { isPayment, isTotal, type BillRow } from './bill';
import type { Role } from './vocabulary';

/** One reason to believe, or doubt, that a value is the total. Each counts once for a value. */
const WEIGHTS = {
  due: 6,
  total: 5,
  card: 3,
  amount: 2.5,
  subtotal: 1.5,
  cash: 1,
  cashLessChange: 4,
  reachedBySum: 3,
  addedToLater: -5,
  subtotalPlusTax: 3.75,
  sumOfTwoAbove: 2,
  sumOfItems: 1.5,
  lessThanItsParts: -4,
  largest: 0.5,
};

interface Clue {
  reason: keyof typeof WEIGHTS;
  value: number;
}

type Bill = readonly BillRow[];

/** How a row can move the sum above it. Tax may be in the prices already, and signs get lost. */
const EFFECTS: Partial<Record<Role, number[]>> = {
  tax: [1, 0],
  charge: [1, 0],
  discount: [-1, 0],
};
const EITHER_WAY = [1, -1];
const MAX_ADJUSTMENTS = 6;
const MAX_TAX_RATE = 0.3;
const MAX_ROUNDING = 0.01;
const NEARBY_ROWS = 3;

const isReason = (name: string): name is Clue['reason'] => name in WEIGHTS;
const valueOf = (row: BillRow) => row.value;
const isItem = ({ role }: BillRow) => role === 'item';
const isSum = (row: BillRow) => isTotal(row) || row.role === 'subtotal' || row.role === 'amount';

/** Once a total has been paid, later ones belong to tax tables, part payments and offers. */
function labels(bill: Bill): Clue[] {
  const firstTotal = bill.findIndex(isTotal);
  const paidAt = bill.findIndex((row, index) => index > firstTotal && isPayment(row));
  return bill.flatMap((row, index): Clue[] => {
    const { role, value } = row;
    if (isTotal(row) && paidAt >= 0 && index > paidAt) return [{ reason: 'amount', value }];
    return isReason(role) ? [{ reason: role, value }] : [];
  });
}

function cashLessChange(bill: Bill): Clue[] {
  return bill.flatMap((change, index) => {
    if (change.role !== 'change') return [];
    const above = bill
      .slice(Math.max(0, index - NEARBY_ROWS), index)
      .filter((row) => row.value > change.value);
    const paid = above.some(isPayment) ? above.filter(isPayment) : above.slice(-1).filter(isItem);
    return paid.map((row): Clue => ({ reason: 'cashLessChange', value: row.value - change.value }));
  });
}

/** An unlabelled row is rounding when it is tiny, and else a charge under a name not known here. */
function effectsOf({ role, value }: BillRow, sum: number): number[] {
  if (role === 'rounding' || (role === 'item' && value < sum * MAX_ROUNDING)) return EITHER_WAY;
  return EFFECTS[role] ?? [role === 'item' ? 1 : 0];
}

/** Follows each sum through the tax, tips, discounts and rounding below it to a later figure. */
function runningSums(bill: Bill): Clue[] {
  return bill.flatMap((start, index): Clue[] => {
    if (!isSum(start) || start.value === 0) return [];
    let sums = [start.value];
    for (const row of bill.slice(index + 1, index + 2 + MAX_ADJUSTMENTS)) {
      const canBeSum = !EFFECTS[row.role] && row.role !== 'aside' && row.value > 0;
      if (canBeSum && row.value !== start.value && sums.includes(row.value)) {
        return [
          { reason: 'reachedBySum', value: row.value },
          { reason: 'addedToLater', value: start.value },
        ];
      }
      if (isPayment(row) && row.value !== start.value) break;
      const effects = effectsOf(row, start.value);
      sums = sums.flatMap((sum) => effects.map((effect) => sum + effect * row.value));
    }
    return [];
  });
}

/** Stands in for a total that is torn off or unreadable. */
function subtotalPlusTax(bill: Bill): Clue[] {
  const start = bill.findIndex((row) => row.role === 'subtotal');
  if (start < 0 || bill.some(isTotal)) return [];
  const end = bill.findIndex(
    ({ role }, index) => index > start && role !== 'tax' && role !== 'charge',
  );
  const parts = bill.slice(start, end < 0 ? undefined : end);
  const [subtotal = 0, ...added] = parts.map(valueOf);
  const extra = sumOf(added, Number);
  if (extra === 0 || extra >= subtotal) return [];
  const sum = subtotal + extra;
  const printed = bill[end]?.value ?? sum;
  const isRounded = Math.abs(printed - sum) < sum * MAX_ROUNDING;
  return [{ reason: 'subtotalPlusTax', value: isRounded ? printed : sum }];
}

/** Needs no labels, so it holds where creased paper has shifted them by a row. */
const sumOfTwoAbove = (bill: Bill): Clue[] =>
  bill.slice(2).flatMap(({ role, value }, index): Clue[] => {
    const [net = 0, tax = 0] = bill.slice(index, index + 2).map(valueOf);
    const fits = role !== 'item' && tax > 0 && tax <= net * MAX_TAX_RATE && net + tax === value;
    return fits ? [{ reason: 'sumOfTwoAbove', value }] : [];
  });

/** With nothing taken off, a total far below its own tax or subtotal is some other figure. */
const lessThanItsParts = (bill: Bill): Clue[] =>
  bill.flatMap((row, index): Clue[] => {
    if (!isTotal(row)) return [];
    const above = bill.slice(Math.max(0, index - NEARBY_ROWS), index);
    const isLess = above.some(
      ({ role, value }, at) =>
        value > row.value * 2 &&
        (role === 'tax' || role === 'subtotal') &&
        above.slice(at + 1).every((next) => next.role === 'tax'),
    );
    return isLess ? [{ reason: 'lessThanItsParts', value: row.value }] : [];
  });

function items(bill: Bill): Clue[] {
  const prices = bill.slice(0, Math.max(0, bill.findIndex(isSum))).filter(isItem);
  const sum = sumOf(prices, valueOf);
  const values = bill.filter((row) => isItem(row) || isSum(row)).map(valueOf);
  const clues: Clue[] = [{ reason: 'largest', value: Math.max(0, ...values) }];
  if (bill.some((row) => row.value === sum)) clues.push({ reason: 'sumOfItems', value: sum });
  return clues;
}

const SOURCES = [
  labels,
  cashLessChange,
  runningSums,
  subtotalPlusTax,
  sumOfTwoAbove,
  lessThanItsParts,
  items,
];

/** The value with the most evidence for being what was paid, in thousandths. */
export function findTotal(bill: Bill): number | null {
  const clues = SOURCES.flatMap((gather) => gather(bill));
  const [best] = [...groupBy(clues, (clue) => clue.value)]
    .filter(([value]) => value > 0)
    .map(([value, own]) => {
      const reasons = [...new Set(own.map((clue) => clue.reason))];
      return { value, weight: sumOf(reasons, (reason) => WEIGHTS[reason]) };
    })
    .sort((a, b) => b.weight - a.weight || b.value - a.value);
  return best?.value ?? null;
}
