import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spendingOf, type Entry } from '@/domain/ledger/entry';
import { sumOf } from '@/domain/values/money';
import { useFormat } from '@/src/hooks/common/useFormat';
import { AdaptiveStack, Card, Text, VStack } from '../common';

export function SearchTotal({
  entries,
  currency,
}: {
  entries: readonly Entry[];
  currency: string;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const spent = sumOf(entries, spendingOf);
  const income = sumOf(entries, ({ kind, amountHome }) => (kind === 'income' ? amountHome : 0));

  return (
    <Card tinted role="status" testID="search-total" style={styles.card}>
      <AdaptiveStack gap={12}>
        <Text variant="secondary" color="quiet" grow>
          {t('ledger.found', { count: entries.length })}
        </Text>
        <VStack align="flex-end" style={styles.sums}>
          {(spent !== 0 || income === 0) && (
            <Text variant="secondary" weight="semibold">
              {t('ledger.foundSpent', { amount: format.money(spent, currency) })}
            </Text>
          )}
          {income !== 0 && (
            <Text variant="secondary" weight="semibold" color="positive">
              {t('ledger.foundIncome', { amount: format.money(income, currency) })}
            </Text>
          )}
        </VStack>
      </AdaptiveStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  sums: { flexShrink: 1 },
  card: { marginTop: 4, paddingVertical: 10 },
});
