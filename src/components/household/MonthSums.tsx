import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type MonthBalance } from '@/domain/household/balance';
import { RADIUS } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import type { Couple } from '@/src/hooks/household/useCouple';
import { AdaptiveStack, Card, HStack, Text } from '../common';
import { SumsByPerson } from './SumsByPerson';

/** The arithmetic behind one month's balance. */
export function MonthSums({ couple, balance }: { couple: Couple; balance: MonthBalance }) {
  const { t } = useTranslation();
  const [format, { hues }] = [useFormat(), useTheme()];
  const { me, partner, ledger } = couple;
  const { paid, share } = balance;
  const divided = share.a >= 0 && share.b >= 0 ? share.a + share.b : 0;

  return (
    <Card>
      <AdaptiveStack>
        <Text variant="secondary" color="quiet" grow>
          {t('household.sums.spending')}
        </Text>
        <Text weight="semibold" figures>
          {format.money(paid.a + paid.b + paid.joint, ledger.currency)}
        </Text>
      </AdaptiveStack>
      {divided > 0 && (
        <HStack aria-hidden gap={2}>
          {[me, partner].map(({ seat, hue }) => (
            <View
              key={seat}
              style={[
                styles.bar,
                { flex: share[seat] / divided, backgroundColor: hues[hue].solid },
              ]}
            />
          ))}
        </HStack>
      )}
      <SumsByPerson couple={couple} balance={balance} divided={divided} />
      {paid.joint !== 0 && (
        <Text variant="caption" color="quiet">
          {t('household.sums.joint', { amount: format.money(paid.joint, ledger.currency) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.round },
});
