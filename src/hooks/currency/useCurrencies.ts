import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { currencyOfLocale } from '@/domain/reading/currencySigns';
import { isCurrency } from '@/domain/values/currency';
import { fold } from '@/domain/values/text';
import { useLocalValue } from '../records/useLocalValue';

const WIDELY_USED = ['USD', 'EUR', 'GBP', 'JPY', 'CAD', 'AUD', 'CHF', 'CNY', 'INR', 'MXN', 'KRW'];
const RECENT_KEPT = 5;
const recentSchema = z.array(z.string()).catch([]);

export function useDeviceCurrency(): string {
  const [{ currencyCode, languageTag }] = useLocales();
  return currencyCode && isCurrency(currencyCode) ? currencyCode : currencyOfLocale(languageTag);
}

export function useCurrencyNames(): Record<string, string> {
  return useTranslation().t('currencyNames', { returnObjects: true });
}

/** The currencies that match a search: the chosen one, then recent ones, then the rest. */
export function useCurrencySearch(query: string, chosen: string) {
  const names = useCurrencyNames();
  const [recent, setRecent] = useLocalValue('recentCurrencies', recentSchema);
  const wanted = fold(query.trim());
  const exact = wanted.toUpperCase() in names ? [wanted.toUpperCase()] : [];

  return {
    matches: [...new Set([...exact, chosen, ...recent, ...WIDELY_USED, ...Object.keys(names)])]
      .map((code) => ({ code, name: names[code] ?? code }))
      .filter(({ code, name }) => fold(`${code} ${name}`).includes(wanted)),
    remember: (code: string) => setRecent([...new Set([code, ...recent])].slice(0, RECENT_KEPT)),
  };
}
