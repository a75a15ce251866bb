import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GiftNote } from '@/domain/vault/giftNote';
import { giftSpending, type GiftTotal, type Recipient } from '@/domain/vault/recipients';
import { GUTTER, RADIUS } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { useScenery } from '@/src/hooks/couple/useScenery';
import { useLacksPasscode } from '@/src/hooks/lock/useOwner';
import { useProfile } from '@/src/hooks/session/useProfile';
import { useGifts } from '@/src/hooks/vault/useGifts';
import type { Format } from '@/src/utils/format';
import {
  Arriving,
  Avatar,
  EmptyState,
  Fab,
  Header,
  HStack,
  ListCard,
  Money,
  Notice,
  Screen,
  Text,
  VStack,
} from '../common';
import { GiftArt } from './GiftArt';
import { GIFT_INSET, GiftRow } from './GiftRow';

const inWords = (totals: GiftTotal[], format: Format) => ({
  amount: totals.map(({ amount, currency }) => format.money(amount, currency)).join(' + '),
});

function Summary({ notes }: { notes: readonly GiftNote[] }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'vault' });
  const [format, { ground, ink: color }, { homeCurrency }] = [
    useFormat(),
    useScenery('rings'),
    useProfile(),
  ];
  const { spent, planned } = giftSpending(notes);
  return (
    <HStack testID="gift-total" style={[styles.summary, { backgroundColor: ground }]}>
      <VStack gap={2} grow>
        <Text variant="secondary" weight="semibold" style={{ color }}>
          {t('spent')}
        </Text>
        {(spent.length > 0 ? spent : [{ amount: 0, currency: homeCurrency }]).map((total) => (
          <Money key={total.currency} {...total} smallDecimals fits={8} style={{ color }} />
        ))}
        <Text variant="caption" weight="medium" style={{ color }}>
          {planned.length > 0 ? t('planned', inWords(planned, format)) : t('nothingPlanned')}
        </Text>
      </VStack>
      {!useLargeText() && <GiftArt size={96} />}
    </HStack>
  );
}

function RecipientGifts({ recipient: { name, notes, spent, planned } }: { recipient: Recipient }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'vault' });
  const format = useFormat();
  const sums = [
    spent.length > 0 && t('spentOn', inWords(spent, format)),
    planned.length > 0 && t('planned', inWords(planned, format)),
  ].filter(Boolean);

  return (
    <VStack testID="recipient" gap={8} style={styles.recipient}>
      <HStack gap={12}>
        <Avatar
          name={name}
          hue={notes.some(({ partnerIn }) => partnerIn) ? 'pink' : 'violet'}
          size={40}
        />
        <VStack grow>
          <Text role="heading" aria-level={2} variant="section">
            {name}
          </Text>
          {sums.length > 0 && (
            <Text variant="caption" color="quiet">
              {sums.join(' · ')}
            </Text>
          )}
        </VStack>
      </HStack>
      <ListCard inset={GIFT_INSET}>
        {notes.map((note) => (
          <GiftRow key={note.id} note={note} />
        ))}
      </ListCard>
    </VStack>
  );
}

export function VaultScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'vault' });
  const [router, { notes, recipients, loading }] = [useRouter(), useGifts()];
  return (
    <Screen
      header={<Header title={t('title')} />}
      fab={<Fab label={t('add')} onPress={() => router.push('/vault/gift')} />}
    >
      {useLacksPasscode() && <Notice tone="warning" icon="lock-open" message={t('noPasscode')} />}
      {loading ? <Arriving /> : <Summary notes={notes} />}
      {recipients.map((recipient) => (
        <RecipientGifts key={recipient.name} recipient={recipient} />
      ))}
      {notes.length > 0 ? (
        <Text variant="caption" color="quiet" align="center">
          {t('apart')}
        </Text>
      ) : (
        !loading && (
          <EmptyState icon="bulb" hue="amber" title={t('emptyTitle')} hint={t('emptyHint')} />
        )
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: GUTTER, paddingLeft: 20, borderRadius: RADIUS.feature },
  recipient: { marginTop: 4 },
});
