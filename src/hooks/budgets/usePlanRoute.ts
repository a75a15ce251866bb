import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { monthSchema } from '@/domain/values/day';
import { idSchema } from '@/domain/values/text';
import { useCurrentLedger } from '../ledger/useLedgers';

export const PLAN_SECTIONS = ['budgets', 'goals', 'recurring', 'netWorth'] as const;

const paramsSchema = z.object({
  section: z.enum(PLAN_SECTIONS).catch('budgets'),
  month: monthSchema.optional().catch(undefined),
  ledger: idSchema.optional().catch(undefined),
});
type Params = Partial<z.infer<typeof paramsSchema>>;

/** What the Plan tab shows. A link may name a ledger, which becomes the current one. */
export function usePlanRoute() {
  const { section, month, ledger } = paramsSchema.parse(useLocalSearchParams());
  const navigation = useNavigation<{ setParams(params: Params): void }>();
  const { choose } = useCurrentLedger();

  useEffect(() => {
    if (!ledger) return;
    choose(ledger);
    navigation.setParams({ ledger: undefined });
  }, [ledger, choose, navigation]);

  return { section, month, show: (params: Params) => navigation.setParams(params) };
}
