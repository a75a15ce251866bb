import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

/** A form checked by a domain schema, whose messages are keys under `problems` in the catalogue. */
export const useSchemaForm = <Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
) =>
  useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });

export const problemText = (error: { message?: string } | undefined): string | undefined =>
  error && t(`problems.${error.message}`, { defaultValue: t('problems.invalid') });
