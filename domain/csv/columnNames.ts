import { currencyOfSign } from '../reading/currencySigns';
import { MONEY_ROLES, type ColumnRole } from './sheet';
import { mentioning, patternsOf, plainWords } from './words';

const DESCRIPTIONS = `description ?1, description, transaction description, desc, title, libelle( de l| d)?( operation)?,
  libelle simplifie, intitule, beschreibung, descripcion, concepto, descrizione, descricao, historico,
  omschrijving, beskrivelse, beskrivning, narrative, narration, particulars, (transaction )?details?,
  item, text, tekst, opis, popis, açıklama, описание, 摘要, 内容, 적요`;

/** Whole names, the most telling first. */
const NAMES: [ColumnRole, string][] = [
  [
    'date',
    `(transaction|trans|txn|purchase) date, date (de l |d |de )?(operation|transaction), date, datum,
    (started|booking) date, buchungstag, buchungsdatum, buchung, (posted|posting|post|completed|entry) date,
    date (posted|started|completed|comptable|de comptabilisation), (transaktions|transactie|beleg)datum,
    (fecha|data) (de )?(operacion|operazione|contabile),
    date ?time, fecha, data, dato, tarih, tanggal, päivämäärä, kirjauspäivä, дата, 日付, 日期, 날짜,
    timestamp, day, time, created( on| at)?`,
  ],
  [
    'amount',
    `amount, net( amount)?, (billing|transaction) amount, amount total, amt, betrag, umsatz,
    montant( de l operation)?, importe, monto, importo, valor, montante, bedrag, belopp, beløb, beløp, kwota,
    částka, összeg, määrä, summa, suma, tutar, jumlah, сумма( операции)?, 金額, 金额, 금액, gross, value, sum, total`,
  ],
  [
    'debit',
    `(debits?|withdrawals?)( amount| amt)?, outflow, (money|paid|amount) out, out, spent, expenses?,
    charges?, cost, price, soll, belastung, ausgaben?, ausgang, lastschrift, kosten, depenses?, cout, debito,
    cargos?, debe, coste, gastos?, addebiti, uscite, dare, debet, af, uttag, ut, расход, 出金, 支出, 출금`,
  ],
  [
    'credit',
    `(credits?|deposits?)( amount| amt)?, inflow, (money|paid|amount) in, in, received, income, haben,
    gutschrift, einnahmen?, eingang, recettes?, credito, abonos?, haber, ingresos?, accrediti, entrate, avere,
    kredit, bij, insättning, inn, приход, 入金, 収入, 收入, 입금`,
  ],
  ['fee', 'fees?, gebühr(en)?, frais, comision, commissione'],
  ['balance', 'balance, saldo, solde, kontostand'],
  [
    'currency',
    `currency( code)?, ccy, währung, waehrung, devise, monnaie, moneda, divisa, moeda, valuta, munt,
    waluta, měna, devizanem, валюта, 通貨, 币种`,
  ],
  [
    'direction',
    'direction, soll haben, s h, af bij, sens, income expense, in out, 收 支, (transaction )?type, typ, tipo, kind',
  ],
  ['status', 'status, state, statut, etat, estado, stato'],
  [
    'category',
    'category( name)?, kategorie, categorie, categoria, kategoria, kategori, категория, 分类, カテゴリ',
  ],
  [
    'payee',
    `payee( name)?, merchant( name)?, (counter ?party|partner|beneficiary)( name| nev)?, vendor, store, shop, händler,
    recipient, (name )?(auftraggeber |zahlungs)?(empf(a|ae)nger|beg(u|ue)nstigter|beteiligter)( in| auftraggeber| zahlungspflichtiger)?,
    beneficiaire, tiers, beneficiario, naam( omschrijving| tegenpartij)?, mottagare, odbiorca, name, nom,
    ${DESCRIPTIONS}`,
  ],
  [
    'note',
    `notes?, memo, comments?, (transaction )?remarks?, original (description|statement), extended details,
    (payment )?reference, description ?\\d, verwendungszweck, vwz ?\\d+, notiz(en)?, buchungstext, commentaire,
    detail de l ecriture, communication, notas?, causale, mededelingen?, közlemény, megjegyzés, viesti,
    комментарий, メモ, 备注`,
  ],
];

/** Words that give a longer name away. */
const WORDS: [ColumnRole, string][] = [
  [
    'date',
    'date, [a-z]*datum[a-z]?, [a-z]*dato, fecha, data, wertstellung, [a-z]+dag, дата, .*(日|时间|일자|일시)',
  ],
  ['direction', '(deb[ie]t|dr|d) (or )?([ck]redit|cr|c), ([ck]redit|cr|c) (or )?(deb[ie]t|dr|d)'],
  ['balance', 'balance, bal, [a-z]*saldo, solde'],
  ['debit', 'debits?, withdrawals?, outflow, paid out, soll'],
  ['credit', 'credits?, deposits?, inflow, paid in, haben'],
  [
    'amount',
    'amount, [a-z]*betrag, montant, importe, importo, [a-z]*bedrag, kwota, сумма, .*金[額额]',
  ],
  ['currency', 'currency, währung, devise'],
  ['category', '(sub)?category, categories, [a-z]*kategorie, categorie'],
  [
    'payee',
    'payee, merchant, counterparty, description, libelle, empfänger, auftraggeber, omschrijving, descrizione',
  ],
  ['note', 'notes?, memo'],
];

/** A longer name with one of these is about something other than what the account was charged. */
const BESIDE_THE_POINT =
  mentioning(`original[a-z]*, origine, foreign, local, etrangere, fremd[a-z]+, ursprung[a-z]*,
  exchange, conversion, converted, default, split, fee, tax, vat, due, id, no, number, code, iban, bic,
  address, city, country, method, card`);

const RULES = NAMES.flatMap(([role, list]) =>
  patternsOf(list).map((pattern) => ({ role, pattern: new RegExp(`^(?:${pattern})$`) })),
);
const LOOSE_RULES = WORDS.map(([role, list]) => ({ role, pattern: mentioning(list) }));

const UNIT = /\b[A-Z]{3}\b|\b[Ee]uro(?=s?\b)|[A-Z]{0,2}[$€£¥₹]/g;

/** The currency sign or code in a name such as "Amount (EUR)". */
export const unitInName = (name: string): string =>
  name
    .replace(/_/g, ' ')
    .replace(/\([a-z]{3}\)/i, (code) => code.toUpperCase())
    .match(UNIT)
    ?.find((unit) => currencyOfSign(unit)) ?? '';

export interface ColumnName {
  role: ColumnRole | null;
  /** Among columns with one role, the lowest wins. */
  rank: number;
  /** Known as a whole, not by one of its words. */
  whole: boolean;
  /** Not to be given a role for what its cells hold. */
  ignored: boolean;
}

export function readColumnName(written: string): ColumnName {
  const unit = plainWords(unitInName(written));
  const words = plainWords(written.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/#$/, ' no'));
  const bare = unit ? words.replace(new RegExp(` ${unit}s?$`), '') : words;
  const names = unit ? [bare, bare.replace(/ (in|en)$/, '')] : [bare];

  const rank = RULES.findIndex(({ pattern }) => names.some((name) => pattern.test(name)));
  const known = RULES[rank];
  if (known) return { role: known.role, rank, whole: true, ignored: false };

  const ignored = BESIDE_THE_POINT.test(bare);
  const loose = ignored ? undefined : LOOSE_RULES.find(({ pattern }) => pattern.test(bare));
  return { role: loose?.role ?? null, rank: RULES.length, whole: false, ignored };
}

export function namesDateAndAmount(cells: readonly string[]): boolean {
  const roles = cells.map((cell) => readColumnName(cell).role);
  return roles.includes('date') && MONEY_ROLES.some((role) => roles.includes(role));
}
