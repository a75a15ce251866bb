import { useMemo } from 'react';
import type { Profile } from '@/domain/account/collections';
import { changeMembershipCall } from '@/domain/household/calls';
import { ROOT } from '@/domain/records/space';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useRecords } from '../records/useRecords';
import { useProfile, useUpdateProfile } from '../session/useProfile';
import { useSync } from '../session/useSession';
import type { Couple } from './useCouple';

/** The one that ended last comes first. */
export function usePastHouseholds() {
  const households = useRecords(ROOT, 'households');
  return useMemo(
    () =>
      households
        .filter(({ status }) => status === 'ended')
        .sort((a, b) => b.createdAt - a.createdAt),
    [households],
  );
}

export function useUnlink({ household }: Couple, onUnlinked: () => void) {
  const [call, sync] = [useCaller(), useSync()];
  return useAction(async () => {
    await sync.allSent();
    await call(changeMembershipCall, { householdId: household.id, action: 'unlink' });
    onUnlinked();
  });
}

export const hasConsented = (couple: Couple | null): boolean =>
  !!couple?.household.incomeConsent[couple.me.seat];

/** What a split by income still needs, or null when it has everything. */
export function useIncomeGap(couple: Couple) {
  const { monthlyIncome } = useProfile();
  const { incomeShareA, incomeConsent } = couple.household;
  if (incomeShareA !== null) return null;
  if (!monthlyIncome) return { from: 'me', needs: 'income' } as const;
  if (!hasConsented(couple)) return { from: 'me', needs: 'consent' } as const;
  const needs = incomeConsent[couple.partner.seat] ? 'income' : 'consent';
  return { from: 'partner', needs } as const;
}

export function useSaveIncome(couple: Couple | null, onSaved: () => void) {
  const [call, sync, updateProfile] = [useCaller(), useSync(), useUpdateProfile()];
  const tellServer = (action: 'consent' | 'withdraw') =>
    couple && call(changeMembershipCall, { householdId: couple.household.id, action });

  // In this order, the ratio never shows an income that the person did not agree to have used.
  return useAction(async (wanted: { income: Profile['monthlyIncome']; agreed: boolean }) => {
    if (!wanted.agreed && hasConsented(couple)) await tellServer('withdraw');
    await updateProfile({ monthlyIncome: wanted.income });
    if (wanted.agreed && !hasConsented(couple)) {
      await sync.allSent();
      await tellServer('consent');
    }
    onSaved();
  });
}
