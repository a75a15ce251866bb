import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_ITEM_LENGTH } from '@/domain/couple/lists';
import { MAX_NOTE_LENGTH } from '@/domain/ledger/entry';
import { MAX_NAME_LENGTH } from '@/domain/values/text';
import type { GiftNote } from '@/domain/vault/giftNote';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useGiftForm } from '@/src/hooks/vault/useGiftForm';
import { useGifts } from '@/src/hooks/vault/useGifts';
import {
  AmountField,
  Button,
  Chip,
  ChipRow,
  DateSheet,
  FormField,
  Header,
  IconButton,
  LeaveDialog,
  ListCard,
  LoadingScreen,
  MissingScreen,
  PickerField,
  RefusalNotice,
  Screen,
  SwitchRow,
} from '../common';
import { CurrencyField } from '../currency/CurrencyField';

function GiftForm({ note }: { note?: GiftNote }) {
  const { t } = useTranslation();
  const [format, gift] = [useFormat(), useGiftForm(note)];
  const { control, setValue } = gift.form;
  const date = useController({ control, name: 'date' }).field;
  const bought = useController({ control, name: 'bought' }).field;
  const [pickingDate, setPickingDate] = useState(false);
  const remove = note && (
    <IconButton icon="trash-outline" label={t('vault.remove')} onPress={gift.remove} />
  );

  return (
    <Screen
      header={<Header closes title={t(note ? 'vault.edit' : 'vault.add')} trailing={remove} />}
      footer={
        <>
          <RefusalNotice refusal={gift.refusal} />
          <Button label={t('common.save')} onPress={gift.submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="idea"
        label={t('vault.form.idea')}
        maxLength={MAX_ITEM_LENGTH}
      />
      <FormField
        control={control}
        name="recipient"
        label={t('vault.form.recipient')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      {gift.knownNames.length > 0 && (
        <ChipRow>
          {gift.knownNames.map((name) => (
            <Chip
              key={name}
              label={name}
              icon="person-outline"
              onPress={() =>
                setValue('recipient', name, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
      <AmountField
        control={control}
        name="price"
        label={t('vault.form.price')}
        currency={gift.currency}
      />
      <CurrencyField
        label={t('common.currency.title')}
        value={gift.currency}
        onChange={gift.setCurrency}
      />
      <ListCard>
        <SwitchRow title={t('vault.form.bought')} value={bought.value} onChange={bought.onChange} />
      </ListCard>
      <PickerField
        label={t('vault.form.date')}
        value={date.value ? format.day(date.value, 'dated') : t('common.noDate')}
        onPress={() => setPickingDate(true)}
      />
      <FormField
        control={control}
        name="details"
        label={t('vault.form.details')}
        placeholder={t('vault.form.detailsHint')}
        maxLength={MAX_NOTE_LENGTH}
      />
      {pickingDate && (
        <DateSheet
          title={t('vault.form.date')}
          value={date.value}
          onChange={date.onChange}
          onClear={() => date.onChange(null)}
          onClose={() => setPickingDate(false)}
        />
      )}
      <LeaveDialog guard={gift.guard} />
    </Screen>
  );
}

export function GiftScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { notes, loading } = useGifts();
  const stored = notes.find((note) => note.id === id);
  // The form outlives a deleted gift for as long as it takes to slide away.
  const [opened, setOpened] = useState(stored);
  if (stored && !opened) setOpened(stored);
  if (!id || opened) return <GiftForm note={opened} />;
  return loading ? <LoadingScreen /> : <MissingScreen />;
}
