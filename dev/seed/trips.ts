import { randomUUID } from 'node:crypto';
import { createInviteCall, redeemInviteCall } from '@/domain/invites/calls';
import { tripSpace } from '@/domain/records/space';
import { changeTripCall } from '@/domain/trips/calls';
import { placeIdAt } from '@/domain/trips/trip';
import { convert, unconverted } from '@/domain/values/conversion';
import { dayAt, type Day } from '@/domain/values/day';
import { fromDecimal } from '@/domain/values/money';
import type { Person } from './people';
import { addRecords } from './records';
import { server } from './server';

const HOME = 'USD';

interface PaymentSketch {
  amount: string;
  /** A foreign currency and its rate. */
  in?: readonly [currency: string, rate: string];
  date?: Day;
}

/** People go by name. With no payer the pool pays, and with no `among` everyone shares. */
interface ExpenseSketch extends PaymentSketch {
  title?: string;
  payer?: string;
  among?: string[];
}

function paymentFields({ amount: decimal, in: foreign, date = dayAt(Date.now()) }: PaymentSketch) {
  if (!foreign) return { ...unconverted(fromDecimal(decimal, HOME), HOME), date };
  const [currency, fxRate] = foreign;
  const amount = fromDecimal(decimal, currency);
  const amountHome = convert(amount, currency, HOME, fxRate);
  return {
    amount,
    currency,
    amountHome,
    fxRate,
    rateDate: null,
    rateSource: 'typed' as const,
    date,
  };
}

interface TripOptions {
  id?: string;
  name?: string;
  guests?: string[];
  members?: Person[];
}

/** A trip in USD. Its places run organiser, members, guests. */
export async function addTrip(
  organiser: Person,
  { id = randomUUID(), name = 'Tokyo', guests = [], members = [] }: TripOptions = {},
) {
  const others = [...members.map((member) => member.name), ...guests];
  const names = [organiser.name, ...others];
  const placeOf = (person: string) => placeIdAt(names.indexOf(person));
  const space = tripSpace(id);

  await server.call(organiser, changeTripCall, {
    tripId: id,
    change: { action: 'create', name, currency: HOME, guests: others },
  });
  for (const member of members) {
    const target = { kind: 'trip', tripId: id, placeId: placeOf(member.name) } as const;
    const { code } = await server.call(organiser, createInviteCall, target);
    await server.call(member, redeemInviteCall, { code });
  }

  const expenseFields = ({ title = '', payer, among = names, ...payment }: ExpenseSketch) => ({
    ...paymentFields(payment),
    title,
    payer: payer ? placeOf(payer) : null,
    participants: among.map(placeOf),
    shareMode: 'equal' as const,
    shares: [],
  });
  const contributionFields = (from: string, payment: PaymentSketch) => ({
    ...paymentFields(payment),
    from: placeOf(from),
  });

  return {
    id,
    space,
    names,
    placeOf,
    expenseFields,
    contributionFields,
    spend: (sketches: ExpenseSketch[], author = organiser) =>
      addRecords(author, space, 'tripExpenses', sketches.map(expenseFields)),
    putIn: (from: string[], payment: PaymentSketch) =>
      addRecords(
        organiser,
        space,
        'poolContributions',
        from.map((person) => contributionFields(person, payment)),
      ),
    repay: (from: string, to: string, amount: string) =>
      addRecords(organiser, space, 'repayments', [
        { from: placeOf(from), to: placeOf(to), amount: fromDecimal(amount, HOME), sequence: 1 },
      ]),
  };
}
