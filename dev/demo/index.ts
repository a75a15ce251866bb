import { readdirSync } from 'node:fs';
import path from 'node:path';
import { getAuth } from 'firebase-admin/auth';
import { addMonths, dayAt, monthOf, monthsOf, type Day, type Month } from '@/domain/values/day';
import { addPerson, link, type SeededCouple } from '../seed/people';

export interface Demo extends SeededCouple {
  today: Day;
  /** Oldest first, ending with this one. */
  months: Month[];
}

/** Runs each file in history/, in the order of their names. */
export async function addHistory(couple: SeededCouple, monthsBack = 6) {
  const today = dayAt(Date.now());
  const months = monthsOf({ first: `${addMonths(monthOf(today), -monthsBack)}-01`, last: today });
  const folder = path.join(__dirname, 'history');
  for (const file of readdirSync(folder).sort()) {
    const { add } = module.require(path.join(folder, file)) as { add(demo: Demo): Promise<void> };
    await add({ ...couple, today, months });
  }
}

/** Adds Maya and Theo with half a year behind them, unless an earlier run did. */
export async function addDemoCouple() {
  const { users } = await getAuth().getUsers([{ uid: 'maya' }, { uid: 'theo' }]);
  if (users.length > 0) return;
  const maya = await addPerson('Maya', { id: 'maya' });
  const theo = await addPerson('Theo', { id: 'theo' });
  await addHistory({ maya, theo, household: await link(maya, theo) });
}
