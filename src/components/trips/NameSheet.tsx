import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { TripChange } from '@/domain/trips/calls';
import { MAX_NAME_LENGTH, nameSchema } from '@/domain/values/text';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useChangeTrip } from '@/src/hooks/trips/useChangeTrip';
import { Button, FormField, RefusalNotice, Sheet } from '../common';

interface NameSheetProps {
  tripId: string;
  title: string;
  label: string;
  hint?: string;
  name?: string;
  changeFor(name: string): TripChange;
  onClose(): void;
}

/** Names a trip or a guest. */
export function NameSheet({
  tripId,
  title,
  name = '',
  changeFor,
  onClose,
  ...field
}: NameSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ name: nameSchema }), { name });
  const change = useChangeTrip(tripId, onClose);
  const submit = form.handleSubmit((values) => change.run(changeFor(values.name)));
  return (
    <Sheet title={title} sticky={form.formState.isDirty} onClose={onClose}>
      <FormField
        {...field}
        control={form.control}
        name="name"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        onSubmitEditing={() => void submit()}
      />
      <RefusalNotice refusal={change.refusal} />
      <Button label={t('common.save')} busy={change.pending} onPress={submit} />
    </Sheet>
  );
}
