import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { useCouple } from '@/src/hooks/household/useCouple';
import { useExport } from '@/src/hooks/imports/useExport';
import { useHasHistory } from '@/src/hooks/imports/useHasHistory';
import { ledgerName, useAllLedgers, useCurrentLedger } from '@/src/hooks/ledger/useLedgers';
import { useEntryCount } from '@/src/hooks/subLedgers/useManageLedger';
import {
  Header,
  Icon,
  IconTile,
  ListCard,
  RefusalNotice,
  Row,
  Screen,
  Section,
  TILE_INSET,
} from '../common';
import { LEDGER_LOOKS } from '../ledger/ledgerLooks';
import { HistoryNotice } from './HistoryNotice';
import { Introduction } from './Introduction';
import { PlusButton } from './PlusButton';

interface LedgerOptionProps {
  ledger: Ledger;
  chosen: boolean;
  onChoose(): void;
}

function LedgerOption({ ledger, chosen, onChoose }: LedgerOptionProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports' });
  const [count, couple] = [useEntryCount(ledger), useCouple(ledger.id)];
  const facts = [
    couple && t('export.with', { name: couple.partner.name }),
    ledger.archived && t('export.closed'),
    ledger.currency,
    count !== null && t('entries', { count }),
  ];
  return (
    <Row
      role="radio"
      aria-checked={chosen}
      leading={<IconTile {...LEDGER_LOOKS[ledger.kind]} />}
      title={ledgerName(ledger)}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={chosen && <Icon name="checkmark-circle" color="accent" size={22} />}
      onPress={onChoose}
    />
  );
}

/** Archived ledgers and past households can be exported too. */
export function ExportScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports.export' });
  const [ledgers, { ledger: current }] = [useAllLedgers(), useCurrentLedger()];
  const [chosenId, setChosenId] = useState(current.id);
  const ledger = ledgers.find(({ id }) => id === chosenId) ?? current;
  const [count, whole, share] = [useEntryCount(ledger), useHasHistory(ledger), useExport(ledger)];

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <>
          <HistoryNotice ledger={ledger} />
          <RefusalNotice refusal={share.refusal} />
          <PlusButton
            label={count === null ? t('title') : t('confirm', { count })}
            icon="share-outline"
            disabled={!whole || !count}
            busy={share.pending}
            onPress={() => share.run()}
          />
        </>
      }
    >
      <Introduction direction="out" title={t('heading')} hint={t('hint')} />
      <Section title={t('ledger')}>
        <ListCard inset={TILE_INSET}>
          {ledgers.map((each) => (
            <LedgerOption
              key={each.id}
              ledger={each}
              chosen={each.id === ledger.id}
              onChoose={() => setChosenId(each.id)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
