import { templateFields } from '@/dev/seed/capture';
import { addWorld, canWrite, checkAccess, PRIVATE } from './support';

const bread = (ledger) => templateFields(ledger, ['Bread', 'groceries', '6.50']);
const rule = { match: 'uber', categoryId: 'personal_fun', categoryName: 'Fun', order: 0 };

checkAccess(
  'users/templates',
  ({ owner, household }) => ({ space: owner.space, id: 'bread', fields: bread(household) }),
  PRIVATE,
);
checkAccess(
  'users/merchantRules',
  ({ owner }) => ({ space: owner.space, id: 'uber', fields: rule }),
  PRIVATE,
);

it('refuses a template whose category belongs to another ledger', async () => {
  const { owner, household } = await addWorld();
  const fields = { ...bread(household), categoryId: 'personal_groceries' };
  const sample = { space: owner.space, collection: 'templates', id: 'bread', fields } as const;
  expect(await canWrite(owner, sample)).toBe(false);
});
