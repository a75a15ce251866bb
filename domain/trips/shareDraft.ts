import { sumOf, type Amount } from '../values/money';
import { readTypedAmount, toTypedAmount, type DecimalMark } from '../values/typedAmount';
import type { ShareMode, TripExpenseFields } from './records';

export const MAX_WEIGHT = 99;

type Shares = Pick<TripExpenseFields, 'shareMode' | 'participants' | 'shares'>;

/** How a form holds an expense's shares. Switching mode loses nothing that was entered. */
export interface ShareDraft {
  mode: ShareMode;
  included: string[];
  weights: Record<string, number>;
  /** As typed. Someone with no part is left out of an exact split. */
  parts: Record<string, string>;
}

type ShareProblem =
  | { kind: 'nobody' }
  | { kind: 'unreadable'; placeId: string }
  | { kind: 'short' | 'over'; by: Amount };

export const equalShares = (included: string[]): ShareDraft => ({
  mode: 'equal',
  included,
  weights: {},
  parts: {},
});

export const weightOf = ({ weights }: ShareDraft, placeId: string): number => weights[placeId] ?? 1;

export function shareDraftOf(
  expense: Shares & { currency: string },
  mark: DecimalMark,
): ShareDraft {
  const { shareMode, participants, shares, currency } = expense;
  const byPlace = <Value>(mode: ShareMode, valueOf: (share: number) => Value) =>
    Object.fromEntries(
      shareMode === mode ? participants.map((id, at) => [id, valueOf(Number(shares[at]))]) : [],
    );
  return {
    mode: shareMode,
    included: participants,
    weights: byPlace('weighted', (weight) => weight),
    parts: byPlace('exact', (part) => toTypedAmount(part, currency, mark)),
  };
}

export function readShares(
  draft: ShareDraft,
  { amount, currency }: { amount: Amount; currency: string },
  mark: DecimalMark,
): { shares: Shares; problem?: never } | { shares?: never; problem: ShareProblem } {
  const { mode: shareMode, included } = draft;
  if (shareMode !== 'exact') {
    if (included.length === 0) return { problem: { kind: 'nobody' } };
    const participants = [...included].sort();
    const weights = participants.map((id) => String(weightOf(draft, id)));
    return { shares: { shareMode, participants, shares: shareMode === 'equal' ? [] : weights } };
  }

  const parts: [placeId: string, part: Amount][] = [];
  for (const [placeId, text] of Object.entries(draft.parts).sort()) {
    const { amount: part, problem } = readTypedAmount(text, currency, mark);
    if (problem && problem !== 'amountMissing') return { problem: { kind: 'unreadable', placeId } };
    if (part) parts.push([placeId, part]);
  }
  const gap = amount - sumOf(parts, ([, part]) => part);
  if (gap !== 0) return { problem: { kind: gap > 0 ? 'short' : 'over', by: Math.abs(gap) } };
  if (parts.length === 0) return { problem: { kind: 'nobody' } };
  const participants = parts.map(([placeId]) => placeId);
  return { shares: { shareMode, participants, shares: parts.map(([, part]) => String(part)) } };
}

/** One person's part of an amount, rounded for show. Balances use the unrounded parts. */
export function partOf(amount: Amount, { participants, shares }: Shares, placeId: string): Amount {
  const index = participants.indexOf(placeId);
  if (index < 0) return 0;
  const whole = sumOf(shares, Number) || participants.length;
  return Math.round(amount * (Number(shares[index] ?? 1) / whole));
}
