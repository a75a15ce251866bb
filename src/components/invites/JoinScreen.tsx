import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH, codeSchema } from '@/domain/values/code';
import { useRedeemInvite } from '@/src/hooks/invites/useInvites';
import { Button, CodeField, Header, Question, RefusalNotice, Screen } from '../common';

/** A code from a link waits for a tap, so that opening a link never joins anything by itself. */
export function JoinScreen({ linkedCode }: { linkedCode?: string }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'household.join' });
  const [code, setCode] = useState(codeSchema.safeParse(linkedCode).data ?? '');
  const redeem = useRedeemInvite();

  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label={t('submit')}
          disabled={code.length < CODE_LENGTH}
          busy={redeem.pending}
          onPress={() => redeem.run(code)}
        />
      }
    >
      <Question title={t('title')} hint={t('hint')} />
      <CodeField
        label={t('code')}
        code={code}
        invalid={redeem.refusal?.reason === 'codeNotFound'}
        onChange={setCode}
        onComplete={redeem.run}
      />
      <RefusalNotice refusal={redeem.refusal} />
    </Screen>
  );
}
