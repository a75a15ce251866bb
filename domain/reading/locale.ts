/** Where a language is mostly spoken, when that is not the language's own code in capitals. */
const HOME_REGIONS: Record<string, string> = {
  ar: 'SA',
  bn: 'BD',
  ca: 'ES',
  cs: 'CZ',
  da: 'DK',
  el: 'GR',
  en: 'US',
  et: 'EE',
  fa: 'IR',
  he: 'IL',
  hi: 'IN',
  ja: 'JP',
  ko: 'KR',
  ms: 'MY',
  nb: 'NO',
  sl: 'SI',
  sr: 'RS',
  sv: 'SE',
  uk: 'UA',
  vi: 'VN',
  zh: 'CN',
};

/** The language and country of a tag such as `pt-BR`, `zh-Hant-TW`, `en_GB` or `ja`. */
export function localeParts(locale: string): { language: string; region: string } {
  const [language = '', ...rest] = locale.toLowerCase().split(/[-_]/, 3);
  const region = rest.find((part) => part.length <= 2);
  const named = region?.length === 2 ? region : (HOME_REGIONS[language] ?? language);
  return { language, region: String(named).toUpperCase() };
}
