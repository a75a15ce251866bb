import { useTranslation } from 'react-i18next';
import type { Quote } from '@/domain/fx/rates';
import type { Converted } from '@/domain/values/conversion';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useRateWords } from '@/src/hooks/fx/useRateWords';
import { Badge, Fact, Notice } from '../common';

export function RatePending({ money }: { money: Quote }) {
  const { t } = useTranslation();
  return (
    money.rateSource === 'pending' && (
      <Badge tone="warning" icon="time-outline" label={t('fx.pending')} />
    )
  );
}

/** The lines that a record's details give to a foreign amount, and nothing for any other. */
export function RateFacts({ money, homeCurrency }: { money: Converted; homeCurrency: string }) {
  const { t } = useTranslation();
  const [format, words] = [useFormat(), useRateWords()];
  if (money.currency === homeCurrency) return null;
  return (
    <>
      <Fact label={t('fx.original')} value={format.money(Math.abs(money.amount), money.currency)} />
      <Fact label={words.origin(money)} value={words.rate(money, money.currency, homeCurrency)} />
      {money.rateSource === 'pending' && (
        <Notice tone="warning" icon="time-outline" message={t('fx.pendingHint')} />
      )}
    </>
  );
}
