import { useTranslation } from 'react-i18next';
import { addressSchema } from '@/domain/signIn/calls';
import { useGoBack } from '@/src/hooks/common/useGoBack';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useEmailChange } from '@/src/hooks/session/useSignInMethods';
import { EmailField } from '../auth/EmailField';
import { VerifyScreen } from '../auth/VerifyScreen';
import { Button, Header, Question, RefusalNotice, Screen } from '../common';

export function EmailScreen() {
  const { t } = useTranslation();
  const { sentTo, send, confirm, startOver } = useEmailChange(useGoBack());
  const form = useSchemaForm(addressSchema, { email: '' });
  const submit = form.handleSubmit(({ email }) => send.run(email));
  if (sentTo) return <VerifyScreen email={sentTo} onCode={confirm} onBack={startOver} />;

  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('signIn.sendCode')} busy={send.pending} onPress={submit} />}
    >
      <Question title={t('account.methods.emailTitle')} hint={t('account.methods.emailHint')} />
      <EmailField control={form.control} onSubmit={submit} />
      <RefusalNotice refusal={send.refusal} />
    </Screen>
  );
}
