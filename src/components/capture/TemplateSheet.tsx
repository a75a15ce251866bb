import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { templateFormSchema, type Template, type TemplateFields } from '@/domain/capture/template';
import { otherCategoryId } from '@/domain/ledger/category';
import { MAX_PAYEE_LENGTH, signedAmount, type EntryKind } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { fieldsOf } from '@/domain/records/envelope';
import { MAX_NAME_LENGTH } from '@/domain/values/text';
import { readTypedAmount, toTypedAmount } from '@/domain/values/typedAmount';
import { useTemplates } from '@/src/hooks/capture/useTemplates';
import { useAction } from '@/src/hooks/common/useAction';
import { useFormat } from '@/src/hooks/common/useFormat';
import { problemText, useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useToday } from '@/src/hooks/common/useToday';
import { useRates } from '@/src/hooks/fx/useRates';
import { useCouple } from '@/src/hooks/household/useCouple';
import { AmountField, FormField, HStack, Sheet } from '../common';
import { CurrencyChip } from '../currency/CurrencyChip';
import { CategoryPicker } from '../entry/CategoryPicker';
import { KindChip } from '../entry/KindChip';
import { SharingFields } from '../household/SharingFields';
import { SheetActions } from './SheetActions';

const EDITED = { shouldDirty: true };

interface TemplateSheetProps {
  ledger: Ledger;
  /** A stored template to edit, or the fields of a new one. */
  start: Template | TemplateFields;
  onClose(): void;
}

export function TemplateSheet({ ledger, start, onClose }: TemplateSheetProps) {
  const { t } = useTranslation();
  const [templates, couple, today] = [useTemplates(), useCouple(ledger.id), useToday()];
  const [{ decimalMark }, { convert }] = [useFormat(), useRates([])];
  const stored = 'id' in start ? start : undefined;
  const [currency, setCurrency] = useState(start.currency);
  const form = useSchemaForm(templateFormSchema(currency, decimalMark), {
    ...fieldsOf(start),
    amount: toTypedAmount(start.amount, start.currency, decimalMark),
  });
  const { control, formState } = form;
  const [kind, typed, categoryId, paidBy, split] = useWatch({
    control,
    name: ['kind', 'amount', 'categoryId', 'paidBy', 'split'],
  });
  const amount = signedAmount(kind, readTypedAmount(typed, currency, decimalMark).amount ?? 0);
  const amountHome = convert(amount, currency, ledger.currency, today)?.amountHome ?? 0;
  const save = useAction((fields: TemplateFields) =>
    templates.save(fields, stored?.id).then(onClose),
  );

  function chooseKind(next: EntryKind) {
    form.setValue('kind', next, EDITED);
    if ((next === 'income') !== (kind === 'income')) {
      form.setValue('categoryId', otherCategoryId(ledger.id));
    }
  }

  return (
    <Sheet
      title={t(stored ? 'templates.edit' : 'templates.new')}
      sticky={formState.isDirty}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="label"
        label={t('templates.name')}
        maxLength={MAX_NAME_LENGTH}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('templates.amount')}
        hint={t('templates.amountHint')}
        currency={currency}
      />
      <FormField
        control={control}
        name="payee"
        label={t('entry.payee')}
        placeholder={t('templates.sameAsName')}
        maxLength={MAX_PAYEE_LENGTH}
        autoCapitalize="words"
      />
      <HStack>
        <KindChip kind={kind} onChange={chooseKind} />
        <CurrencyChip value={currency} onChange={setCurrency} />
      </HStack>
      <CategoryPicker
        ledger={ledger}
        kind={kind}
        value={categoryId}
        onChange={(id) => form.setValue('categoryId', id, EDITED)}
      />
      {couple && (
        <SharingFields
          couple={couple}
          kind={kind}
          money={{ amount, amountHome, currency }}
          paidBy={paidBy ?? couple.me.seat}
          split={split ?? couple.defaultSplit}
          error={problemText(formState.errors.split)}
          onChange={(changes) => {
            if (changes.paidBy) form.setValue('paidBy', changes.paidBy, EDITED);
            if (changes.split) form.setValue('split', changes.split, EDITED);
          }}
        />
      )}
      <SheetActions
        refusal={save.refusal}
        onSave={form.handleSubmit((fields) => save.run(fields))}
        onDelete={stored && (() => templates.remove(stored))}
        onClose={onClose}
      />
    </Sheet>
  );
}
