import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { itemFormSchema, MAX_ITEM_LENGTH, type ListName } from '@/domain/couple/lists';
import { GUTTER } from '@/src/constants/theme';
import { feedback } from '@/src/hooks/common/feedback';
import { useFormat } from '@/src/hooks/common/useFormat';
import { problemText, useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useTheme } from '@/src/hooks/common/useTheme';
import type { ItemWords } from '@/src/hooks/couple/useLists';
import { Button, FieldError, HStack, Icon, Input, VStack } from '../common';
import { TICK_SIZE } from './ItemRow';

// Phones read `submitBehavior`, and the browser still reads `blurOnSubmit`.
const KEEPS_KEYBOARD = {
  submitBehavior: 'submit',
  blurOnSubmit: false,
  enterKeyHint: 'next',
} as const;

interface AddItemProps {
  list: ListName;
  currency: string;
  onAdd(words: ItemWords): Promise<void>;
}

export function AddItem({ list, currency, onAdd }: AddItemProps) {
  const { t } = useTranslation();
  const [{ decimalMark }, { colors }] = [useFormat(), useTheme()];
  const form = useSchemaForm(itemFormSchema(currency, decimalMark), { text: '', price: '' });
  const { ref, ...text } = useController({ control: form.control, name: 'text' }).field;
  const price = useController({ control: form.control, name: 'price' }).field;
  const typed = text.value.trim() !== '';

  const add = form.handleSubmit((words) => {
    const kept = form.getValues();
    // Emptied before the save ends, or it would wipe the start of the next item.
    form.setValue('text', '');
    form.setValue('price', '');
    form.setFocus('text');
    onAdd(words).catch((error) => {
      form.reset(kept);
      feedback.failed(error);
    });
  });
  const submit = () => void add();

  return (
    <VStack style={styles.frame}>
      <HStack gap={12}>
        <Icon name="add" size={TICK_SIZE} color="accent" />
        <Input
          {...KEEPS_KEYBOARD}
          ref={ref}
          aria-label={t(`couple.add.${list}`)}
          placeholder={t(`couple.add.${list}`)}
          placeholderTextColor={colors.accent}
          value={text.value}
          maxLength={MAX_ITEM_LENGTH}
          onChangeText={text.onChange}
          onSubmitEditing={submit}
        />
        {list === 'wishlist' && (
          <Input
            {...KEEPS_KEYBOARD}
            aria-label={t('couple.priceIn', { currency })}
            placeholder={t('couple.price')}
            value={price.value}
            inputMode="decimal"
            maxLength={24}
            onChangeText={price.onChange}
            onSubmitEditing={submit}
            style={styles.price}
          />
        )}
        {typed && <Button label={t('common.add')} variant="link" small onPress={submit} />}
      </HStack>
      <FieldError message={problemText(form.formState.errors.price)} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  price: { flex: 0.5, textAlign: 'right' },
});
