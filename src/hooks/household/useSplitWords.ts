import { useTranslation } from 'react-i18next';
import { sharedTotalsOf, type SharedCost } from '@/domain/household/balance';
import { partFor, WHOLE_SHARE, type Split } from '@/domain/household/split';
import { useFormat } from '../common/useFormat';
import type { Couple } from './useCouple';

export function useSplitWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    /** "60 / 40", with the reader's own share first. */
    ratio({ me }: Couple, { shareA }: Split): string {
      const mine = Math.round(partFor(me.seat, shareA, WHOLE_SHARE) / 100);
      return `${mine} / ${100 - mine}`;
    },

    shares({ me, partner, ledger }: Couple, cost: SharedCost): string {
      if (cost.paidBy === 'joint') return t('household.split.jointHint');
      const { share } = sharedTotalsOf([cost]);
      return t('household.split.shares', {
        mine: format.money(Math.abs(share[me.seat]), ledger.currency),
        theirs: format.money(Math.abs(share[partner.seat]), ledger.currency),
        name: partner.name,
      });
    },
  };
}
