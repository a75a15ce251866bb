import { randomUUID } from 'node:crypto';
import { entryFields } from '@/dev/seed/entryFields';
import { addEntries, changeRecord } from '@/dev/seed/records';
import { MAX_NOTE_LENGTH } from '@/domain/ledger/entry';
import { ROOT } from '@/domain/records/space';
import {
  addWorld,
  BOTH,
  canWrite,
  checkAccess,
  OWNER,
  PRIVATE,
  SHARED,
  type Sample,
} from './support';

const entryIn = (author, ledger, changes = {}): Sample => ({
  space: ledger.space,
  collection: 'entries',
  id: randomUUID(),
  fields: entryFields(author, ledger, { cost: '12.50', date: '2027-01-31', ...changes }),
});

checkAccess('users/entries', ({ owner }) => entryIn(owner, owner.personal), PRIVATE);
checkAccess('households/entries', ({ owner, household }) => entryIn(owner, household), SHARED);
checkAccess(
  'households/supersededEdits',
  async ({ owner, household }) => {
    const [{ id: entryId }] = await addEntries(owner, household, [{ cost: '30' }]);
    const sample = entryIn(owner, household);
    return { ...sample, fields: { ...sample.fields, entryId } };
  },
  { read: BOTH, create: OWNER },
);

it.each([
  ['an expense that adds money', { amount: 1250, amountHome: 1250 }],
  ['income that takes money', { kind: 'income', amount: -1250, amountHome: -1250 }],
  ['a foreign amount that was never converted', { currency: 'JPY' }],
  ['a day that its month lacks, which no list would show', { date: '2027-02-31' }],
  ['no amount', { amount: 0, amountHome: 0 }],
  ['a converted amount that differs in the ledger’s own currency', { amountHome: -9999 }],
  ['another ledger’s category', { categoryId: 'studio_other' }],
  ['a ledger that does not exist', { ledgerId: 'studio', categoryId: 'studio_other' }],
  ['an import that was never opened', { importId: 'made-up' }],
  ['a share above the whole', { paidBy: 'a', split: { mode: 'percent', shareA: 10_001 } }],
  ['an exact share above the amount', { paidBy: 'a', split: { mode: 'exact', shareA: 1251 } }],
  ['a payer with no split', { paidBy: 'a', split: null }],
])('refuses an entry with %s', async (_, changes) => {
  const { owner, household } = await addWorld();
  expect(await canWrite(owner, entryIn(owner, owner.personal, changes))).toBe(false);
  expect(await canWrite(owner, entryIn(owner, household, changes))).toBe(false);
});

it('takes the fullest entry that the form allows, and an edit of it', async () => {
  const { owner, household } = await addWorld();
  const sample = entryIn(owner, household, {
    note: '🍣'.repeat(MAX_NOTE_LENGTH),
    currency: 'JPY',
    rateDate: '2027-01-30',
    rateSource: 'table',
    recurringId: 'rent',
    receiptPath: 'photo.jpg',
    split: { mode: 'exact', shareA: 1250 },
  });
  expect([await canWrite(owner, sample), await canWrite(owner, sample, { deleted: true })]).toEqual(
    [true, true],
  );
});

it('refuses an entry filed under another month, and a private tombstone with content', async () => {
  const { owner } = await addWorld();
  for (const tamper of [{ months: ['2027-02'] }, { months: [] }, { deletedAt: 5 }]) {
    expect(await canWrite(owner, entryIn(owner, owner.personal), { tamper })).toBe(false);
  }
});

it('refuses to re-date a shared entry without naming the month that it has to leave', async () => {
  const { owner, household } = await addWorld();
  const sample = entryIn(owner, household);
  const moved = { ...sample, fields: { ...sample.fields, date: '2028-02-29' } };
  expect([
    await canWrite(owner, sample),
    await canWrite(owner, moved, { tamper: { months: ['2028-02'] } }),
    await canWrite(owner, moved),
  ]).toEqual([true, false, true]);
});

it('refuses entries in an archived ledger or an ended household', async () => {
  const { owner, household } = await addWorld();
  await changeRecord(owner.space, 'ledgers', 'personal', { archived: true });
  await changeRecord(ROOT, 'households', household.id, { status: 'ended' });
  expect(await canWrite(owner, entryIn(owner, owner.personal))).toBe(false);
  expect(await canWrite(owner, entryIn(owner, household))).toBe(false);
});
