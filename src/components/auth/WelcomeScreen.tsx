import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { profileSchema } from '@/domain/account/collections';
import { MAX_NAME_LENGTH } from '@/domain/values/text';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useDeviceCurrency } from '@/src/hooks/currency/useCurrencies';
import { useSuggestedName } from '@/src/hooks/session/useApple';
import { useSetUpAccount } from '@/src/hooks/session/useSignIn';
import { useSignInMethods } from '@/src/hooks/session/useSignInMethods';
import { useAbandonSignIn } from '@/src/hooks/session/useSignOut';
import { Button, FormField, Header, Notice, Question, RefusalNotice, Screen } from '../common';
import { CurrencyField } from '../currency/CurrencyField';

const answersSchema = profileSchema.pick({ displayName: true, homeCurrency: true });

export function WelcomeScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'signIn.onboarding' });
  const [step, setStep] = useState<1 | 2>(1);
  const [setUp, abandon] = [useSetUpAccount(), useAbandonSignIn()];
  const form = useSchemaForm(answersSchema, {
    displayName: useSuggestedName(),
    homeCurrency: useDeviceCurrency(),
  });
  const { apple } = useSignInMethods();
  const advance = form.handleSubmit((answers) => (step === 1 ? setStep(2) : setUp.run(answers)));

  return (
    <Screen
      header={
        <Header
          subtitle={t('step', { step })}
          onBack={step === 1 ? abandon.run : () => setStep(1)}
        />
      }
      footer={
        <Button
          label={t(step === 1 ? 'next' : 'finish')}
          busy={setUp.pending || setUp.succeeded}
          onPress={advance}
        />
      }
    >
      {step === 1 ? (
        <>
          <Question title={t('nameTitle')} hint={t('nameHint')} />
          <FormField
            control={form.control}
            name="displayName"
            label={t('name')}
            maxLength={MAX_NAME_LENGTH}
            autoComplete="given-name"
            autoCapitalize="words"
            autoFocus
            onSubmitEditing={() => advance()}
          />
          {apple && <Notice message={t('newWithApple')} />}
        </>
      ) : (
        <>
          <Question title={t('currencyTitle')} hint={t('currencyHint')} />
          <Controller
            control={form.control}
            name="homeCurrency"
            render={({ field }) => (
              <CurrencyField label={t('currency')} value={field.value} onChange={field.onChange} />
            )}
          />
          <RefusalNotice refusal={setUp.refusal} />
        </>
      )}
    </Screen>
  );
}
