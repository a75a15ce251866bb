import { getFirestore, type Query } from 'firebase-admin/firestore';
import { converterOver, rateTableSchema, type Converter, type RateTable } from '@/domain/fx/rates';
import type { Day } from '@/domain/values/day';
import bundled from './bundledRates.json';

/** One document for each day on which rates were published, named by that day. */
export const rateDocuments = () => getFirestore().collection('fxRates');

async function firstOf(query: Query): Promise<RateTable | undefined> {
  const [found] = (await query.limit(1).get()).docs;
  return found && rateTableSchema.parse(found.data());
}

/** Files the bundled table under its own date, so that it outlives the next refresh. */
async function publishBundled() {
  const document = rateDocuments().doc(bundled.date);
  if (!(await document.get()).exists) await document.set(bundled);
}

/** For each day, the newest table dated on or before it, or else the oldest. One read a table. */
export async function tablesFor(days: readonly Day[]): Promise<RateTable[]> {
  if (days.length > 0) await publishBundled();
  const tables: RateTable[] = [];
  for (const day of [...new Set(days)].sort().reverse()) {
    const previous = tables.at(-1);
    if (previous && previous.date <= day) continue;
    const table =
      (await firstOf(rateDocuments().where('date', '<=', day).orderBy('date', 'desc'))) ??
      (await firstOf(rateDocuments().orderBy('date'))) ??
      bundled;
    if (table.date !== previous?.date) tables.push(table);
    if (table.date > day) break;
  }
  return tables;
}

/** Converts amounts dated on any of the given days. Call it outside a transaction. */
export async function converterFor(days: readonly Day[]): Promise<Converter> {
  return converterOver(await tablesFor(days));
}
