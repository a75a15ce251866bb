import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { MAX_NOTE_LENGTH, MAX_PAYEE_LENGTH } from '@/domain/ledger/entry';
import { useDayName } from '@/src/hooks/common/useFormat';
import type { EntryForm } from '@/src/hooks/entry/useEntryForm';
import { AdaptiveStack, Button, Card, DateSheet, Divider, HStack, Icon, Input } from '../common';
import { SharingFields } from '../household/SharingFields';
import { PayeeSuggestions } from './PayeeSuggestions';
import { Recognised } from './Recognised';

export function EntryDetails({
  form: { draft, problems, ledger, couple, money, recognised, change, repeat },
}: {
  form: EntryForm;
}) {
  const { t } = useTranslation();
  const date = useDayName()(draft.date);
  const [pickingDate, setPickingDate] = useState(false);
  const [suggesting, setSuggesting] = useState(false);

  return (
    <Card gap={0} style={styles.card}>
      <AdaptiveStack gap={12}>
        <HStack gap={12} grow>
          <Icon name="storefront-outline" size={18} color="quiet" />
          <Recognised on={recognised.payee} grow>
            <Input
              aria-label={t('entry.payee')}
              placeholder={t('entry.payee')}
              value={draft.payee}
              maxLength={MAX_PAYEE_LENGTH}
              autoCapitalize="words"
              returnKeyType="done"
              onFocus={() => setSuggesting(true)}
              // Not on blur, which comes before the tap on a suggestion and would take it away.
              onSubmitEditing={() => setSuggesting(false)}
              onChangeText={(payee) => change({ payee })}
            />
          </Recognised>
        </HStack>
        <Recognised on={recognised.date}>
          <Button
            label={date}
            aria-label={t('entry.chosenDate', { date })}
            icon="calendar-clear-outline"
            variant="link"
            small
            onPress={() => setPickingDate(true)}
          />
        </Recognised>
      </AdaptiveStack>
      {suggesting && (
        <PayeeSuggestions
          ledger={ledger}
          typed={draft.payee}
          onChoose={(latest) => {
            setSuggesting(false);
            Keyboard.dismiss();
            repeat(latest);
          }}
        />
      )}
      <Divider />
      <HStack gap={12}>
        <Icon name="create-outline" size={18} color="quiet" />
        <Input
          aria-label={t('entry.note')}
          placeholder={t('entry.addNote')}
          value={draft.note}
          maxLength={MAX_NOTE_LENGTH}
          multiline={draft.note.includes('\n')}
          onFocus={() => setSuggesting(false)}
          onChangeText={(note) => change({ note })}
        />
      </HStack>
      {couple && draft.paidBy && draft.split && (
        <>
          <Divider />
          <SharingFields
            couple={couple}
            kind={draft.kind}
            money={money}
            paidBy={draft.paidBy}
            split={draft.split}
            error={problems.split}
            onChange={change}
          />
        </>
      )}
      {pickingDate && (
        <DateSheet
          title={t('entry.date')}
          value={draft.date}
          onChange={(day) => change({ date: day })}
          onClose={() => setPickingDate(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
