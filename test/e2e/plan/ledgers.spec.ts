import { addBudgets, addSubLedger } from '@/dev/seed/budgets';
import { addEntries, addPerson, expect, test } from '../support';

test('categories are added, renamed, ordered, and deleted with a move', async ({ openPhone }) => {
  const maya = await addPerson('Maya');
  await addEntries(maya, maya.personal, [
    { cost: '30', category: 'fun' },
    { cost: '12', category: 'dining' },
  ]);
  await addBudgets(maya, maya.personal, [
    { limit: '50', category: 'fun' },
    { limit: '200', category: 'dining' },
  ]);
  const phone = await openPhone(maya);
  const rows = phone.testId('category-row');
  await phone.openTab('Plan');
  await phone.tap('Categories');
  await phone.tap('Add a category');
  await phone.field('Name').fill('dining');
  await phone.tap('Save category');
  await expect(phone.text('That name is already in use.')).toBeVisible();
  await phone.field('Name').fill('Pets');
  await phone.choose('Paw');
  await phone.choose('Amber');
  await phone.tap('Save category');
  await expect(rows.nth(8)).toContainText('Pets');

  await phone.tap('Dining');
  await phone.field('Name').fill('Going out');
  await phone.tap('Save category');
  await phone.tap('Reorder');
  await phone.tap('Move Going out up');
  await phone.tap('Done');
  await expect(rows.first()).toContainText('Going out');

  await phone.tap('Other');
  await expect(phone.text(/so it can’t be deleted/)).toBeVisible();
  await expect(phone.button('Delete category')).toBeHidden();
  await phone.tap('Close');

  for (const heir of ['Pets', 'Going out']) {
    await phone.tap('Fun');
    await phone.tap('Delete category');
    await phone.tap(`Move to ${heir}`);
    await expect(rows).toHaveCount(9);
    if (heir === 'Pets') await phone.tap('Undo');
  }
  await phone.tap('Back');
  await expect(phone.button(/^Going out/)).toContainText('$42.00 of $250');
  await phone.untilAllSent();
});

test('sub-ledgers are made, renamed, archived, read, restored and deleted', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  const studio = await addSubLedger(maya, 'Studio');
  await addEntries(maya, studio, [
    { cost: '80', payee: 'Kiln hire', date: '2025-05-02' },
    { cost: '5', date: '2025-04-02' },
  ]);
  const phone = await openPhone(maya);
  await phone.openTab('Plan');
  await phone.tap('Ledgers');
  await phone.tap('New sub-ledger');
  await phone.field('Name').fill('Tokyo');
  await phone.tap(/^Currency: /);
  await phone.page.getByLabel('Search currencies').fill('JPY');
  await phone.choose(/JPY/);
  await phone.field('Monthly budget').fill('48000');
  await phone.tap('Create sub-ledger');
  await phone.tap(/^Tokyo JPY/);
  await phone.tap('Rename');
  await phone.field('Name').fill('Osaka');
  await phone.tap('Save');
  await phone.tap('Back');

  await phone.tap('New sub-ledger');
  await phone.field('Name').fill('Third');
  await phone.tap('Create sub-ledger');
  await expect(phone.page).toHaveURL(/upgrade\?feature=subLedgers/);
  await phone.tap('Close');
  await expect(phone.field('Name')).toHaveValue('Third');
  await phone.tap('Close');
  await phone.tap('Discard');

  await phone.tap(/^Studio USD · 2 entries/);
  await phone.tap('Archive ledger');
  await expect(phone.text(/^This ledger is archived/)).toBeVisible();
  await phone.tap(/^Entries/);
  await expect(phone.entry('Kiln hire')).toBeVisible();
  await phone.tap('Back');
  await phone.tap(/^See insights/);
  await expect(phone.button(/Kiln hire.*\$80\.00/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Restore ledger');
  await expect(phone.button('Rename')).toBeVisible();
  await phone.tap('Delete ledger');
  await expect(phone.text(/^Its 2 entries will be deleted for good/)).toBeVisible();
  await phone.tap('Delete ledger');
  await expect(phone.testId('ledger-row')).toHaveText([/Personal/, /Osaka/]);
  await phone.tap('Back');
  await expect(phone.testId('budget-total')).toContainText('¥0 of ¥48,000');
});

test('the personal ledger is emptied, and can then change its currency', async ({ openPhone }) => {
  const maya = await addPerson('Maya');
  await addEntries(maya, maya.personal, [{ cost: '30' }]);
  const phone = await openPhone(maya);
  await phone.openTab('Ledger');
  await phone.tap(/^Ledger: /);
  await phone.tap('Manage ledgers');
  await phone.tap(/^Personal USD · 1 entry/);
  await expect(phone.text('Fixed while the ledger has entries.')).toBeVisible();
  await phone.tap('Empty ledger');
  await expect(phone.text(/^Its 1 entry will be deleted/)).toBeVisible();
  await phone.tap('Empty ledger');
  await phone.tap(/^Currency/);
  await phone.page.getByLabel('Search currencies').fill('EUR');
  await phone.choose(/EUR/);
  await phone.tap('Change currency');
  await expect(phone.text('Only you · EUR')).toBeVisible();
  await phone.page.goto('/');
  await expect(phone.testId('ledger-card')).toContainText('€0.00');
});
