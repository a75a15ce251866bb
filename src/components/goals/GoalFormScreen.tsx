import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Day } from '@/domain/values/day';
import { MAX_NAME_LENGTH } from '@/domain/values/text';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { useToday } from '@/src/hooks/common/useToday';
import { useGoalForm } from '@/src/hooks/goals/useGoalForm';
import { useGoal, type GoalAddress, type GoalView } from '@/src/hooks/goals/useGoals';
import { useCurrentCouple } from '@/src/hooks/household/useCouple';
import {
  AmountField,
  Button,
  Chip,
  DateSheet,
  FormField,
  Header,
  HStack,
  Labelled,
  LeaveDialog,
  LoadingScreen,
  MissingScreen,
  PickerField,
  RefusalNotice,
  Screen,
  Segmented,
} from '../common';

const PICTURES = [
  ['flag', 'violet'],
  ['airplane', 'teal'],
  ['home', 'blue'],
  ['umbrella', 'green'],
  ['car', 'coral'],
  ['heart', 'pink'],
  ['laptop', 'slate'],
  ['school', 'amber'],
] as const;
const BY_HAND = { shouldDirty: true };

function GoalForm({ edited, startsShared }: { edited?: GoalView; startsShared: boolean }) {
  const { t } = useTranslation();
  const [{ hues }, format, today, couple] = [
    useTheme(),
    useFormat(),
    useToday(),
    useCurrentCouple(),
  ];
  const [shared, setShared] = useState(startsShared);
  const [pickingDate, setPickingDate] = useState(false);
  const { form, currency, guard, save, submit } = useGoalForm(edited, shared ? couple : null);
  const { control, setValue } = form;
  const [chosenIcon, dueDate] = useWatch({ control, name: ['icon', 'dueDate'] });
  const setDueDate = (day: Day | null) => setValue('dueDate', day, BY_HAND);

  return (
    <Screen
      header={<Header closes title={t(edited ? 'goals.edit' : 'goals.add')} />}
      footer={
        <>
          <RefusalNotice refusal={save.refusal} />
          <Button
            label={t(edited ? 'common.save' : 'goals.form.create')}
            busy={save.pending}
            onPress={submit}
          />
        </>
      }
    >
      {couple && !edited && (
        <Labelled
          label={t('goals.form.who')}
          hint={t(shared ? 'goals.form.sharedHint' : 'goals.form.personalHint', {
            name: couple.partner.name,
          })}
        >
          <Segmented
            label={t('goals.form.who')}
            options={[
              { value: 'personal', label: t('common.onlyYou') },
              { value: 'shared', label: t('goals.withPartner', { name: couple.partner.name }) },
            ]}
            value={shared ? 'shared' : 'personal'}
            onChange={(who) => setShared(who === 'shared')}
          />
        </Labelled>
      )}
      <FormField
        control={control}
        name="name"
        label={t('goals.form.name')}
        placeholder={t('goals.form.nameExample')}
        maxLength={MAX_NAME_LENGTH}
      />
      <AmountField
        control={control}
        name="target"
        label={t('goals.form.target')}
        currency={currency}
      />
      <PickerField
        label={t('goals.form.dueDate')}
        value={dueDate ? format.day(dueDate, 'dated') : t('common.noDate')}
        onPress={() => setPickingDate(true)}
      />
      <Labelled label={t('goals.form.picture')}>
        <HStack wrap role="radiogroup" aria-label={t('goals.form.picture')}>
          {PICTURES.map(([icon, hue]) => (
            <Chip
              key={icon}
              label={t(`goals.pictures.${icon}`)}
              icon={icon}
              iconTint={hues[hue].solid}
              selected={icon === chosenIcon}
              onPress={() => {
                setValue('icon', icon, BY_HAND);
                setValue('hue', hue, BY_HAND);
              }}
            />
          ))}
        </HStack>
      </Labelled>
      {pickingDate && (
        <DateSheet
          title={t('goals.form.dueDate')}
          value={dueDate}
          earliest={today}
          onChange={setDueDate}
          onClear={() => setDueDate(null)}
          onClose={() => setPickingDate(false)}
        />
      )}
      <LeaveDialog guard={guard} />
    </Screen>
  );
}

/** With no id it makes a goal, which starts out shared if a household is named. */
export function GoalFormScreen(address: GoalAddress) {
  const { view, loading } = useGoal(address);
  if (address.id && !view) return loading ? <LoadingScreen /> : <MissingScreen />;
  return <GoalForm edited={view} startsShared={!!address.household} />;
}
