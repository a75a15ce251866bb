import { getFirestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { fromSnapshot } from '@/domain/records/envelope';
import type { Space } from '@/domain/records/space';
import type { Rule } from '@/domain/recurring/rule';
import { isDue } from '@/domain/recurring/schedule';
import { catchUpRule, latestDayAt } from './catchUpRule';

/** Also how many rules are worked on at once. */
export const RULES_A_PAGE = 50;

async function catchUpFully(space: Space, rule: Rule, now: number) {
  const after = await catchUpRule(space, rule, now);
  const mayOweMore = after.nextDate > rule.nextDate && isDue(after, latestDayAt(now));
  if (mayOweMore) await catchUpFully(space, after, now);
}

async function succeedsWith(document: QueryDocumentSnapshot, now: number): Promise<boolean> {
  try {
    const rule = fromSnapshot<Rule>(document);
    if (rule) await catchUpFully(document.ref.parent.parent?.path as Space, rule, now);
    return true;
  } catch (error) {
    logger.error(`Could not catch up ${document.ref.path}`, error);
    return false;
  }
}

/** Holds one page at a time. It fails, and so is run again, only after trying every rule. */
export async function postDueRules(now: number) {
  const due = getFirestore()
    .collectionGroup('recurringRules')
    .where('active', '==', true)
    .where('nextDate', '<=', latestDayAt(now))
    .orderBy('nextDate')
    .limit(RULES_A_PAGE);

  let failures = 0;
  let { docs: page } = await due.get();
  while (page.length > 0) {
    const outcomes = await Promise.all(page.map((document) => succeedsWith(document, now)));
    failures += outcomes.filter((succeeded) => !succeeded).length;
    ({ docs: page } = await due.startAfter(page.at(-1)).get());
  }
  if (failures > 0) throw new Error(`Recurring rules that could not be caught up: ${failures}`);
}
