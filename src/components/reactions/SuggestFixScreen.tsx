import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAYEE_LENGTH, type Entry } from '@/domain/ledger/entry';
import { useDayName } from '@/src/hooks/common/useFormat';
import { problemText } from '@/src/hooks/common/useSchemaForm';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useSharedEntry } from '@/src/hooks/household/useSharedEntry';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { useFixForm } from '@/src/hooks/reactions/useFixForm';
import { useUserId } from '@/src/hooks/session/useSession';
import {
  AmountField,
  Button,
  ChipRow,
  DateSheet,
  FieldError,
  FormField,
  Header,
  Labelled,
  LeaveDialog,
  LoadingScreen,
  MissingScreen,
  Notice,
  PickerField,
  RefusalNotice,
  Screen,
} from '../common';
import { SharingFields } from '../household/SharingFields';
import { CategoryChips } from '../ledger/CategoryChips';

function FixForm({ couple, entry: latest }: { couple: Couple; entry: Entry }) {
  const { t } = useTranslation();
  // Held against a later version, untouched fields would ask to undo the author's new edit.
  const [entry] = useState(latest);
  const { form, draft, guard, change, money, refusal, submit } = useFixForm(couple, entry);
  const [categories, dayName] = [useCategories(couple.ledger), useDayName()];
  const [pickingDate, setPickingDate] = useState(false);
  const { control } = form;
  const { paidBy, split } = draft.sharing;

  return (
    <Screen
      header={<Header title={t('reactions.fix.suggest')} closes />}
      footer={
        <>
          <FieldError message={problemText(form.formState.errors.root)} />
          <RefusalNotice refusal={refusal} />
          <Button label={t('reactions.fix.send')} onPress={submit} />
        </>
      }
    >
      <Notice message={t('reactions.fix.intro', { name: couple.partner.name })} />
      <AmountField
        control={control}
        name="amount"
        label={t('activity.aspects.amount')}
        currency={entry.currency}
      />
      <FormField
        control={control}
        name="payee"
        label={t('entry.payee')}
        maxLength={MAX_PAYEE_LENGTH}
      />
      <PickerField
        label={t('entry.date')}
        value={dayName(draft.date, 'weekday')}
        onPress={() => setPickingDate(true)}
      />
      <Labelled label={t('entry.category')}>
        <ChipRow>
          <CategoryChips
            categories={categories.list}
            chosenId={categories.resolveId(draft.categoryId)}
            onChoose={(categoryId) => change({ categoryId })}
          />
        </ChipRow>
      </Labelled>
      {paidBy && split && (
        <SharingFields
          couple={couple}
          kind={entry.kind}
          money={money}
          paidBy={paidBy}
          split={split}
          error={problemText(form.formState.errors.sharing)}
          onChange={(changes) => change({ sharing: { paidBy, split, ...changes } })}
        />
      )}
      <FormField control={control} name="message" label={t('reactions.fix.message')} />
      {pickingDate && (
        <DateSheet
          title={t('entry.date')}
          value={draft.date}
          onChange={(date) => change({ date })}
          onClose={() => setPickingDate(false)}
        />
      )}
      <LeaveDialog guard={guard} />
    </Screen>
  );
}

export function SuggestFixScreen({ couple }: { couple: Couple }) {
  const params = useLocalSearchParams<{ entry: string; month: string }>();
  const userId = useUserId();
  const { entry, loading } = useSharedEntry(couple.ledger, params.entry, params.month);
  if (entry && entry.ownerId !== userId && !couple.ledger.archived) {
    return <FixForm couple={couple} entry={entry} />;
  }
  return loading ? <LoadingScreen /> : <MissingScreen />;
}
