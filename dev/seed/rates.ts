import Big from 'big.js';
import type { Day } from '@/domain/values/day';
import { rateDocuments, tablesFor } from '@/functions/src/fx/rates';
import { transact } from '@/functions/src/platform/records';
import './server';

/** Publishes a day's table with some currencies set to a value in dollars: `{ JPY: '0.0067' }`. */
export async function publishRates(date: Day, inDollars: Record<string, string>) {
  const [inForce] = await tablesFor([date]);
  const rates = Object.fromEntries(
    Object.entries(inDollars).map(([code, value]) => [code, new Big(1).div(value).toFixed()]),
  );
  const document = rateDocuments().doc(date);
  await transact(async (transaction) => {
    const held = (await transaction.get(document)).data() ?? inForce;
    transaction.set(document, { date, base: 'USD', rates: { ...held?.rates, ...rates } });
  });
}
