import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { allowanceIn } from '@/domain/budgets/allowance';
import type { Category } from '@/domain/ledger/category';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Amount } from '@/domain/values/money';
import { amountField, toTypedAmount } from '@/domain/values/typedAmount';
import { useBooks } from '@/src/hooks/budgets/useBudgetStanding';
import { useSetLimits, type Limit } from '@/src/hooks/budgets/useSetLimits';
import { useSuggestions } from '@/src/hooks/budgets/useSuggestions';
import { useAction } from '@/src/hooks/common/useAction';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useBudgetMonth } from '@/src/hooks/ledger/useBudgetMonth';
import {
  AdaptiveStack,
  AmountField,
  Button,
  Chip,
  HStack,
  ListCard,
  RefusalNotice,
  Sheet,
  SwitchRow,
} from '../common';

interface LimitSheetProps {
  ledger: Ledger;
  /** Null for the ledger's monthly total. */
  category: Category | null;
  onClose(): void;
}

export function LimitSheet({ ledger, category, onClose }: LimitSheetProps) {
  const { t } = useTranslation();
  const [format, setLimits, { month }] = [useFormat(), useSetLimits(), useBudgetMonth(ledger)];
  const { currency } = ledger;
  const categoryId = category?.id ?? null;
  const current = allowanceIn(useBooks(ledger).budgets, ledger, categoryId, month);
  const suggested = useSuggestions(ledger).suggestions.find(
    (each) => each.categoryId === categoryId,
  );
  const typed = (amount: Amount | null) => toTypedAmount(amount, currency, format.decimalMark);

  const form = useSchemaForm(
    z.object({ limit: amountField(currency, format.decimalMark), rollover: z.boolean() }),
    { limit: typed(current?.monthly ?? null), rollover: current?.rollover ?? false },
  );
  const save = useAction((limit: Omit<Limit, 'categoryId'>) =>
    setLimits(ledger, [{ ...limit, categoryId }]).then(onClose),
  );
  const submit = form.handleSubmit((limit) => save.run(limit));

  return (
    <Sheet
      title={category?.name ?? t('budgets.monthly')}
      sticky={form.formState.isDirty}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="limit"
        label={t(category ? 'budgets.limit' : 'budgets.monthly')}
        hint={t('budgets.fromNowOn')}
        currency={currency}
        onSubmitEditing={submit}
      />
      {suggested && (
        <HStack>
          <Chip
            icon="sparkles"
            label={t('budgets.suggested.one', {
              amount: format.money(suggested.limit, currency, { trim: true }),
            })}
            onPress={() =>
              form.setValue('limit', typed(suggested.limit), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        </HStack>
      )}
      {category && (
        <ListCard>
          <Controller
            control={form.control}
            name="rollover"
            render={({ field }) => (
              <SwitchRow
                title={t('budgets.rollover')}
                subtitle={t('budgets.rolloverHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListCard>
      )}
      <RefusalNotice refusal={save.refusal} />
      <AdaptiveStack>
        {current && (
          <Button
            label={t('budgets.remove')}
            variant="neutral"
            grow
            onPress={() => save.run({ limit: null, rollover: false })}
          />
        )}
        <Button label={t('common.save')} grow onPress={submit} />
      </AdaptiveStack>
    </Sheet>
  );
}
