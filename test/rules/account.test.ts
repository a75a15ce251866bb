import { NEW_STANDING, newProfile } from '@/domain/account/collections';
import { ONLY } from '@/domain/records/envelope';
import { userSpace } from '@/domain/records/space';
import { canWrite, checkAccess, OWNER } from './support';

const streak = { days: 3, lastLogDate: '2027-01-31' };
const only =
  (fields) =>
  ({ owner }) => ({ space: owner.space, id: ONLY, fields });

checkAccess('users/profile', only(newProfile('Maya', 'USD')), { read: OWNER, update: OWNER });
checkAccess('users/standing', only({ ...NEW_STANDING, plusLifetime: true }), { read: OWNER });
checkAccess('users/streak', only(streak), { read: OWNER, create: OWNER, update: OWNER });
checkAccess('users/readMarks', only({ readUpTo: 5 }), {
  read: OWNER,
  create: OWNER,
  update: OWNER,
});

it('takes no writes for an account that does not exist', async () => {
  const sample = {
    space: userSpace('gone'),
    collection: 'streak',
    id: ONLY,
    fields: streak,
  } as const;
  expect(await canWrite({ id: 'gone' }, sample)).toBe(false);
});
