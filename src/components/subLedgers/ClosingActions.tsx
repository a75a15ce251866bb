import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { feedback } from '@/src/hooks/common/feedback';
import { useAction } from '@/src/hooks/common/useAction';
import { useGoBack } from '@/src/hooks/common/useGoBack';
import { ledgerName } from '@/src/hooks/ledger/useLedgers';
import { useUpgrade } from '@/src/hooks/plus/usePlus';
import { useEntryCount, useManageLedger } from '@/src/hooks/subLedgers/useManageLedger';
import { Button, Dialog, Notice, RefusalNotice } from '../common';

/** Archives, restores or deletes a sub-ledger, or empties the personal one. */
export function ClosingActions({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [manage, goBack, count] = [useManageLedger(), useGoBack(), useEntryCount(ledger)];
  // The question keeps the count it was asked with while the entries go.
  const [asking, setAsking] = useState<{ count: number } | null>(null);
  const { id: ledgerId, kind, archived } = ledger;
  const name = ledgerName(ledger);
  const [shelving, removal] = [
    archived ? 'restore' : 'archive',
    kind === 'sub' ? 'delete' : 'empty',
  ] as const;

  const shelve = useAction(
    async () => {
      await manage({ action: shelving, ledgerId });
      feedback.done(t(`subLedgers.${shelving}.done`, { name }));
    },
    { onRefused: useUpgrade().offerIfNeeded },
  );
  const remove = useAction(async () => {
    await manage({ action: 'delete', ledgerId });
    setAsking(null);
    feedback.done(t(`subLedgers.${removal}.done`, { name }));
    if (kind === 'sub') goBack();
  });

  return (
    <>
      <RefusalNotice refusal={shelve.refusal ?? (asking ? null : remove.refusal)} />
      {kind === 'sub' && (
        <Button
          label={t(`subLedgers.${shelving}.action`)}
          icon={archived ? 'arrow-undo' : 'archive-outline'}
          variant="secondary"
          busy={shelve.pending}
          disabled={remove.pending}
          onPress={shelve.run}
        />
      )}
      {count === null && <Notice message={t('ledger.stillArriving')} />}
      <Button
        label={t(`subLedgers.${removal}.action`)}
        icon="trash-outline"
        variant="danger"
        busy={remove.pending}
        disabled={count === null}
        onPress={() => count !== null && setAsking({ count })}
      />
      {asking && (
        <Dialog
          title={t(`subLedgers.${removal}.title`, { name })}
          message={t('subLedgers.loses', { count: asking.count })}
          confirmLabel={t(`subLedgers.${removal}.action`)}
          cancelLabel={remove.pending ? t('common.close') : undefined}
          destructive
          busy={remove.pending}
          refusal={remove.refusal}
          onConfirm={remove.run}
          onCancel={() => setAsking(null)}
        />
      )}
    </>
  );
}
