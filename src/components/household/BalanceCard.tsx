import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { seenFrom, type MonthBalance } from '@/domain/household/balance';
import { monthOf } from '@/domain/values/day';
import { sumOf } from '@/domain/values/money';
import { RADIUS } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { useToday } from '@/src/hooks/common/useToday';
import { whoOwes } from '@/src/hooks/household/balanceWords';
import { useSettle } from '@/src/hooks/household/useBalances';
import type { Couple } from '@/src/hooks/household/useCouple';
import {
  Avatar,
  Badge,
  Button,
  Card,
  HStack,
  Icon,
  Money,
  Notice,
  RefusalNotice,
  Text,
  VStack,
} from '../common';

const DOTS = [0, 1, 2, 3, 4, 5, 6];

interface BalanceCardProps {
  couple: Couple;
  /** The months that it adds up, and that its button settles. */
  balances: MonthBalance[];
  /** It is what stood when the two unlinked. */
  closing?: boolean;
  children?: ReactNode;
}

export function BalanceCard({ couple, balances, closing, children }: BalanceCardProps) {
  const { t } = useTranslation();
  const [styles, format, today, settle] = [useStyles(), useFormat(), useToday(), useSettle(couple)];
  const { me, partner, ledger } = couple;
  const open = balances.filter(({ owedToA }) => owedToA !== 0);
  const reopened = open.filter((balance) => balance.reopened);
  const owedToA = sumOf(open, (balance) => balance.owedToA);
  const [debtor, creditor] = seenFrom(me.seat, owedToA) > 0 ? [partner, me] : [me, partner];
  const carried =
    balances.length > 1 ? open.filter(({ month }) => month !== monthOf(today)).length : 0;

  return (
    <>
      <Card tinted feature style={styles.card}>
        <HStack justify="center">
          <View style={styles.halo}>
            <Avatar {...debtor} size={52} />
          </View>
          {owedToA === 0 ? (
            <Icon name="checkmark-circle" size={28} color="positive" />
          ) : (
            <HStack gap={4}>
              {DOTS.map((dot) => (
                <View key={dot} style={styles.dot} />
              ))}
              <Icon name="arrow-forward" size={22} color="accent" />
            </HStack>
          )}
          <View style={styles.halo}>
            <Avatar {...creditor} size={52} />
          </View>
        </HStack>
        <VStack accessible testID="balance">
          <Text color="quiet" align="center">
            {whoOwes(couple, owedToA)}
          </Text>
          <Money
            amount={Math.abs(owedToA)}
            currency={ledger.currency}
            variant="hero"
            fits={9}
            align="center"
          />
          {carried > 0 && (
            <Text variant="caption" color="quiet" align="center">
              {t('household.balance.carried', { count: carried })}
            </Text>
          )}
        </VStack>
        {closing && (
          <HStack justify="center">
            <Badge tone="accent" icon="lock-closed" label={t('household.past.closing')} />
          </HStack>
        )}
        <RefusalNotice refusal={settle.refusal} />
        {open.length > 0 && !ledger.archived && (
          <Button
            label={t('household.balance.settle')}
            icon="checkmark-circle"
            busy={settle.pending}
            onPress={() => settle.run(open)}
          />
        )}
        {children}
      </Card>
      {reopened[0] && (
        <Notice
          tone="warning"
          icon="refresh-circle"
          message={t('household.balance.reopened', {
            month: format.month(reopened[0].month, today),
            count: reopened.length,
          })}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { paddingTop: 24 },
  halo: { padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.card },
  dot: { width: 3, height: 3, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
