import { useRouter } from 'expo-router';
import { byUrgency } from '@/domain/budgets/standing';
import type { Ledger } from '@/domain/ledger/ledger';
import { useBudgetStanding } from '@/src/hooks/budgets/useBudgetStanding';
import { LimitRow, RING_INSET } from '../budgets/LimitRow';
import { ListCard } from '../common';

const SHOWN = 2;

/** The category limits most in need of attention. */
export function PressingLimits({ ledger }: { ledger: Ledger }) {
  const router = useRouter();
  const pressing = byUrgency(useBudgetStanding(ledger).categories).slice(0, SHOWN);
  if (pressing.length === 0) return null;
  return (
    <ListCard inset={RING_INSET}>
      {pressing.map((row) => (
        <LimitRow
          key={row.category.id}
          {...row}
          currency={ledger.currency}
          onPress={() => router.navigate('/plan?section=budgets')}
        />
      ))}
    </ListCard>
  );
}
