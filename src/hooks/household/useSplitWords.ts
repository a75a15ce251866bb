import { useTranslation } from 'react-i18next';
import { sharedTotalsOf, type SharedCost } from '@/domain/household/balance';
import { partFor, WHOLE_SHARE, type Split } from '@/domain/household/split';
import { useFormat } from '../common/useFormat';
import type { Couple, Partner } from './useCouple';

/** "60 / 40", with the reader's own share first. Seat A's is rounded, so both phones agree. */
function ratio({ me, partner }: Couple, { shareA }: Split): string {
  const percentA = Math.round(shareA / 100);
  return [me, partner].map(({ seat }) => partFor(seat, percentA, 100)).join(' / ');
}

export function useSplitWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const percentOf = ({ seat }: Partner, { shareA }: Split) =>
    format.percent(partFor(seat, shareA, WHOLE_SHARE) / WHOLE_SHARE, 2);

  return {
    ratio,

    name: (couple: Couple, split: Split): string =>
      split.mode === 'income'
        ? t('household.split.byIncome', {
            mine: percentOf(couple.me, split),
            theirs: percentOf(couple.partner, split),
          })
        : ratio(couple, split),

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
