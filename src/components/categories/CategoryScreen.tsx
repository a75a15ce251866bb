import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { otherCategoryId, type Category } from '@/domain/ledger/category';
import type { Ledger } from '@/domain/ledger/ledger';
import { useCategoryForm } from '@/src/hooks/categories/useCategoryForm';
import { ledgerName } from '@/src/hooks/ledger/useLedgers';
import {
  Button,
  FormField,
  Header,
  IconButton,
  IconTile,
  LeaveDialog,
  ListCard,
  RefusalNotice,
  Screen,
  storedIcon,
  SwitchRow,
  VStack,
} from '../common';
import { DeleteCategorySheet } from './DeleteCategorySheet';
import { LookFields } from './LookFields';

export function CategoryScreen({ ledger, category }: { ledger: Ledger; category?: Category }) {
  const { t } = useTranslation();
  const { control, look, others, guard, refusal, submit, remove } = useCategoryForm(
    ledger,
    category,
  );
  const [deleting, setDeleting] = useState(false);
  const isFallback = category?.id === otherCategoryId(ledger.id);

  return (
    <Screen
      header={
        <Header
          closes
          title={t(category ? 'categories.edit' : 'categories.new')}
          subtitle={ledgerName(ledger)}
          trailing={
            category &&
            !isFallback && (
              <IconButton
                icon="trash-outline"
                label={t('categories.delete')}
                onPress={() => setDeleting(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          <RefusalNotice refusal={refusal} />
          <Button label={t('categories.save')} onPress={submit} />
        </>
      }
    >
      <VStack align="center">
        <IconTile icon={storedIcon(look.icon)} hue={look.hue} size={64} />
      </VStack>
      <FormField
        control={control}
        name="name"
        label={t('categories.name')}
        hint={isFallback ? t('categories.fallback') : undefined}
        autoFocus={!category}
      />
      <LookFields control={control} />
      {!isFallback && (
        <Controller
          control={control}
          name="forIncome"
          render={({ field: { value, onChange } }) => (
            <ListCard>
              <SwitchRow
                title={t('categories.forIncome')}
                subtitle={t('categories.forIncomeHint')}
                value={value}
                onChange={onChange}
              />
            </ListCard>
          )}
        />
      )}
      {category && deleting && (
        <DeleteCategorySheet
          name={category.name}
          heirs={others}
          onDelete={remove}
          onClose={() => setDeleting(false)}
        />
      )}
      <LeaveDialog guard={guard} />
    </Screen>
  );
}
