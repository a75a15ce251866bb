import { getFirestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { fromSnapshot } from '@/domain/records/envelope';
import type { Space } from '@/domain/records/space';
import type { Rule } from '@/domain/recurring/rule';
import { catchUpRule, latestDayAt } from './catchUpRule';

/** Also how many rules are worked on at once. */
export const RULES_A_PAGE = 50;

async function succeedsWith(document: QueryDocumentSnapshot, now: number): Promise<boolean> {
  try {
    const rule = fromSnapshot<Rule>(document);
    if (rule) await catchUpRule(document.ref.parent.parent?.path as Space, rule, now);
    return true;
  } catch (error) {
    logger.error(`Could not catch up ${document.ref.path}`, error);
    return false;
  }
}

/**
 * Holds one page at a time. A rule that is still due after its step has moved further down the
 * order, so a later page meets it again. It fails, and so is run again, only after trying them all.
 */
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
