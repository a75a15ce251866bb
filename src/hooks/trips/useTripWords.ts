import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Trip } from '@/domain/trips/trip';
import { groupBy } from '@/domain/values/lists';
import { sumOf, type Amount } from '@/domain/values/money';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';
import type { TripView } from './useTripView';

export const tripName = ({ name }: Trip): string => name || translate('trips.unnamed');

export const joinFacts = (facts: (string | false | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

/** The lines that sum a trip up, on its screens and on its share card. */
export function useTripWords({ trip, expenses, balances, pool, total, present }: TripView) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.summary' });
  const [format, today] = [useFormat(), useToday()];
  const money = (amount: Amount) => format.money(amount, trip.currency);

  const days = [...new Set(expenses.map(({ date }) => date))].sort();
  const [first, last] = [days[0], days.at(-1)];
  const dates =
    first &&
    last &&
    (first === last ? format.date(first, today) : format.range({ first, last }, today));

  const shares = balances.flatMap(({ share }) => share || []);
  const even = shares.length > 1 && Math.max(...shares) - Math.min(...shares) <= 1;
  const travellers = balances.filter(
    ({ placeId, share }) => share !== 0 || present.some(({ id }) => id === placeId),
  );

  const foreign = [...groupBy(expenses, ({ currency }) => currency)]
    .filter(([currency]) => currency !== trip.currency)
    .map(([currency, paid]) =>
      format.money(
        sumOf(paid, ({ amount }) => amount),
        currency,
      ),
    );
  const poolState = pool.left === 0 ? 'poolSpent' : pool.left > 0 ? 'poolLeft' : 'poolOver';

  return {
    name: tripName(trip),
    about: joinFacts([dates, t('people', { count: travellers.length })]),
    perPerson: even
      ? t('each', { amount: money(Math.round(total / shares.length)) })
      : t('expenses', { count: expenses.length }),
    foreign: foreign.length > 0 ? t('foreign', { amounts: foreign.join(' + ') }) : '',
    pool:
      pool.putIn > 0 || pool.spent > 0
        ? t(poolState, { putIn: money(pool.putIn), amount: money(Math.abs(pool.left)) })
        : '',
  };
}

/** "You owe $20.10", "You get back $5.00" or "You are all square". */
export function useOwnBalanceWords({ trip, me, netOf }: TripView): string {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.summary' });
  const net = netOf(me.id);
  const amount = useFormat().money(Math.abs(net), trip.currency);
  return net === 0 ? t('square') : t(net > 0 ? 'owed' : 'owing', { amount });
}
