import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { partFor, WHOLE_SHARE, type Split } from '@/domain/household/split';
import { percentField, shareField } from '@/domain/household/splitForm';
import type { Converted } from '@/domain/values/conversion';
import { toTypedAmount } from '@/domain/values/typedAmount';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import type { Couple } from '@/src/hooks/household/useCouple';
import { AmountField, Button, Segmented, Sheet } from '../common';

const MODES = ['percent', 'exact'] as const;
type Mode = (typeof MODES)[number];

interface CustomSplitSheetProps {
  couple: Couple;
  money: Pick<Converted, 'amount' | 'currency'>;
  split: Split;
  onChange(split: Split): void;
  onClose(): void;
}

/** One entry's own split, by percentage or by exact amounts. */
export function CustomSplitSheet({
  couple: { me, partner },
  money,
  split,
  onChange,
  onClose,
}: CustomSplitSheetProps) {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const [mode, setMode] = useState<Mode>(split.mode === 'exact' ? 'exact' : 'percent');
  const size = Math.abs(money.amount);

  function textFor(wanted: Mode): string {
    if ((wanted === 'exact') !== (split.mode === 'exact')) return '';
    return wanted === 'exact'
      ? toTypedAmount(
          Math.max(0, partFor(me.seat, split.shareA, size)),
          money.currency,
          decimalMark,
        )
      : String(Math.round(partFor(me.seat, split.shareA, WHOLE_SHARE) / 100));
  }

  const field: z.ZodType<number, string> =
    mode === 'exact' ? shareField(size, money.currency, decimalMark) : percentField;
  const form = useSchemaForm(z.object({ mine: field }), { mine: textFor(mode) });
  const submit = form.handleSubmit(({ mine }) => {
    onClose();
    onChange({
      mode,
      shareA:
        mode === 'exact' ? partFor(me.seat, mine, size) : partFor(me.seat, mine * 100, WHOLE_SHARE),
    });
  });

  return (
    <Sheet title={t('household.split.title')} onClose={onClose}>
      <Segmented
        label={t('household.split.title')}
        options={MODES.map((value) => ({ value, label: t(`household.split.modes.${value}`) }))}
        value={mode}
        onChange={(next) => {
          setMode(next);
          form.reset({ mine: textFor(next) });
        }}
      />
      <AmountField
        control={form.control}
        name="mine"
        label={t(mode === 'exact' ? 'household.split.yourAmount' : 'household.split.yourPercent')}
        hint={t('household.split.rest', { name: partner.name })}
        currency={mode === 'exact' ? money.currency : '%'}
      />
      <Button label={t('common.done')} onPress={submit} />
    </Sheet>
  );
}
