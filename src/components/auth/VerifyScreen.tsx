import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RESEND_WAIT_SECONDS } from '@/domain/signIn/calls';
import { feedback } from '@/src/hooks/common/feedback';
import { useAction } from '@/src/hooks/common/useAction';
import { useCountdown } from '@/src/hooks/common/useCountdown';
import { useRequestCode } from '@/src/hooks/session/useSignIn';
import { Button, CodeField, Header, Notice, Question, RefusalNotice, Screen } from '../common';

interface VerifyScreenProps {
  email: string;
  onCode(code: string): Promise<void>;
  onBack?(): void;
}

export function VerifyScreen({ email, onCode, onBack }: VerifyScreenProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const wait = useCountdown(RESEND_WAIT_SECONDS);
  const verify = useAction(onCode);
  const resend = useRequestCode(() => {
    wait.restart();
    verify.reset();
    setCode('');
    feedback.done(t('signIn.resent'));
  });
  const unreachable = verify.refusal?.reason === 'offline';

  return (
    <Screen header={<Header onBack={onBack} />}>
      <Question title={t('signIn.codeTitle')} hint={t('signIn.codeHint', { email })} />
      <CodeField
        label={t('signIn.code')}
        code={code}
        invalid={!!verify.refusal && !unreachable}
        onChange={setCode}
        onComplete={verify.run}
      />
      {(verify.pending || verify.succeeded) && (
        <Notice icon="hourglass" message={t('signIn.checking')} />
      )}
      <RefusalNotice refusal={resend.refusal ?? verify.refusal} />
      {unreachable && <Button label={t('common.retry')} onPress={() => verify.run(code)} />}
      <Button
        label={wait.left > 0 ? t('signIn.resendIn', { seconds: wait.left }) : t('signIn.resend')}
        variant="link"
        small
        disabled={wait.left > 0}
        busy={resend.pending}
        onPress={() => resend.run(email)}
      />
    </Screen>
  );
}
