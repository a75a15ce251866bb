import { useBillReminders } from './useBillReminders';
import { useCatchUp } from './useCatchUp';
import { useRulesOfOpenLedgers } from './useRules';

export function useRecurringJobs() {
  const ledgers = useRulesOfOpenLedgers();
  useCatchUp(ledgers);
  useBillReminders(ledgers);
}
