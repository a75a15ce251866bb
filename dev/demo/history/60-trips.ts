import { changeTripCall } from '@/domain/trips/calls';
import { addDays } from '@/domain/values/day';
import type { Demo } from '..';
import { server } from '../../seed/server';
import { addTrip } from '../../seed/trips';

async function addSettledWeekend({ maya, theo, today }: Demo) {
  const trip = await addTrip(maya, { name: 'Lake weekend', members: [theo], guests: ['Noor'] });
  const date = addDays(today, -96);
  await trip.spend([
    { title: 'Cabin', amount: '420', payer: 'Noor', date },
    { title: 'Groceries', amount: '96', payer: maya.name, date },
    { title: 'Canoe hire', amount: '54', payer: theo.name, date: addDays(date, 1) },
  ]);
  await trip.repay(theo.name, 'Noor', '136');
  await trip.repay(maya.name, 'Noor', '94');
  await server.call(maya, changeTripCall, { tripId: trip.id, change: { action: 'settle' } });
}

async function addTokyo({ maya, theo, today }: Demo) {
  const trip = await addTrip(theo, { name: 'Tokyo', members: [maya], guests: ['Priya', 'Jonas'] });
  const onDay = (day: number) => ({
    in: ['JPY', '0.0067'] as const,
    date: addDays(today, day - 12),
  });
  await trip.putIn(trip.names, { amount: '20000', ...onDay(0) });
  await trip.spend([
    { title: 'Airport train', amount: '12280', ...onDay(0) },
    { title: 'Ramen in Shinjuku', amount: '5600', ...onDay(1) },
    { title: 'Fish market breakfast', amount: '14800', ...onDay(2) },
    { title: 'Day trip to Hakone', amount: '55000', payer: theo.name, ...onDay(3) },
    { title: 'Karaoke', amount: '10000', payer: 'Jonas', ...onDay(5) },
    { title: 'Farewell dinner', amount: '39320', ...onDay(7) },
  ]);
  await trip.spend(
    [
      { title: 'Apartment in Asakusa', amount: '168000', payer: maya.name, ...onDay(0) },
      { title: 'Museum tickets', amount: '15000', payer: 'Priya', ...onDay(4) },
      {
        title: 'Tea ceremony',
        amount: '9000',
        payer: maya.name,
        among: [maya.name, 'Priya'],
        ...onDay(7),
      },
    ],
    maya,
  );
}

export async function add(demo: Demo) {
  await addSettledWeekend(demo);
  await addTokyo(demo);
}
