import { server } from '@/dev/seed/server';
import { createInviteCall, redeemInviteCall } from '@/domain/invites/calls';
import { changeTripCall } from '@/domain/trips/calls';
import { readStanding } from '@/functions/src/account/standing';
import { transact } from '@/functions/src/platform/records';
import { readSums, trips } from '@/functions/src/trips/tripRecords';
import { outcomeOf } from './support';

export const change = (person, { id: tripId }, action: string, details = {}) =>
  outcomeOf(
    server.call(person, changeTripCall, { tripId, change: { action, ...details } as never }),
  );

export const codeFor = async (person, { id: tripId }, placeId = null) =>
  (await server.call(person, createInviteCall, { kind: 'trip', tripId, placeId })).code;

export const join = (person, code: string) =>
  outcomeOf(server.call(person, redeemInviteCall, { code }));

export const stored = ({ id }) => trips().get(id);

export const tripIdsOf = async ({ id }) => (await readStanding(id)).tripIds;

export async function netsOf(trip) {
  const { balances } = await transact(async (transaction) =>
    readSums(transaction, await stored(trip)),
  );
  return balances.map(({ net }) => net);
}
