import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useCallback, useSyncExternalStore } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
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

/** A field's problem in words. Reading `formState.errors` would draw twice more at each submit. */
export const useProblem = <Values extends FieldValues>(
  { subscribe, getFieldState }: Pick<UseFormReturn<Values>, 'subscribe' | 'getFieldState'>,
  name: Path<Values>,
) =>
  useSyncExternalStore(
    useCallback((callback) => subscribe({ formState: { errors: true }, callback }), [subscribe]),
    () => problemText(getFieldState(name).error),
  );
