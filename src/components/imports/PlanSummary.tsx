import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { spanOf } from '@/domain/csv/preview';
import { MAX_NEW_CATEGORIES } from '@/domain/imports/categories';
import type { ImportPlan } from '@/domain/imports/plan';
import { useFormat } from '@/src/hooks/common/useFormat';
import type { Couple } from '@/src/hooks/household/useCouple';
import { AdaptiveStack, Avatar, Card, Divider, Fact, HStack, Money, Text, VStack } from '../common';

const DIRECTIONS = ['moneyOut', 'moneyIn'] as const;
const COUNTS = ['payments', 'categories', 'alreadyThere', 'skipped'] as const;

export function PlanSummary({ plan, couple }: { plan: ImportPlan; couple: Couple | null }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports.summary' });
  const format = useFormat();
  const span = useMemo(() => spanOf(plan.entries), [plan]);
  const counts = {
    payments: plan.newPayments,
    categories: plan.categories.created.length,
    alreadyThere: plan.alreadyThere,
    skipped: plan.skipped.length,
  };
  const counted = COUNTS.filter((name) => counts[name] > 0);

  return (
    <Card tinted feature testID="import-summary">
      <VStack>
        <Text variant="title">{t('new', { count: plan.entries.length })}</Text>
        {span && (
          <Text variant="secondary" color="quiet">
            {[...new Set([span.first, span.last])]
              .map((day) => format.day(day, 'dated'))
              .join(' – ')}
          </Text>
        )}
      </VStack>
      {plan.totals.map((total) => (
        <AdaptiveStack key={total.currency}>
          {DIRECTIONS.map((direction) => (
            <VStack key={direction} accessible grow>
              <Text variant="caption" color="quiet">
                {t(direction)}
              </Text>
              <Money
                amount={total[direction]}
                currency={total.currency}
                color={total[direction] > 0 ? 'positive' : 'text'}
                variant="section"
                signed
              />
            </VStack>
          ))}
        </AdaptiveStack>
      ))}
      {counted.length > 0 && (
        <>
          <Divider />
          <VStack gap={8}>
            {counted.map((name) => (
              <Fact key={name} label={t(name)} value={t('figure', { figure: counts[name] })} />
            ))}
          </VStack>
        </>
      )}
      {plan.categories.leftOut > 0 && (
        <Text variant="caption" color="warning">
          {t('categoriesLeftOut', { limit: MAX_NEW_CATEGORIES })}
        </Text>
      )}
      {couple && span && (
        <HStack>
          <Avatar {...couple.partner} size={24} />
          <Text variant="secondary" weight="medium">
            {t('shared', { name: couple.partner.name })}
          </Text>
        </HStack>
      )}
    </Card>
  );
}
