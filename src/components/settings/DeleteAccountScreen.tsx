import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '@/src/hooks/account/useDeleteAccount';
import { feedback } from '@/src/hooks/common/feedback';
import { useCurrentCouple } from '@/src/hooks/household/useCouple';
import { usePlusStatus } from '@/src/hooks/plus/usePlusStatus';
import { useServices } from '@/src/hooks/session/runtime';
import {
  Button,
  Dialog,
  Header,
  IconTile,
  ListCard,
  Notice,
  Question,
  Row,
  Screen,
  TILE_INSET,
} from '../common';
import { DownloadRow } from './DownloadRow';

export function DeleteAccountScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.deletion' });
  const [couple, { subscribed }, { billing }] = [
    useCurrentCouple(),
    usePlusStatus(),
    useServices(),
  ];
  const [asking, setAsking] = useState(false);
  const { run, pending, refusal } = useDeleteAccount();

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={<Button label={t('action')} variant="danger" onPress={() => setAsking(true)} />}
    >
      <Question title={t('question')} hint={t('hint')} />
      <ListCard inset={TILE_INSET}>
        <Row
          title={t('goes')}
          subtitle={t('goesHint')}
          leading={<IconTile icon="trash" hue="coral" />}
        />
        <Row
          title={t('stays')}
          subtitle={t('staysHint')}
          leading={<IconTile icon="receipt" hue="blue" />}
        />
        {couple && (
          <Row
            title={t('unlinks', { name: couple.partner.name })}
            subtitle={t('unlinksHint')}
            leading={<IconTile icon="people" hue="pink" />}
          />
        )}
      </ListCard>
      {subscribed && (
        <Notice
          tone="warning"
          message={t('subscription')}
          action={{
            label: t('manage'),
            onPress: () => void billing.manage().catch(feedback.failed),
          }}
        />
      )}
      <ListCard>
        <DownloadRow />
      </ListCard>
      {asking && (
        <Dialog
          title={t('confirmTitle')}
          message={t(pending ? 'working' : 'confirmMessage')}
          confirmLabel={t('confirm')}
          destructive
          busy={pending}
          refusal={refusal}
          onConfirm={run}
          onCancel={() => setAsking(pending)}
        />
      )}
    </Screen>
  );
}
