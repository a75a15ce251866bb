import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  countdownSchema,
  occasionOf,
  PICTURES,
  type Countdown,
  type CountdownFields,
} from '@/domain/couple/countdown';
import { fieldsOf } from '@/domain/records/envelope';
import { MAX_NAME_LENGTH } from '@/domain/values/text';
import { useAction } from '@/src/hooks/common/useAction';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useLeaveGuard } from '@/src/hooks/common/useLeaveGuard';
import { problemText, useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useToday } from '@/src/hooks/common/useToday';
import { useCountdownActions } from '@/src/hooks/couple/useCountdowns';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useRecord } from '@/src/hooks/records/useRecords';
import {
  Button,
  DateSheet,
  FormField,
  Header,
  IconButton,
  IconTile,
  Labelled,
  LeaveDialog,
  ListCard,
  MissingScreen,
  PickerField,
  RefusalNotice,
  Screen,
  Segmented,
  SwitchRow,
} from '../common';
import { PICTURE_LOOKS } from './looks';
import { OccasionCard, PromptCard } from './OccasionCard';

const BLANK = { title: '', date: '', yearly: true, picture: 'rings' } as const;

function CountdownForm({ couple, stored }: { couple: Couple; stored?: Countdown }) {
  const { t } = useTranslation();
  const [format, today, actions] = [useFormat(), useToday(), useCountdownActions(couple)];
  const [pickingDate, setPickingDate] = useState(false);
  const { control, formState, handleSubmit } = useSchemaForm(
    countdownSchema,
    stored ? fieldsOf(stored) : { ...BLANK, seat: couple.me.seat },
  );
  const date = useController({ control, name: 'date' }).field;
  const yearly = useController({ control, name: 'yearly' }).field;
  const picture = useController({ control, name: 'picture' }).field;
  const draft = useWatch({ control }) as CountdownFields;
  const title = draft.title || t('couple.countdown.namePlaceholder');
  const guard = useLeaveGuard(formState.isDirty);
  const save = useAction(async (fields: CountdownFields) => {
    await actions.save(fields, stored?.id);
    guard.leave();
  });

  const remove = stored && (
    <IconButton
      icon="trash-outline"
      label={t('common.delete')}
      onPress={() => {
        actions.remove(stored);
        guard.leave();
      }}
    />
  );

  return (
    <Screen
      header={
        <Header title={t(`couple.countdown.${stored ? 'edit' : 'new'}`)} closes trailing={remove} />
      }
      footer={
        <Button label={t('common.save')} onPress={handleSubmit((fields) => save.run(fields))} />
      }
    >
      {draft.date ? (
        <OccasionCard occasion={occasionOf({ ...draft, title }, today)} />
      ) : (
        <PromptCard picture={draft.picture} title={title} hint={t('couple.countdown.undated')} />
      )}
      <FormField
        control={control}
        name="title"
        label={t('couple.countdown.name')}
        placeholder={t('couple.countdown.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <PickerField
        label={t('couple.countdown.date')}
        value={date.value ? format.day(date.value, 'dated') : t('couple.countdown.chooseDate')}
        error={problemText(formState.errors.date)}
        onPress={() => setPickingDate(true)}
      />
      <ListCard>
        <SwitchRow
          title={t('couple.countdown.yearly')}
          subtitle={t('couple.countdown.yearlyHint')}
          value={yearly.value}
          onChange={yearly.onChange}
        />
      </ListCard>
      <Labelled label={t('couple.countdown.picture')}>
        <Segmented
          label={t('couple.countdown.picture')}
          options={PICTURES.map((value) => ({
            value,
            label: t(`couple.countdown.pictures.${value}`),
            leading: <IconTile {...PICTURE_LOOKS[value]} size={24} />,
          }))}
          value={picture.value}
          onChange={picture.onChange}
        />
      </Labelled>
      <RefusalNotice refusal={save.refusal} />
      {pickingDate && (
        <DateSheet
          title={t('couple.countdown.date')}
          value={date.value || null}
          onChange={date.onChange}
          onClose={() => setPickingDate(false)}
        />
      )}
      <LeaveDialog guard={guard} />
    </Screen>
  );
}

export function CountdownScreen({ couple }: { couple: Couple }) {
  const { countdown: id } = useLocalSearchParams<{ countdown?: string }>();
  // The form keeps the record that it opened with, so deleting it does not blank the screen.
  const [stored] = useState(useRecord(couple.ledger.space, 'countdowns', id));
  if (couple.ledger.archived || (id && stored?.seat !== couple.me.seat)) return <MissingScreen />;
  return <CountdownForm couple={couple} stored={stored} />;
}
