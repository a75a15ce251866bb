import { allowanceIn, type Allowance } from '@/domain/budgets/allowance';
import type { LimitStanding } from '@/domain/budgets/standing';
import { thresholdReached, THRESHOLDS } from '@/domain/budgets/thresholds';
import { budgetMonthOf } from '@/domain/ledger/budgetMonth';
import { indexCategories, type CategoryIndex } from '@/domain/ledger/category';
import type { EntryFields } from '@/domain/ledger/entry';
import { householdLedger, privateLedger, type Ledger } from '@/domain/ledger/ledger';
import { noticeIdOf } from '@/domain/notices/notice';
import { isLive } from '@/domain/records/envelope';
import { kindOfSpace, ROOT, userSpace, type Space } from '@/domain/records/space';
import { addDays, dayAt, isWithin } from '@/domain/values/day';
import type { PushSender } from '../notices/push';
import type { Clock } from '../platform/clock';
import { records } from '../platform/records';
import { readLimitStanding } from './spending';

export interface BudgetServices extends Clock {
  push: PushSender;
}

type Touched = Pick<EntryFields, 'date' | 'categoryId'>;

interface Audience {
  ledger: Ledger;
  userIds: string[];
}

async function readAudience(space: Space, ledgerId: string): Promise<Audience | undefined> {
  if (kindOfSpace(space) === 'households') {
    const household = await records(ROOT, 'households').get(ledgerId);
    return household && { ledger: householdLedger(household), userIds: household.memberIds };
  }
  const own = await records(space, 'ledgers').get(ledgerId);
  return own && isLive(own) ? { ledger: privateLedger(own), userIds: [own.ownerId] } : undefined;
}

const bearsOn = ({ categoryId, range, earlier }: Allowance, entry: Touched, index: CategoryIndex) =>
  (!categoryId || categoryId === index.resolveId(entry.categoryId)) &&
  isWithin(entry.date, { first: (earlier?.range ?? range).first, last: range.last });

async function alert(
  services: BudgetServices,
  { ledger, userIds }: Audience,
  { categoryId, range, spent, limit }: LimitStanding,
) {
  const threshold = thresholdReached({ spent, limit });
  if (!threshold) return;
  const { id: ledgerId, currency } = ledger;
  const notice = { ledgerId, categoryId, range, threshold, spent, limit, currency };
  const payload = { ...notice, id: noticeIdOf(notice, threshold), createdAt: services.now() };
  // Someone told of 100% is not told of 80% when a refund takes them back down.
  const sufficient = THRESHOLDS.filter((each) => each >= threshold);

  await Promise.all(
    userIds.map(async (userId) => {
      const notices = records(userSpace(userId), 'notices');
      const told = await Promise.all(
        sufficient.map((each) => notices.get(noticeIdOf(notice, each))),
      );
      if (!told.some(Boolean)) await services.push.send(userId, payload);
    }),
  );
}

/**
 * Alerts a ledger's people to each limit that has reached a new threshold this month. It is safe
 * to repeat. Given the versions of the entries that changed, it sums only the limits they bear on.
 */
export async function checkBudgets(
  services: BudgetServices,
  space: Space,
  ledgerId: string,
  touched?: readonly Touched[],
): Promise<void> {
  const listOwn = <Name extends 'budgets' | 'categories'>(collection: Name) =>
    records(space, collection).list((all) => all.where('ledgerId', '==', ledgerId));

  const budgets = await listOwn('budgets');
  if (budgets.length === 0) return;
  const [audience, categories] = await Promise.all([
    readAudience(space, ledgerId),
    budgets.some(({ categoryId }) => categoryId) ? listOwn('categories') : [],
  ]);
  if (!audience || audience.ledger.archived) return;

  const { ledger } = audience;
  const index = indexCategories(categories, ledgerId);
  const today = dayAt(services.now(), ledger.timeZone);
  // A phone to the east of the ledger's time zone starts a new month up to a day sooner.
  const ahead = touched?.filter(({ date }) => date === addDays(today, 1)) ?? [];
  const days = [today, ...ahead.map(({ date }) => date)];
  const scopes = [null, ...index.list.map(({ id }) => id)];

  await Promise.all(
    [...new Set(days.map((day) => budgetMonthOf(day, ledger)))]
      .flatMap((month) => scopes.flatMap((id) => allowanceIn(budgets, ledger, id, month) ?? []))
      .filter((allowance) => touched?.some((entry) => bearsOn(allowance, entry, index)) ?? true)
      .map(async (allowance) =>
        alert(services, audience, await readLimitStanding(ledger, categories, allowance)),
      ),
  );
}
