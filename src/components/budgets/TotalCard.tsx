import { useTranslation } from 'react-i18next';
import { usedFraction, type MonthStanding } from '@/domain/budgets/standing';
import { daysBetween, isWithin } from '@/domain/values/day';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { useToday } from '@/src/hooks/common/useToday';
import { Button, Card, HStack, IconButton, Money, ProgressBar, Text, VStack } from '../common';
import { standingLook } from './standingLook';

interface TotalCardProps {
  month: MonthStanding;
  currency: string;
  /** Left out for a month that has ended. */
  onEdit?(): void;
}

export function TotalCard({ month: { total, spent, range }, currency, onEdit }: TotalCardProps) {
  const { t } = useTranslation();
  const [format, today, { colors }] = [useFormat(), useToday(), useTheme()];

  if (!total) {
    return (
      <Card testID="budget-total" tinted feature>
        <VStack>
          <Text variant="secondary" color="quiet">
            {t('budgets.spentNoBudget')}
          </Text>
          <Money amount={spent} currency={currency} smallDecimals fits={13} />
        </VStack>
        {onEdit && <Button label={t('home.setBudget')} onPress={onEdit} />}
      </Card>
    );
  }

  const { alarm } = standingLook(total);
  const running = isWithin(today, range);
  return (
    <Card testID="budget-total" tinted feature>
      <HStack align="flex-start">
        <VStack grow>
          <Text variant="secondary" color="quiet">
            {t(total.left < 0 ? 'home.over' : running ? 'budgets.leftToSpend' : 'budgets.leftOver')}
          </Text>
          <Money
            amount={Math.abs(total.left)}
            currency={currency}
            color={total.left < 0 ? 'danger' : 'text'}
            smallDecimals
          />
        </VStack>
        {onEdit && <IconButton icon="pencil" label={t('budgets.editMonthly')} onPress={onEdit} />}
      </HStack>
      <ProgressBar
        fraction={usedFraction(total)}
        height={12}
        tint={colors[alarm ?? 'accent']}
        track={colors.tintBorder}
      />
      <HStack justify="space-between" wrap>
        <Text variant="secondary" weight="medium">
          {t('budgets.spentOf', {
            spent: format.money(spent, currency),
            limit: format.money(total.limit, currency, { trim: true }),
          })}
        </Text>
        {running && (
          <Text variant="secondary" color="quiet">
            {t('home.daysToGo', { count: daysBetween(today, range.last) })}
          </Text>
        )}
      </HStack>
    </Card>
  );
}
