import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../common';

interface EmailFieldProps {
  control: Control<{ email: string }, unknown, { email: string }>;
  onSubmit(): void;
}

export function EmailField({ control, onSubmit }: EmailFieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="email"
      label={t('signIn.email')}
      hint={t('signIn.emailHint')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
