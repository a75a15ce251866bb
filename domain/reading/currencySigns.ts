import { CURRENCIES, isCurrency } from '../values/currency';
import { localeParts } from './locale';

/**
 * An ISO 4217 code begins with its country's code, so only the exceptions are listed: countries
 * that use another's currency, and those with a second code for funds or an older currency.
 */
const REGIONS_BY_CURRENCY = {
  AUD: 'CC CX HM KI NF NR TV',
  BOB: 'BO',
  CHF: 'CH LI',
  CLP: 'CL',
  COP: 'CO',
  CUP: 'CU',
  DKK: 'FO GL',
  EUR: 'AD AT AX BE BG BL CY DE EA EE ES FI FR GF GP GR HR IC IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM TF VA XK YT',
  GBP: 'GG GS IM JE',
  ILS: 'PS',
  MAD: 'EH',
  MXN: 'MX',
  NOK: 'BV SJ',
  NZD: 'CK NU PN TK',
  USD: 'AS BQ EC FM GU IO MH MP PA PR PW SV TC TL UM US VG VI',
  UYU: 'UY',
  VES: 'VE',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XPF: 'NC PF WF',
};

/** The currency of a locale's country, or US dollars when it names none. */
export function currencyOfLocale(locale: string): string {
  const { region } = localeParts(locale);
  const listed = Object.entries(REGIONS_BY_CURRENCY).find(([, regions]) =>
    regions.split(' ').includes(region),
  );
  return listed?.[0] ?? CURRENCIES.find((code) => code.slice(0, 2) === region) ?? 'USD';
}

/** The currencies that write each sign. The first is meant unless the reader's own is listed. */
const SIGNS = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU BRL DOP CUP JMD TTD BBD BSD BZD BMD BND FJD GYD KYD LRD NAD SBD SRD XCD',
    '€': 'EUR',
    EURO: 'EUR',
    '£': 'GBP EGP GIP FKP SHP',
    '¥': 'JPY CNY',
    円: 'JPY',
    元: 'CNY TWD',
    RMB: 'CNY',
    '₩': 'KRW',
    원: 'KRW',
    '₹': 'INR',
    RS: 'INR PKR LKR NPR MUR SCR',
    '₽': 'RUB',
    РУБ: 'RUB BYN',
    '₴': 'UAH',
    ГРН: 'UAH',
    '₺': 'TRY',
    TL: 'TRY',
    '₪': 'ILS',
    '฿': 'THB',
    '₫': 'VND',
    '₱': 'PHP',
    '₦': 'NGN',
    '₸': 'KZT',
    '₾': 'GEL',
    '₡': 'CRC',
    US$: 'USD',
    C$: 'CAD NIO',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    S$: 'SGD',
    HK$: 'HKD',
    NT$: 'TWD',
    MX$: 'MXN',
    R$: 'BRL',
    KR: 'SEK NOK DKK ISK',
    FR: 'CHF XOF XAF',
    SFR: 'CHF',
    ZŁ: 'PLN',
    KČ: 'CZK',
    FT: 'HUF',
    LEI: 'RON MDL',
    RM: 'MYR',
    RP: 'IDR',
    R: 'ZAR',
    'S/': 'PEN',
    KSH: 'KES',
    บาท: 'THB',
    BAHT: 'THB',
    Đ: 'VND',
    'ر.س': 'SAR',
    'د.إ': 'AED',
    KD: 'KWD',
  }),
);

/**
 * The ISO code that a sign or code stands for, in any case. A sign that several currencies share,
 * such as `$` or `kr`, is the first of `likely` that writes it: pass `currencyOfLocale(locale)`.
 */
export function currencyOfSign(sign: string, ...likely: string[]): string | null {
  const written = sign.normalize('NFKC').trim().replace(/\.$/, '').toUpperCase();
  if (isCurrency(written)) return written;
  const codes = SIGNS.get(written)?.split(' ') ?? [];
  return likely.find((code) => codes.includes(code)) ?? codes[0] ?? null;
}
