import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { contributionFormSchema, DIRECTIONS, type Direction } from '@/domain/goals/forms';
import { MAX_CONTRIBUTION_NOTE } from '@/domain/goals/goal';
import { useAction } from '@/src/hooks/common/useAction';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useContributions } from '@/src/hooks/goals/useContributions';
import type { GoalView } from '@/src/hooks/goals/useGoals';
import { AmountField, Button, FormField, RefusalNotice, Segmented, Sheet } from '../common';

interface ContributionSheetProps {
  view: GoalView;
  direction: Direction;
  onClose(): void;
}

export function ContributionSheet({ view, direction, onClose }: ContributionSheetProps) {
  const { t } = useTranslation();
  const { name, currency } = view.goal;
  const { add } = useContributions(view);
  const { control, formState, handleSubmit } = useSchemaForm(
    contributionFormSchema(currency, useFormat().decimalMark, view.saved),
    { direction, amount: '', note: '' },
  );
  const { field } = useController({ control, name: 'direction' });
  const save = useAction((fields: Parameters<typeof add>[0]) => add(fields).then(onClose));

  return (
    <Sheet title={name} sticky={formState.isDirty} onClose={onClose}>
      <Segmented
        label={t('goals.contribution.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`goals.contribution.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('goals.contribution.amount')}
        hint={t('goals.contribution.hint')}
        currency={currency}
      />
      <FormField
        control={control}
        name="note"
        label={t('goals.contribution.note')}
        maxLength={MAX_CONTRIBUTION_NOTE}
      />
      <RefusalNotice refusal={save.refusal} />
      <Button label={t('common.save')} onPress={handleSubmit(save.run)} />
    </Sheet>
  );
}
