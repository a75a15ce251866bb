import { currencyOfSign } from '../reading/currencySigns';
import { groupBy } from '../values/lists';
import { isTotal } from './bill';
import { roleOf } from './vocabulary';

const SIGN = /(?<![A-Z])(?:US|CA|AU|NZ|HK|NT|MX|[ACSR])\$|\p{Sc}|[\p{L}\p{M}]+/gu;
const SYMBOL = /[\p{Sc}円元원]/u;
const SYMBOL_ON_PRICE = /\p{Sc} ?\d+([.,]\d\d|$)|\d[.,]\d{2,3} ?\p{Sc}/u;

/** Codes and signs that a receipt more often prints as words or abbreviations. */
const LOOKALIKES = /\b(all|top|cup|pen|try|bob|mop|gel|svc|r|(?<!\d *)(tl|ft))\b(?!\$)/gi;
const SHARED_BY_SEVERAL = /^(.|kr|rs|fr|руб)$/i;

/** Letters count only beside sums and payments: among the items, "RUB" and "KR" are goods. */
function signsIn(text: string): string[] {
  if (!/\d/.test(text)) return [];
  const signs = text.replace(LOOKALIKES, '').match(SIGN) ?? [];
  const isLonePrice = signs.length === 1 && /\d[.,]\d\d *\D+$/.test(text);
  const role = roleOf(text);
  const isOfTheBill = isTotal({ role }) || (role !== 'item' && /\d[.,]\d\d/.test(text));
  if (isLonePrice || isOfTheBill) return signs;
  return SYMBOL_ON_PRICE.test(text) ? signs.filter((sign) => SYMBOL.test(sign)) : [];
}

/** Kana and simplified characters tell yen from yuan. */
function currenciesOfScript(text: string): string[] {
  if (/[ぁ-ヿ]/.test(text)) return ['JPY'];
  return /[计额现应]/.test(text) ? ['CNY'] : [];
}

/**
 * The currency that the receipt shows most. A shared sign such as `$` is the one that the receipt
 * names elsewhere, or else the reader's own.
 */
export function findCurrency(texts: readonly string[], ...own: string[]): string | null {
  const signs = texts.flatMap(signsIn);
  const named = signs
    .filter((sign) => !SHARED_BY_SEVERAL.test(sign))
    .flatMap((sign) => currencyOfSign(sign) ?? []);
  const likely = [...new Set(named), ...currenciesOfScript(texts.join('')), ...own];

  const shown = signs.flatMap((sign) => currencyOfSign(sign, ...likely) ?? []);
  const [commonest] = [...groupBy(shown, String).values()].sort((a, b) => b.length - a.length);
  return commonest?.[0] ?? null;
}
