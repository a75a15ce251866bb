import { useTranslation } from 'react-i18next';
import { toDecimal, type Amount } from '@/domain/values/money';
import { useFormat } from '../common/useFormat';

const UNITS = [
  ['billion', 1e9],
  ['million', 1e6],
  ['thousand', 1e3],
] as const;

/** Short figures for a chart. Hermes has no compact notation on iOS. */
export function useCompactMoney(currency: string) {
  const { t } = useTranslation();
  const format = useFormat();

  function shorten(amount: Amount, digits: number) {
    const rounded = Number(Number(toDecimal(Math.abs(amount), currency)).toPrecision(digits));
    const [unit, size = 1] = UNITS.find(([, each]) => rounded >= each) ?? [];
    const value = unit ? rounded / size : Math.round(rounded);
    const number = value.toLocaleString(format.locale);
    return { value, number, short: unit ? t(`common.compact.${unit}`, { number }) : number };
  }

  return {
    /** "$35k" */
    amount(amount: Amount): string {
      const { value, number, short } = shorten(amount, 3);
      const decimals = String(value).split('.')[1]?.length ?? 0;
      const text = format.inCurrency(value, currency, decimals).replace(number, short);
      return amount < 0 ? `−${text}` : text;
    },
    /** "+1.2k" */
    change: (amount: Amount): string =>
      (amount < 0 ? '−' : amount > 0 ? '+' : '') + shorten(amount, 2).short,
  };
}
