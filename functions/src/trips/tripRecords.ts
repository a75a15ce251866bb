import type { Transaction } from 'firebase-admin/firestore';
import { isLive } from '@/domain/records/envelope';
import { ROOT, tripSpace } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import { balancesOf } from '@/domain/trips/balances';
import { placeOfUser, type Trip } from '@/domain/trips/trip';
import { records } from '../platform/records';

export const trips = () => records(ROOT, 'trips');

/** A trip and the caller's place on it. A stranger cannot tell whether it exists. */
export async function readOwnTrip(transaction: Transaction, tripId: string, userId: string) {
  const trip = await trips().get(tripId, transaction);
  const me = trip && placeOfUser(trip, userId);
  if (!trip || !me) throw new Refusal('notAllowed');
  return { trip, me };
}

export function requireActive({ status }: Trip) {
  if (status !== 'active') throw new Refusal('tripClosed');
}

export async function readSums(transaction: Transaction, trip: Trip) {
  const space = tripSpace(trip.id);
  const [expenses, contributions, repayments] = await Promise.all([
    records(space, 'tripExpenses').list(undefined, transaction),
    records(space, 'poolContributions').list(undefined, transaction),
    records(space, 'repayments').list(undefined, transaction),
  ]);
  return balancesOf({
    ...trip,
    expenses: expenses.filter(isLive),
    contributions: contributions.filter(isLive),
    repayments: repayments.filter(isLive),
  });
}

/** The active trips that count against a person's free limit. */
export async function countOpenedBy(transaction: Transaction, userId: string) {
  const theirs = await trips().list(
    (all) => all.where('memberIds', 'array-contains', userId).where('status', '==', 'active'),
    transaction,
  );
  return theirs.filter(({ places, openedBy }) =>
    places.some((place) => place.id === openedBy && place.userId === userId),
  ).length;
}
