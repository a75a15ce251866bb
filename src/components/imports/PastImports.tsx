import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Import } from '@/domain/imports/record';
import { dayAt } from '@/domain/values/day';
import { useAction } from '@/src/hooks/common/useAction';
import { useDayName } from '@/src/hooks/common/useFormat';
import { useImports } from '@/src/hooks/imports/useImports';
import { useUndoImport } from '@/src/hooks/imports/useUndoImport';
import { ledgerName, useLedger } from '@/src/hooks/ledger/useLedgers';
import { Badge, Button, Dialog, IconTile, Row, Section, TILE_INSET } from '../common';
import { LEDGER_LOOKS } from '../ledger/ledgerLooks';
import { GrowingList } from './GrowingList';

function PastImport({ id, ledgerId, fileName: name, count, status, createdAt }: Import) {
  const { t } = useTranslation();
  const [ledger, dayName, undoImport] = [useLedger(ledgerId), useDayName(), useUndoImport()];
  const [asking, setAsking] = useState(false);
  const undo = useAction(() => undoImport(id).then(() => setAsking(false)));
  const facts = [
    ...(ledger ? [ledgerName(ledger)] : []),
    count > 0 ? t('imports.entries', { count }) : t('imports.summary.payments'),
    dayName(dayAt(createdAt)),
  ].join(' · ');
  const unfinished = status === 'open' || status === 'stopped';

  return (
    <>
      <Row
        testID="past-import"
        leading={<IconTile {...LEDGER_LOOKS[ledger?.kind ?? 'sub']} />}
        title={name}
        subtitle={unfinished ? `${facts}\n${t(`imports.past.${status}`)}` : facts}
        value={
          status === 'undoing' || status === 'undone' ? (
            <Badge label={t(`imports.past.${status}`)} />
          ) : (
            ledger?.archived === false && (
              <Button
                label={t('common.undo')}
                aria-label={t('imports.undo.label', { name })}
                variant="link"
                small
                onPress={() => setAsking(true)}
              />
            )
          )
        }
      />
      {asking && (
        <Dialog
          title={t('imports.undo.title')}
          message={t('imports.undo.message', { name })}
          confirmLabel={t('imports.undo.confirm')}
          cancelLabel={undo.pending ? t('common.close') : undefined}
          destructive
          busy={undo.pending}
          refusal={undo.refusal}
          onConfirm={undo.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function PastImports() {
  const { t } = useTranslation();
  const imports = useImports();
  if (imports.length === 0) return null;
  return (
    <Section title={t('imports.past.title')}>
      <GrowingList items={imports} inset={TILE_INSET}>
        {(each) => <PastImport key={each.id} {...each} />}
      </GrowingList>
    </Section>
  );
}
