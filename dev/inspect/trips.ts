import { z } from 'zod';
import { balancesOf } from '@/domain/trips/balances';
import { planOf } from '@/domain/trips/settlement';
import { MAX_TRIP_PEOPLE } from '@/domain/trips/trip';
import { currencySchema, decimalsOf } from '@/domain/values/currency';
import { fromDecimal, MAX_AMOUNT, toDecimal } from '@/domain/values/money';
import { readJsonLines } from './jsonLines';

const namesSchema = z
  .array(z.string())
  .min(1)
  .max(MAX_TRIP_PEOPLE, `A trip holds up to ${MAX_TRIP_PEOPLE} people`)
  .refine((names) => new Set(names).size === names.length, 'A name is listed twice');

const expenseSchema = z.object({
  payer: z.string(),
  amount: z
    .string()
    .regex(/^\d+(\.\d+)?$/, { error: 'Expected an amount like "19.00"', abort: true }),
  participants: namesSchema,
});

const tripSchema = z
  .object({ currency: currencySchema, members: namesSchema, expenses: z.array(expenseSchema) })
  .superRefine(({ currency, members, expenses }, context) => {
    expenses.forEach(({ payer, amount, participants }, index) => {
      const refuse = (message: string) =>
        context.addIssue({ code: 'custom', message, path: ['expenses', index] });
      const stranger = [payer, ...participants].find((name) => !members.includes(name));
      const decimals = amount.split('.')[1]?.replace(/0+$/, '') ?? '';
      if (stranger !== undefined) refuse(`"${stranger}" is not among the members`);
      if (decimals.length > decimalsOf(currency)) refuse(`Too many decimals for ${currency}`);
      if (fromDecimal(amount, currency) > MAX_AMOUNT) refuse('The amount is too large');
    });
  });

function settle({ currency, members, expenses }: z.infer<typeof tripSchema>) {
  const { balances } = balancesOf({
    places: members.map((id) => ({ id, kind: 'member', keptRemainder: 0 })),
    poolHolder: '',
    contributions: [],
    repayments: [],
    expenses: expenses.map((expense, index) => {
      const amount = fromDecimal(expense.amount, currency);
      return {
        ...expense,
        id: `${index}`,
        date: '',
        amount,
        currency,
        amountHome: amount,
        shares: [],
      };
    }),
  });
  return {
    nets: Object.fromEntries(
      balances.map(({ placeId, net }) => [placeId, toDecimal(net, currency)]),
    ),
    transfers: planOf(balances, []).map(({ from, to, amount }) => ({
      from,
      to,
      amount: toDecimal(amount, currency),
    })),
  };
}

/** Prints the nets and the fewest transfers of each trip in a JSON Lines file. */
export async function inspectTrips([file, ...extra]: string[]): Promise<void> {
  if (!file || extra.length > 0) throw new Error('Usage: npm run -s inspect -- trips FILE.jsonl');
  for (const trip of await readJsonLines(file, tripSchema, '{currency, members, expenses}')) {
    console.log(JSON.stringify(settle(trip)));
  }
}
