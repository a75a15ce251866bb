import { addCouple, addEntries, addPerson, addRecords, expect, records, test } from '../support';

const MID_MARCH = { clock: '2027-03-18T12:00:00Z', timezoneId: 'UTC' };

test('with a limit of 200, buying 120 with a refund of 45 leaves 125', async ({ openPhone }) => {
  const maya = await addPerson('Maya');
  await addRecords(maya, maya.space, 'budgets', [
    { ledgerId: 'personal', categoryId: null, from: '2020-01', limit: 20_000, rollover: false },
  ]);
  const phone = await openPhone(maya);
  await phone.addEntry({ amount: '120' });
  await phone.addEntry({ kind: 'Refund', amount: '45' });
  await phone.addEntry({ kind: 'Income', amount: '3000', category: 'Salary' });
  await phone.addEntry({ kind: 'Transfer', amount: '500' });
  await expect(phone.testId('entry-row')).toHaveText([
    /Transfer/,
    /\+\$3,000\.00/,
    /\+\$45\.00/,
    /−\$120\.00/,
  ]);
  await expect(phone.testId('ledger-card')).toContainText('$75.00Remaining$125.00');
});

test('Entry wants an amount, suggests payees and asks before losing what was typed', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya', { currency: 'JPY' });
  await addEntries(maya, maya.personal, [
    { cost: '900', payee: 'Noodle House', category: 'dining' },
  ]);
  const phone = await openPhone(maya);
  await phone.tap('Add an entry');
  await phone.tap('Save expense');
  await expect(phone.text('Enter an amount above zero.')).toBeVisible();
  await expect(phone.button('Decimal mark')).toBeDisabled();

  await phone.typeAmount('4800');
  await phone.field('Payee').fill('noo');
  await phone.tap('Noodle House');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.saveEntry();
  await expect(phone.entry('−¥4,800')).toContainText('Noodle HouseDining');
});

test('an evening entry on 31 January in Los Angeles stays in January in Tokyo', async ({
  openPhone,
}) => {
  const [maya, clock] = [await addPerson('Maya'), '2027-01-31T19:00:00-08:00'];
  const losAngeles = await openPhone(maya, { clock, timezoneId: 'America/Los_Angeles' });
  await losAngeles.addEntry({ amount: '9', payee: 'Tacos' });

  const tokyo = await openPhone(maya, { clock, timezoneId: 'Asia/Tokyo' });
  await expect(tokyo.entry('Tacos')).toContainText('Yesterday');
  await expect(tokyo.testId('ledger-card')).toContainText('Spent in February$0.00');
  expect(await records(maya.space, 'entries').list()).toMatchObject([{ date: '2027-01-31' }]);
});

test('the list filters by month and category, and edits or deletes by tap or swipe', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  await addEntries(maya, maya.personal, [
    { cost: '48.20', payee: 'Corner Market', category: 'groceries', date: '2027-03-17' },
    { cost: '36.50', payee: 'Noodle House', category: 'dining', date: '2027-03-16' },
    { cost: '32', payee: 'Rialto', category: 'fun', date: '2026-12-05' },
  ]);
  const phone = await openPhone(maya, MID_MARCH);
  const rows = phone.testId('entry-row');
  await phone.openTab('Ledger');
  await phone.choose('Dining');
  await expect(rows).toHaveText([/Noodle House/]);
  await phone.choose('All');

  const leftEdge = async () => Math.round((await rows.first().boundingBox()).x);
  const atRest = await leftEdge();
  async function swipeOpen() {
    await rows.first().dragTo(rows.first(), {
      sourcePosition: { x: 320, y: 20 },
      targetPosition: { x: 60, y: 20 },
      steps: 8,
      force: true,
    });
    await expect.poll(leftEdge).toBe(atRest - 144);
  }
  async function expectClosed() {
    await expect(phone.button('Delete')).toBeHidden();
    await expect.poll(leftEdge).toBe(atRest);
  }

  await swipeOpen();
  await rows.first().click({ position: { x: 200, y: 20 }, force: true });
  await expectClosed();
  await swipeOpen();
  await phone.page.getByRole('searchbox').fill('Rialto');
  await expect(rows).toHaveText([/Rialto/]);
  await expectClosed();
  await phone.page.getByRole('searchbox').fill('');
  await expect(rows).toHaveCount(2);

  await swipeOpen();
  await phone.tap('Delete');
  await expect(rows).toHaveText([/Noodle House/]);
  await phone.tap('Undo');
  await expect(rows).toHaveText([/Corner Market/, /Noodle House/]);

  await phone.tap('Month: March');
  await phone.tap('Previous year');
  await phone.tap('December 2026');
  await phone.entry('Rialto').click();
  await phone.tap('Edit');
  await phone.tap(/^Date: /);
  await phone.tap('Next month');
  await phone.choose('Wednesday, January 20');
  await phone.saveEntry();
  await expect(phone.text('No entries in December 2026')).toBeVisible();
  await expect
    .poll(() => records(maya.space, 'entries').list())
    .toContainEqual(expect.objectContaining({ payee: 'Rialto', date: '2027-01-20' }));
});

test('moving a private entry to the household asks first, and leaves no content behind', async ({
  openPhone,
}) => {
  const { maya, household } = await addCouple();
  await addEntries(maya, maya.personal, [{ cost: '30', payee: 'Flowers' }]);
  const phone = await openPhone(maya);
  await phone.entry('Flowers').click();
  await phone.tap('Edit');
  await phone.chooseLedger('Household');
  await phone.tap('Save expense');
  await expect(phone.text(/^Theo will see it/)).toBeVisible();
  await phone.tap('Move to Household');

  await expect(phone.entry('Flowers')).toContainText('You paid');
  await phone.untilAllSent();
  expect(await records(household.space, 'entries').list()).toMatchObject([
    { payee: 'Flowers', paidBy: 'a' },
  ]);
  expect(JSON.stringify(await records(maya.space, 'entries').list())).not.toContain('Flowers');
});
