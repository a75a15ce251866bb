import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { FREE_LIMITS } from '@/domain/plus/entitlement';
import { useCouple } from '@/src/hooks/household/useCouple';
import { ledgerName, useAllLedgers } from '@/src/hooks/ledger/useLedgers';
import { useHasPlus } from '@/src/hooks/plus/usePlus';
import { useEntryCount } from '@/src/hooks/subLedgers/useManageLedger';
import {
  Button,
  Card,
  EmptyState,
  Header,
  IconTile,
  ListCard,
  Row,
  Screen,
  Section,
  Text,
  TILE_INSET,
} from '../common';
import { LEDGER_LOOKS } from '../ledger/ledgerLooks';

function LedgerRow({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [router, couple, count] = [useRouter(), useCouple(ledger.id), useEntryCount(ledger)];
  const { icon, hue } = LEDGER_LOOKS[ledger.kind];
  const facts = [
    couple && t('home.with', { name: couple.partner.name }),
    ledger.currency,
    count !== null && t('subLedgers.entryCount', { count }),
  ];
  return (
    <Row
      testID="ledger-row"
      title={ledgerName(ledger)}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={<IconTile icon={icon} hue={ledger.archived ? 'slate' : hue} />}
      chevron
      onPress={() => router.push(`/ledgers/${ledger.id}`)}
    />
  );
}

const LedgerList = ({ ledgers }: { ledgers: Ledger[] }) => (
  <ListCard inset={TILE_INSET}>
    {ledgers.map((ledger) => (
      <LedgerRow key={ledger.id} ledger={ledger} />
    ))}
  </ListCard>
);

export function LedgersScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'subLedgers' });
  const [router, ledgers, hasPlus] = [useRouter(), useAllLedgers(), useHasPlus()];
  const open = ledgers.filter(({ archived }) => !archived);
  const subs = open.filter(({ kind }) => kind === 'sub');
  const archived = ledgers.filter((ledger) => ledger.archived);

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={<Button label={t('new')} icon="add" onPress={() => router.push('/ledgers/new')} />}
    >
      <LedgerList ledgers={open.filter(({ kind }) => kind !== 'sub')} />
      <Section title={t('subs')}>
        {subs.length > 0 ? (
          <LedgerList ledgers={subs} />
        ) : (
          <Card>
            <EmptyState {...LEDGER_LOOKS.sub} title={t('emptyTitle')} hint={t('purpose')} />
          </Card>
        )}
        {!hasPlus && subs.length > 0 && (
          <Text variant="caption" color="quiet">
            {t('freeLimit', { limit: FREE_LIMITS.subLedgers })}
          </Text>
        )}
      </Section>
      {archived.length > 0 && (
        <Section title={t('archived')}>
          <LedgerList ledgers={archived} />
        </Section>
      )}
    </Screen>
  );
}
