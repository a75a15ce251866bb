import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { useLatestEntries } from '@/src/hooks/ledger/useEntries';
import { Arriving, Card, EmptyState, ListCard, Section, TILE_INSET } from '../common';
import { EntryRow } from '../ledger/EntryRow';
import { EntrySheet } from '../ledger/EntrySheet';

const SHOWN = 10;

export function LatestEntries({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { entries, loading } = useLatestEntries(ledger, SHOWN);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = entries.find(({ id }) => id === openId);

  return (
    <Section
      title={t('home.latest')}
      action={
        entries.length > 0
          ? { label: t('common.seeAll'), onPress: () => router.navigate('/ledger') }
          : undefined
      }
    >
      {loading ? (
        <Arriving />
      ) : entries.length === 0 ? (
        <Card>
          <EmptyState icon="receipt" title={t('home.emptyTitle')} hint={t('home.emptyHint')} />
        </Card>
      ) : (
        <ListCard inset={TILE_INSET}>
          {entries.map((entry) => (
            <EntryRow key={entry.id} ledger={ledger} entry={entry} dated onOpen={setOpenId} />
          ))}
        </ListCard>
      )}
      {open && <EntrySheet ledger={ledger} entry={open} onClose={() => setOpenId(null)} />}
    </Section>
  );
}
