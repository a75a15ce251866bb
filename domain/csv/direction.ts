import { mentioning, oneOf, plainWords } from './words';

const OUT_CODE = oneOf('d, dr, db, dbit, deb, s, af, out, ut');
const IN_CODE = oneOf('c, cr, crdt, h, k, bij, in, inn');
const OUT =
  mentioning(`debit, debet, debito, withdrawal, expenses?, exp, outflow, outgoing, purchase, sale,
  charge, fee, soll, belastung, lastschrift, ausgaben?, depense, cargo, gasto, despesa, uscita, расход, 支出`);
const IN =
  mentioning(`credit(?! card), kredit, credito, deposit, income, inflow, incoming, refund, return, haben,
  gutschrift, einnahmen?, revenu, abono, ingreso, receita, entrata, доход, 収入, 收入`);

/** −1 for a word that means money out, 1 for money in, and 0 for any other. */
export function directionOf(cell: string): -1 | 0 | 1 {
  const words = plainWords(cell);
  if (cell === '+' || IN_CODE.test(words) || IN.test(words)) return 1;
  return cell === '-' || OUT_CODE.test(words) || OUT.test(words) ? -1 : 0;
}
