import { useTranslation } from 'react-i18next';
import { usedFraction } from '@/domain/budgets/standing';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import type { Review } from '@/src/hooks/review/useReview';
import { ProgressBar, Text, VStack } from '../common';

export function BudgetOutcome({ review: { budget, ledger, period } }: { review: Review }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'review.budget' });
  const [format, { colors }] = [useFormat(), useTheme()];
  if (!budget) return null;
  const over = budget.left < 0;
  return (
    <VStack gap={8} testID="review-budget">
      <ProgressBar
        fraction={usedFraction(budget)}
        tint={over ? colors.danger : colors.accent}
        track={colors.tintBorder}
      />
      <Text variant="secondary" weight="medium" align="center">
        {t(over ? 'over' : period.running ? 'left' : 'under', {
          amount: format.money(Math.abs(budget.left), ledger.currency),
          limit: format.money(budget.limit, ledger.currency, { trim: true }),
        })}
      </Text>
    </VStack>
  );
}
