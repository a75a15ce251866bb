import { addSubLedger } from '@/dev/seed/budgets';
import { addCouple, addPerson, expect, test } from '../support';
import { openInPanel } from './panel';

const SUBSCRIBE = 'Subscribe for $29.99 a year';

async function createSubLedger(phone, name) {
  await phone.tap('New sub-ledger');
  await phone.field('Name').fill(name);
  await phone.tap('Create sub-ledger');
}

test('acceptance 10: a third sub-ledger opens Upgrade, and is made once the partner subscribes', async ({
  openPhone,
}) => {
  const couple = await addCouple();
  for (const name of ['Studio', 'Garden']) await addSubLedger(couple.maya, name);
  const maya = await openPhone(couple.maya);
  const ledgerRow = (name) => maya.testId('ledger-row').filter({ hasText: name });
  await expect(maya.testId('ad')).toBeVisible();
  await maya.openTab('Plan');
  await maya.tap(/^Ledgers/);
  await createSubLedger(maya, 'Wedding');
  await expect(maya.text('One purchase covers you and Theo.')).toBeVisible();
  await expect(maya.button(SUBSCRIBE)).toBeVisible();

  const { phone: theo, refund } = await openInPanel(openPhone, couple.theo);
  await theo.testId('ad').click();
  await theo.tap(SUBSCRIBE);
  await expect(theo.testId('ledger-card')).toBeVisible();
  await expect(theo.testId('ad')).toBeHidden();

  await expect(maya.text('Theo’s purchase already covers you.')).toBeVisible();
  await maya.tap('Done');
  await expect(maya.field('Name')).toHaveValue('Wedding');
  await maya.tap('Create sub-ledger');
  await expect(ledgerRow('Wedding')).toBeVisible();

  await test.step('after a refund, five sub-ledgers stay usable and a sixth is refused', async () => {
    for (const name of ['Boat', 'Band']) await addSubLedger(couple.maya, name);
    await refund();
    await expect(theo.testId('ad')).toBeVisible();
    await createSubLedger(maya, 'Cabin');
    await expect(maya.button(SUBSCRIBE)).toBeVisible();

    await maya.page.goto('/ledger');
    await maya.chooseLedger('Band');
    await maya.addEntry({ amount: '9', payee: 'Strings' });
    await maya.untilAllSent();
    await expect(maya.entry('Strings')).toContainText('$9.00');
  });
});

test('a store that fails leaves the app free, and a theme lasts as long as Plus', async ({
  openPhone,
}) => {
  const [maya, sam] = [await addPerson('Maya'), await addPerson('Sam')];
  const { phone, widget, makeStore, refund } = await openInPanel(openPhone, maya);
  const [CLASSIC, FOREST] = ['rgb(15, 118, 110)', 'rgb(35, 105, 59)'];
  await phone.openTab('Me');
  await phone.tap(/^Theme/);
  await makeStore('unreachable');
  await phone.choose('Forest, needs Plus');
  await expect(phone.text('Can’t reach the store.')).toBeVisible();

  await makeStore('refuses');
  await phone.tap('Try again');
  await phone.choose(/^Lifetime/);
  await phone.tap('Buy for $79.99');
  await expect(phone.text('The store declined.')).toBeVisible();
  await phone.tap('Restore purchases');
  await expect(phone.text('This store account has no current Plus purchase.')).toBeVisible();

  await makeStore('waits');
  await phone.tap('Buy for $79.99');
  await expect(phone.text('The store is waiting for approval')).toBeVisible();
  await makeStore('sells');
  await expect(phone.text('Yours for life')).toBeVisible();
  await phone.tap('Restore purchases');
  await phone.choose('Forest');
  await expect(widget('small')).toHaveCSS('background-color', FOREST);

  await test.step('another account on the same phone cannot restore the purchase', async () => {
    await phone.signInAs(sam);
    await phone.testId('ad').click();
    await phone.tap('Restore purchases');
    await expect(phone.text('This purchase belongs to another Twopurse account.')).toBeVisible();
  });

  await phone.signInAs(maya);
  await expect(phone.testId('ledger-card')).toHaveCSS('background-color', FOREST);
  await refund();
  await expect(phone.testId('ledger-card')).toHaveCSS('background-color', CLASSIC);
});
