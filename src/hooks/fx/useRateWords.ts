import { useTranslation } from 'react-i18next';
import type { Quote } from '@/domain/fx/rates';
import { useFormat } from '../common/useFormat';

/** How a rate is described, wherever it is shown. */
export function useRateWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    /** "1 EUR = 1.1 USD" */
    rate: ({ fxRate }: Quote, from: string, to: string) =>
      t('fx.equation', { from, to, rate: fxRate.replace('.', format.decimalMark) }),
    /** "Rate of Sep 29, 2026", "Custom rate"… */
    origin: ({ rateSource, rateDate }: Quote) =>
      rateDate
        ? t('fx.origins.dated', { date: format.day(rateDate, 'dated') })
        : t(rateSource === 'charged' ? 'fx.origins.charged' : 'fx.origins.typed'),
  };
}
