import { addEntries, addPerson, expect, test } from '../support';

test('search looks in every month by payee, note and amount, and adds up what it finds', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  await addEntries(maya, maya.personal, [
    { cost: '7.35', payee: 'Café Zoë' },
    { cost: '20', payee: 'Bistro', note: 'after the CAFE', date: '2023-05-02' },
    { cost: '2.35', payee: 'cafe zoe', kind: 'refund', date: '2021-11-30' },
    { cost: '99', payee: 'Bookshop', date: '2021-11-29' },
  ]);
  const phone = await openPhone(maya);
  await expect(phone.entry('Bookshop')).toBeVisible();
  await phone.goOffline();
  await phone.openTab('Ledger');
  const search = phone.page.getByRole('searchbox');

  await search.fill('cafe');
  await expect(phone.testId('entry-row')).toHaveText([/Café Zoë/, /Bistro/, /cafe zoe/]);
  await expect(phone.testId('search-total')).toHaveText('3 entries in all months$25.00 spent');
  await search.fill('7,35');
  await expect(phone.testId('entry-row')).toHaveText([/Café Zoë/]);
  await search.fill('.*');
  await expect(phone.text('Nothing matches')).toBeVisible();
});
