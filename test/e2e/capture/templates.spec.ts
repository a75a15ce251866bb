import { addPerson, expect, test } from '../support';

const chosen = (phone, name) => phone.page.getByRole('radio', { name, checked: true });

test('a template is saved from an entry, logs in two taps, and can be changed', async ({
  openPhone,
}) => {
  const phone = await openPhone(await addPerson('Maya'));
  await phone.draftEntry({ amount: '24', category: 'Transport', payee: 'Metro top-up' });
  await phone.tap('Save as template');
  await phone.field('Name').fill('Metro');
  await phone.tap('Save');
  await phone.saveEntry();

  await phone.tap('Add an entry');
  await phone.tap('Template: Metro $24');
  await expect(phone.entry(/Metro top-up.*Transport.*24\.00/)).toHaveCount(2);
  await phone.tap('Undo');
  await expect(phone.entry('Metro top-up')).toHaveCount(1);

  await phone.draftEntry({ amount: '', kind: 'Refund' });
  await phone.tap('Template: Metro $24');
  await expect(phone.testId('typed-amount')).toHaveText('$24.00');
  await expect(phone.button('Save refund')).toBeVisible();
  await phone.clearAmount();
  await phone.typeAmount('30');
  await phone.field('Payee').fill('');
  await phone.tap('Template: Metro $24');
  await expect(phone.field('Payee')).toHaveValue('Metro top-up');
  await expect(phone.testId('typed-amount')).toHaveText('$30');
  await expect(chosen(phone, 'Transport')).toBeVisible();

  await test.step('payee suggestions go once the payee is done', async () => {
    await expect(phone.button('Metro top-up')).toBeVisible();
    await phone.field('Payee').press('Enter');
    await expect(phone.button('Metro top-up')).toBeHidden();
  });

  await phone.tap('Manage');
  await phone.tap(/^Metro /);
  await phone.field('Amount').fill('');
  await phone.tap('Save');
  await expect(phone.button(/^Metro /)).not.toContainText('$24');
  await phone.tap(/^Metro /);
  await phone.tap('Delete');
  await expect(phone.button(/^Metro /)).toBeHidden();
  await phone.tap('Undo');
  await phone.tap('Back');
  await expect(phone.button('Template: Metro')).toBeVisible();
  await phone.untilAllSent();
});

test('a corrected category offers a rule, rules keep an order, and a hand-picked category wins', async ({
  openPhone,
}) => {
  const phone = await openPhone(await addPerson('Maya'));
  await phone.draftEntry({ amount: '9', payee: 'Uber' });
  await phone.choose('Transport');
  await phone.tap('Make a rule');
  await phone.saveEntry();

  await phone.draftEntry({ amount: '18', payee: 'UBER EATS' });
  await expect(chosen(phone, 'Transport')).toBeVisible();
  await phone.choose('Fun');
  await phone.field('Payee').fill('Uber boat');
  await phone.saveEntry();
  await expect(phone.entry('Uber boat')).toContainText('Fun');

  await phone.page.goto('/merchant-rules');
  await phone.tap('New rule');
  await phone.field('Payee contains').fill('uber eats');
  await phone.choose('Dining');
  await phone.tap('Save');
  await expect(phone.testId('merchant-rule')).toHaveText([/uber eats.*Dining/, /Uber.*Transport/]);
  await phone.tap('Move Uber up');
  await expect(phone.text('Never used: “Uber” matches first')).toBeVisible();
  await phone.tap('Move Uber down');
  await phone.untilAllSent();

  await phone.tap('Back');
  await phone.draftEntry({ amount: '18', payee: 'UBER EATS' });
  await expect(chosen(phone, 'Dining')).toBeVisible();
  await phone.field('Payee').fill('Taxi');
  await expect(chosen(phone, 'Other')).toBeAttached();
});
