import { t } from 'i18next';
import { useMemo } from 'react';
import { seatOf, type Household } from '@/domain/household/household';
import {
  DEFAULT_SPLIT_SETTING,
  otherSeat,
  splitFor,
  type Seat,
  type Split,
  type SplitSetting,
} from '@/domain/household/split';
import type { Hue } from '@/domain/ledger/category';
import { householdLedger, type Ledger } from '@/domain/ledger/ledger';
import { ONLY } from '@/domain/records/envelope';
import { householdSpace, ROOT } from '@/domain/records/space';
import { useRecord } from '../records/useRecords';
import { useStanding } from '../session/useProfile';
import { useUserId } from '../session/useSession';

export interface Partner {
  seat: Seat;
  name: string;
  hue: Hue;
}

/** A household, as one of its two people sees it. */
export interface Couple {
  household: Household;
  ledger: Ledger;
  me: Partner;
  partner: Partner;
  setting: SplitSetting;
  /** What a new entry starts with. */
  defaultSplit: Split;
}

export const personIn = ({ me, partner }: Couple, seat: Seat): Partner =>
  seat === me.seat ? me : partner;

/** "You", or the partner's name. */
export const nameIn = ({ me, partner }: Couple, seat: Seat): string =>
  seat === me.seat ? t('common.you') : partner.name;

/** Any ledger's id may be given, since a household's ledger has the household's id. */
export function useCouple(householdId: string | null | undefined): Couple | null {
  const userId = useUserId();
  const household = useRecord(ROOT, 'households', householdId);
  const setting =
    useRecord(household && householdSpace(household.id), 'splitSetting', ONLY) ??
    DEFAULT_SPLIT_SETTING;

  return useMemo(() => {
    if (!household) return null;
    const mySeat = seatOf(household, userId);
    const inSeat = (seat: Seat, hue: Hue) => ({
      seat,
      hue,
      name: household.seats[seat].name || t('household.formerPartner'),
    });
    return {
      household,
      ledger: householdLedger(household),
      me: inSeat(mySeat, 'blue'),
      partner: inSeat(otherSeat(mySeat), 'pink'),
      setting,
      defaultSplit: splitFor(setting, household.incomeShareA),
    };
  }, [household, setting, userId]);
}

export const useCurrentCouple = (): Couple | null => useCouple(useStanding().householdId);
