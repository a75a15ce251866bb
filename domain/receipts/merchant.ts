import { textOf, type Row } from './rows';
import { roleOf } from './vocabulary';
import { anyOf, lettersOf, wordsOf } from './words';

const HEAD_ROWS = 16;
/** How many rows of logo, stamp or handwriting may stand above a registered name. */
const STRAY_ROWS = 3;
/** Beside the tallest line of a row, one under this share of its height is small print. */
const SMALL_PRINT = 0.55;

/** What follows one of these is the name. */
const GREETING =
  /^\W*(welcome ?to|thanks? ?(you)? ?for ?(\w+ing ?at|choosing|visiting(?! ?us))|bienvenue (à|chez|au?) |(herzlich )?willkommen (bei|im) |bienvenidos? a |benvenuti (da|al?) )/i;

const HEADING = anyOf(`
  receipt invoice <bill$ ^cash(sales?|bill)?$ ^sales?$ ^order ordern ^table> ^check>
  guestcheck ^copy$ (customer|merchant|guest)copy duplicate reprint ^original$ ^creditcard
  ^approved ^closed ^(paid|posted|promo|purchase|store|togo)$ ^welcome?(to)?$ forshopping
  ^dinein ^take(out|away)$ thank <www http (ed|wn)by$
  ^(date|cashier|server|tel|phone|fax|gst|vat|reg)> facture factura fatura rechnung quittung
  beleg kassenbon scontrino documentocommerciale ^ticket> willkommen bienven benvenut кассовый
  領収 レシート いらっしゃいませ 欢迎 歡迎 发票 發票 영수증 ใบเสร็จ ใบกำกับ فاتورة`);

const OFFER = anyOf('survey feedback tellus validat participating expires ^buyone chancetowin');

/** A price, time, date, phone number, mail address, street address or a field's label. */
const DETAIL =
  /\d[.,:]\d\d|\d[-/]\d+[-/]\d|\d{7}|@\S+\.|^\d+.*(street|road|ave(nue)?|blvd|\b(st|rd))\.?$|^\d+,|: ?\d|^\w+ ?:/i;
const ENDS_IN_PRICE = /\d[.,]\d{2,3}\D{0,4}$/;
const PHONE = /(\btel|(tele)?phone)\W*\d.*/i;

/** Recognition makes short lower-case words of specks and handwriting. */
const SPECKS = /^(\S?[a-z\d]( |$))+$/;

const LEGAL_FORM = anyOf(`
  bhd$ berhad$ <s.b$ ltd$ limited$ llc$ <inc$ <pl[ct]$ gmbh <sarl$ <srl$ enterprises?$
  trading$`);
const REGISTRATION = /\([^()]*\d{4}[^()]*\)?|\b\d{5,}-?[A-Z]\b.*/;
/** Says that the row above is the shop's own name. */
const OWNER = anyOf('^.wne?[dr]?by ^operatedby ^managedby ^dimiliki');

const UNFINISHED = /(^the|&|\band|\bof|\([^)]*)$/i;
const CONTINUATION =
  /^(&|\(\w+\) ?\w|[^(]*\)|(sdn|bhd|pte|pty|pvt|ltd|llc|inc|co|gmbh|enterprises?|trading)\b(?!\W*(no|reg)))/i;

function tidy(text: string): string {
  const name = text
    .replace(GREETING, '')
    .replace(PHONE, '')
    .replace(REGISTRATION, '')
    .replace(/^#\d+ /, '')
    .replace(/^[^\p{L}\d]+|[^\p{L}\p{M}\d.)!'"]+$/gu, '')
    .replace(/\s+/g, ' ');
  const isSpacedOut = /^(\S ){2,}\S$/.test(name);
  return isSpacedOut ? name.replace(/ /g, '') : name;
}

function canBeName(text: string): boolean {
  const name = tidy(text);
  const letters = lettersOf(name).length;
  return (
    letters >= 2 &&
    letters * 3 >= name.length &&
    !DETAIL.test(name) &&
    !SPECKS.test(name) &&
    !HEADING.test(wordsOf(name))
  );
}

/** The part of a row that could name the shop, without small print or a date beside it. */
function namePart(row: Row): string {
  if (ENDS_IN_PRICE.test(textOf(row))) return textOf(row);
  const tallest = Math.max(...row.map((line) => line.height));
  const large = textOf(row.filter((line) => line.height >= tallest * SMALL_PRINT));
  const phrases = row.map((line) => line.text).filter((text) => /\p{L} \p{L}/u.test(text));
  return [large, ...phrases].find(canBeName) ?? textOf(row);
}

/** Joins the rows of a name that wraps. */
const unwrapped = (texts: readonly string[]) =>
  texts.reduce<string[]>((joined, text) => {
    const above = joined.at(-1) ?? '';
    const wraps = UNFINISHED.test(above) || CONTINUATION.test(text);
    return wraps && canBeName(above) && canBeName(text)
      ? [...joined.slice(0, -1), `${above} ${text}`]
      : [...joined, text];
  }, []);

/** Some receipts open with a paragraph of advertising. */
function afterOffer(texts: readonly string[]): readonly string[] {
  const offers = texts.map((text) => OFFER.test(wordsOf(text)));
  return offers[0] || offers[1] ? texts.slice(offers.lastIndexOf(true) + 1) : texts;
}

/**
 * The first row that can be a name. Logos, stamps and handwriting are read as text too, so a row
 * that the receipt never repeats gives way to a company with its registration number just below.
 */
export function findMerchant(rows: readonly Row[]): string | null {
  const texts = rows.map(namePart);
  const foot = texts.findIndex((text) => /\d$/.test(text) && roleOf(text) === 'total');
  const head = unwrapped(
    afterOffer(texts.slice(0, foot < 0 ? HEAD_ROWS : Math.min(foot, HEAD_ROWS))),
  );
  const start = head.findIndex(canBeName);
  const first = head[start];
  if (!first) return null;

  const registered = head
    .slice(start, start + 1 + STRAY_ROWS)
    .find(
      (text, index) =>
        canBeName(text) &&
        !OWNER.test(wordsOf(text)) &&
        LEGAL_FORM.test(wordsOf(tidy(text))) &&
        (index === 0 ||
          REGISTRATION.test(text) ||
          REGISTRATION.test(head[start + index + 1] ?? '')),
    );
  const name = lettersOf(tidy(first));
  const mentions = texts.filter(
    (text) => !registered?.includes(text) && lettersOf(text).includes(name),
  );
  return tidy(registered && mentions.length < 2 ? registered : first);
}
