import { checkAccess, OWNER } from './support';

const notice = {
  ledgerId: 'personal',
  categoryId: null,
  range: { first: '2027-01-01', last: '2027-01-31' },
  threshold: 80,
  spent: 40_000,
  limit: 50_000,
  currency: 'USD',
};

checkAccess(
  'users/notices',
  ({ owner }) => ({ space: owner.space, id: 'personal_2027-01-01_80', fields: notice }),
  { read: OWNER },
);
