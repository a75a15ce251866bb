import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusedEdits } from '@/src/hooks/records/useRefusedEdits';
import { useSyncStatus } from '@/src/hooks/records/useSyncStatus';
import { AdaptiveStack, Button, Dialog, EmptyState, Header, Notice, Screen } from '../common';
import { RefusedEditCard } from './RefusedEditCard';

const SHOWN = 30;

export function UnsentScreen() {
  const { t } = useTranslation();
  const { refused, retry, discard, discardDamaged } = useRefusedEdits();
  const { storageFault } = useSyncStatus();
  const [toDiscard, setToDiscard] = useState<string[] | null>(null);
  const allIds = refused.map(({ edit }) => edit.id);
  const count = allIds.length;

  return (
    <Screen header={<Header title={t('sync.title')} />}>
      {storageFault && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={t(`sync.storage.${storageFault}.message`)}
          action={
            storageFault === 'damaged'
              ? { label: t('common.dismiss'), onPress: discardDamaged }
              : undefined
          }
        />
      )}
      {count === 0 && !storageFault && (
        <EmptyState
          icon="cloud-done"
          hue="green"
          title={t('sync.emptyTitle')}
          hint={t('sync.emptyHint')}
        />
      )}
      {count > 1 && (
        <AdaptiveStack>
          <Button
            label={t('sync.discardAll', { count })}
            variant="danger"
            small
            grow
            onPress={() => setToDiscard(allIds)}
          />
          <Button
            label={t('sync.retryAll', { count })}
            variant="secondary"
            small
            grow
            onPress={() => retry(allIds)}
          />
        </AdaptiveStack>
      )}
      {refused.slice(0, SHOWN).map(({ edit, reason }) => (
        <RefusedEditCard
          key={edit.id}
          edit={edit}
          reason={reason}
          onRetry={() => retry([edit.id])}
          onDiscard={() => setToDiscard([edit.id])}
        />
      ))}
      {toDiscard && (
        <Dialog
          title={t('sync.discardTitle', { count: toDiscard.length })}
          message={t('sync.discardMessage')}
          confirmLabel={t('common.discard')}
          destructive
          onConfirm={() => {
            discard(toDiscard);
            setToDiscard(null);
          }}
          onCancel={() => setToDiscard(null)}
        />
      )}
    </Screen>
  );
}
