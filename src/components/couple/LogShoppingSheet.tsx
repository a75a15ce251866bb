import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { noteListing, totalPrice, type ListLine } from '@/domain/couple/lists';
import { categoryIdOf } from '@/domain/ledger/category';
import { entryFieldsSchema, MAX_PAYEE_LENGTH } from '@/domain/ledger/entry';
import { amountField, readTypedAmount, toTypedAmount } from '@/domain/values/typedAmount';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { costOfShopping, useLogShopping } from '@/src/hooks/couple/useLogShopping';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useSplitWords } from '@/src/hooks/household/useSplitWords';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { AmountField, Button, ChipRow, FormField, RefusalNotice, Sheet, Text } from '../common';
import { CategoryChips } from '../ledger/CategoryChips';

const detailsSchema = entryFieldsSchema.pick({ payee: true, categoryId: true });

interface LogShoppingSheetProps {
  couple: Couple;
  ticked: readonly ListLine[];
  onClose(): void;
}

export function LogShoppingSheet({ couple, ticked, onClose }: LogShoppingSheetProps) {
  const { t } = useTranslation();
  const { currency, id: ledgerId } = couple.ledger;
  const [{ decimalMark }, words] = [useFormat(), useSplitWords()];
  const [categories, log] = [useCategories(couple.ledger), useLogShopping(couple, ticked, onClose)];
  // A sum that left some items out would look like the total.
  const allPriced = ticked.every(({ item }) => item.price !== null);
  const form = useSchemaForm(detailsSchema.extend({ amount: amountField(currency, decimalMark) }), {
    amount: toTypedAmount(allPriced ? totalPrice(ticked) : null, currency, decimalMark),
    payee: '',
    categoryId: categories.resolveId(categoryIdOf(ledgerId, 'groceries')),
  });
  const { control } = form;
  const [amount, categoryId] = useWatch({ control, name: ['amount', 'categoryId'] });
  const cost = costOfShopping(couple, readTypedAmount(amount, currency, decimalMark).amount ?? 0);

  return (
    <Sheet title={t('couple.expense.title')} sticky={form.formState.isDirty} onClose={onClose}>
      <Text variant="secondary" color="quiet" numberOfLines={3}>
        {noteListing(ticked)}
      </Text>
      <AmountField
        control={control}
        name="amount"
        label={t('couple.expense.amount')}
        hint={words.shares(couple, cost)}
        currency={currency}
      />
      <FormField
        control={control}
        name="payee"
        label={t('couple.expense.shop')}
        maxLength={MAX_PAYEE_LENGTH}
        autoCapitalize="words"
      />
      <ChipRow>
        <CategoryChips
          categories={categories.list.filter(({ forIncome }) => !forIncome)}
          chosenId={categoryId}
          onChoose={(id) => form.setValue('categoryId', id)}
        />
      </ChipRow>
      <RefusalNotice refusal={log.refusal} />
      <Button
        label={t('entry.save.expense')}
        onPress={form.handleSubmit((purchase) => log.run(purchase))}
      />
    </Sheet>
  );
}
