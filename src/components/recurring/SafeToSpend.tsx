import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Ledger } from '@/domain/ledger/ledger';
import { GUTTER } from '@/src/constants/theme';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { useOutlook, useSafeWords } from '@/src/hooks/recurring/useOutlook';
import { HStack, IconTile, ListCard, Text, TILE_INSET, Touchable, VStack } from '../common';
import type { RowProps } from '../common/Row';

/** Its second line runs under the amount, since it holds an amount too. */
const OutlookRow = ({ title, subtitle, leading, value, valueColor, testID, onPress }: RowProps) => (
  <Touchable testID={testID} onPress={onPress}>
    <HStack gap={12} style={styles.row}>
      {leading}
      <VStack grow>
        <HStack justify="space-between" wrap>
          <Text weight="medium" numberOfLines={1}>
            {title}
          </Text>
          <Text weight="semibold" color={valueColor} figures>
            {value}
          </Text>
        </HStack>
        <Text variant="caption" color="quiet">
          {subtitle}
        </Text>
      </VStack>
    </HStack>
  </Touchable>
);

/** For Home. It takes no room until the ledger has a monthly budget or a bill ahead. */
export function SafeToSpend({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [router, format, dayName] = [useRouter(), useFormat(), useDayName()];
  const explain = useSafeWords(ledger);
  const { sum, bills, loading } = useOutlook(ledger);
  const [next] = bills;
  const open = () => router.push({ pathname: '/upcoming', params: { ledger: ledger.id } });

  if (loading || (!sum && !next)) return null;
  return (
    <ListCard inset={TILE_INSET}>
      {sum && (
        <OutlookRow
          testID="safe-to-spend"
          title={t('recurring.safe.title')}
          subtitle={explain(sum)}
          leading={<IconTile icon="sunny" hue={sum.free < 0 ? 'coral' : 'green'} />}
          value={format.money(sum.daily, ledger.currency)}
          valueColor={sum.free < 0 ? 'danger' : 'positive'}
          onPress={open}
        />
      )}
      {next && (
        <OutlookRow
          testID="next-bill"
          title={t('recurring.upcoming.next', { name: next.rule.payee })}
          subtitle={t('recurring.upcoming.more', {
            date: dayName(next.date),
            count: bills.length - 1,
          })}
          leading={<IconTile icon="calendar" hue="violet" />}
          value={format.money(next.cost, ledger.currency)}
          onPress={open}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER, paddingVertical: 8 } });
