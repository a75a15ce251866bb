import { directionOf } from './direction';
import type { Draft } from './drafts';
import { CARD_PAYMENT, INCOME, REFUND, wordsOf } from './kinds';
import type { Sheet } from './sheet';
import { mentioning, plainWords } from './words';

const CARD_COLUMN = mentioning('card, cardholder, cardmember, karte[a-z]*, carte, tarjeta');
const PAYMENT = mentioning(
  'payments?, pymt, pmt, credit, zahlung, gutschrift, paiement, pago, pagamento',
);

/**
 * Card statements and hand-kept lists write purchases as positive numbers, and nothing in them
 * says so. People spend more often than they earn, so mostly positive rows raise the doubt.
 */
export function guessSigns(drafts: readonly Draft[], { header, roles }: Sheet) {
  const negatives = drafts.filter(({ amount }) => amount < 0);
  const signed = negatives.length > 0;
  const saysMoneyIn = (draft: Draft) =>
    INCOME.test(wordsOf(draft)) ||
    (signed && draft.row.cells.some((cell) => directionOf(cell) > 0 && !cell.includes(' ')));
  const unexplained = drafts.filter((draft) => draft.amount > 0 && !saysMoneyIn(draft)).length;
  if (unexplained === 0 || unexplained < negatives.length) return { flip: false, sure: true };

  const negativesAre = (...lists: RegExp[]) =>
    negatives.every((draft) => lists.some((list) => list.test(wordsOf(draft))));
  const namesCard = header.some((name) => CARD_COLUMN.test(plainWords(name)));
  if (signed ? negativesAre(CARD_PAYMENT, REFUND) : namesCard) return { flip: true, sure: false };

  const mayBeCard = unexplained > negatives.length && (namesCard || negativesAre(PAYMENT, REFUND));
  const likeAccount = roles.includes('balance') || unexplained <= negatives.length * 2;
  return { flip: false, sure: likeAccount && !mayBeCard };
}
