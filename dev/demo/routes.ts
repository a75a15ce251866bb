import { isLive } from '@/domain/records/envelope';
import { dayAt, monthOf } from '@/domain/values/day';
import { readStanding } from '@/functions/src/account/standing';
import { records } from '@/functions/src/platform/records';
import type { Person, SeededLedger } from '../seed/people';

const PLAIN = `
  / /ledger /together /me /entry /scan /join /unsent /notices /income /upgrade /theme /widgets
  /templates /merchant-rules /shortcuts /ledgers /ledgers/new /ledgers/personal
  /ledgers/personal/entries /categories /categories/edit /goal-form /net-worth-account /countdown
  /trips /trips/new /together/household /together/activity /together/entries /nowhere
  /import /export /review /review/card /vault /vault/gift /sign-in-methods /email /delete-account
  /legal/privacy /legal/terms /legal/licences
`;

/** A link to every screen behind the sign-in, onto whatever records a person has. */
export async function linksFor(person: Person, household?: SeededLedger): Promise<string[]> {
  const { id: ledger, space } = household ?? person.personal;
  const trip = (await readStanding(person.id)).tripIds.at(-1);
  const [goal] = await records(person.space, 'goals').list();
  const entries = await records(space, 'entries').list((all) =>
    all.orderBy('date', 'desc').limit(200),
  );
  const partners = entries.filter(isLive).find(({ ownerId }) => ownerId !== person.id);
  const month = monthOf(dayAt(Date.now()));
  const each = (path: string, values: string) => values.split(' ').map((value) => path + value);

  return [
    ...PLAIN.trim().split(/\s+/),
    ...each('/plan?section=', 'budgets goals recurring netWorth'),
    ...each('/together/space?tab=', household ? 'shopping todo countdowns wishlist' : 'shopping'),
    ...each(`/trips/${trip}`, trip ? ' /expense /contribution /repayment /settlement /card' : ''),
    `/insights?ledger=${ledger}`,
    `/insights/entries?ledger=${ledger}&range=${month}-01_${month}-28`,
    `/upcoming?ledger=${ledger}`,
    `/recurring-rule?ledger=${ledger}`,
    `/goal?id=${goal?.id}`,
    `/together/past?id=${ledger}`,
    `/suggest-fix?entry=${partners?.id}&month=${monthOf(partners?.date ?? '')}`,
  ];
}
