import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { asCharged, atTypedRate, isOwnRate, rateField } from '@/domain/fx/formRate';
import { amountField, toTypedAmount } from '@/domain/values/typedAmount';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import type { Conversion } from '@/src/hooks/fx/useConversion';
import { useRateWords } from '@/src/hooks/fx/useRateWords';
import { AmountField, Button, Segmented, Sheet } from '../common';

const WAYS = ['typed', 'charged'] as const;
type Way = (typeof WAYS)[number];

function OwnRateForm({ way, conversion }: { way: Way; conversion: Conversion }) {
  const { t } = useTranslation();
  const [format, words] = [useFormat(), useRateWords()];
  const { wanted, quote, converted } = conversion;
  const { currency, homeCurrency } = wanted;

  const field =
    way === 'typed'
      ? rateField.transform((rate) => atTypedRate(wanted, rate)).refine(Boolean, 'amountTooLarge')
      : amountField(homeCurrency, format.decimalMark).transform((sum) => asCharged(wanted, sum));
  const form = useSchemaForm(z.object({ own: field }), {
    own:
      way === 'typed'
        ? (quote?.fxRate.replace('.', format.decimalMark) ?? '')
        : toTypedAmount(converted?.amountHome ?? null, homeCurrency, format.decimalMark),
  });
  const preview = field.safeParse(useWatch({ control: form.control, name: 'own' })).data;
  const amount = format.money(Math.abs(wanted.amount), currency);
  const outcome =
    preview &&
    (way === 'typed'
      ? `${amount} = ${format.money(Math.abs(preview.amountHome), homeCurrency)}`
      : words.rate(preview, currency, homeCurrency));
  const submit = form.handleSubmit(({ own }) => conversion.choose(own));

  return (
    <>
      <AmountField
        control={form.control}
        name="own"
        label={t(`fx.fields.${way}`, { currency, amount })}
        hint={outcome ?? t(`fx.hints.${way}`)}
        currency={homeCurrency}
        onSubmitEditing={() => void submit()}
      />
      <Button label={t(`fx.use.${way}`)} onPress={submit} />
    </>
  );
}

export function RateSheet({ conversion }: { conversion: Conversion }) {
  const { t } = useTranslation();
  const { wanted, quote, converted, published } = conversion;
  const [way, setWay] = useState<Way>(converted?.rateSource === 'charged' ? 'charged' : 'typed');

  return (
    <Sheet title={t('fx.title')} sticky onClose={() => conversion.setEditing(false)}>
      {wanted.amount !== 0 && (
        <Segmented
          label={t('fx.way')}
          options={WAYS.map((value) => ({ value, label: t(`fx.ways.${value}`) }))}
          value={way}
          onChange={setWay}
        />
      )}
      <OwnRateForm key={way} way={way} conversion={conversion} />
      {published && quote && isOwnRate(quote) && (
        <Button
          label={t('fx.use.published')}
          variant="link"
          onPress={() => conversion.choose(null)}
        />
      )}
    </Sheet>
  );
}
