import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_TYPES } from '@/domain/netWorth/account';
import { lackingRates, snapshotOf, trendOf } from '@/domain/netWorth/worth';
import { groupBy } from '@/domain/values/lists';
import { useAccounts } from '@/src/hooks/netWorth/useAccounts';
import { Figure } from '../charts/Figure';
import {
  AdaptiveStack,
  Arriving,
  Button,
  EmptyState,
  ListCard,
  Notice,
  TILE_INSET,
} from '../common';
import { AccountGroup } from './AccountGroup';
import { TrendCard } from './TrendCard';

export function NetWorthPanel() {
  const { t } = useTranslation();
  const router = useRouter();
  const { accounts, snapshots, home, loading, fetchingRates } = useAccounts();
  const add = { label: t('netWorth.add'), onPress: () => router.push('/net-worth-account') };
  const uncounted = lackingRates(accounts, home)
    .map(({ name }) => name)
    .join(', ');

  if (loading || (uncounted && fetchingRates)) return <Arriving />;
  if (accounts.length === 0) {
    return (
      <EmptyState
        icon="trending-up"
        hue="green"
        title={t('netWorth.emptyTitle')}
        hint={t('netWorth.emptyHint')}
        action={add}
      />
    );
  }

  const now = snapshotOf(accounts, home);
  const oldestFirst = [...accounts].sort((a, b) => a.createdAt - b.createdAt);
  const groups = groupBy(oldestFirst, ({ type }) => type);
  return (
    <>
      {!!uncounted && (
        <Notice tone="warning" message={t('netWorth.noRate', { names: uncounted })} />
      )}
      <TrendCard trend={trendOf(snapshots, now, home)} currency={home.currency} />
      <AdaptiveStack>
        <Figure label={t('netWorth.assets')} amount={now.assets} currency={home.currency} />
        <Figure
          label={t('netWorth.liabilities')}
          amount={now.liabilities}
          currency={home.currency}
        />
      </AdaptiveStack>
      <ListCard inset={TILE_INSET}>
        {ACCOUNT_TYPES.filter((type) => groups.has(type)).map((type) => (
          <AccountGroup key={type} type={type} accounts={groups.get(type) ?? []} home={home} />
        ))}
      </ListCard>
      <Button {...add} icon="add" variant="secondary" />
    </>
  );
}
