import { goalFields } from '@/dev/seed/planning';
import { addCouple, addPerson, addRecords, expect, test } from '../support';
import { openPlan } from '../support/plan';

test('partners add to a goal at once, and one withdraws', async ({ openPhone }) => {
  const couple = await addCouple();
  const [maya, theo] = await Promise.all([openPhone(couple.maya), openPhone(couple.theo)]);
  for (const phone of [maya, theo]) await openPlan(phone, 'Goals');
  await maya.tap('New goal');
  await maya.choose('With Theo');
  await maya.field('Name').fill('New sofa');
  await maya.field('Target').fill('200');
  await maya.tap('Create goal');
  await expect(theo.testId('goal-row')).toContainText('$0 of $200');

  await theo.goOffline();
  for (const [phone, amount] of [
    [maya, '50'],
    [theo, '30'],
  ] as const) {
    await phone.tap('Add to New sofa');
    await phone.field('Amount').fill(amount);
    await phone.tap('Save');
    await expect(phone.testId('goal-row')).toContainText(`$${amount} of $200`);
  }
  await theo.goOnline();
  for (const phone of [maya, theo])
    await expect(phone.testId('goal-row')).toContainText(/40%.*\$80 of \$200/);

  await maya.tap(/New sofa \$80/);
  await maya.tap('Withdraw');
  await maya.field('Amount').fill('80.01');
  await maya.tap('Save');
  await expect(maya.text('That is more than this goal holds.')).toBeVisible();
  await maya.field('Amount').fill('7,35');
  await maya.tap('Save');
  await expect(maya.testId('figure')).toHaveText([/You\$42\.65/, /Theo\$30\.00/]);
  await expect(theo.testId('goal-row')).toContainText('$72.65 of $200');

  await maya.tap('Goal options');
  await maya.tap('Delete goal');
  await expect(maya.text('Its 3 contributions go with it.')).toBeVisible();
  await maya.tap('Delete');
  for (const phone of [maya, theo])
    await expect(phone.text('What are you saving for?')).toBeVisible();
});

test('a fourth goal opens Upgrade, and so does reopening one', async ({ openPhone }) => {
  const maya = await addPerson('Maya');
  await addRecords(
    maya,
    maya.space,
    'goals',
    ['Bike', 'Laptop', 'Lisbon'].map((name) => goalFields({ name, dueDate: '2099-07-08' })),
  );
  const phone = await openPhone(maya, { clock: '2099-01-08T12:00' });
  await openPlan(phone, 'Goals');
  const createPiano = async () => {
    await phone.tap('New goal');
    await phone.field('Name').fill('Piano');
    await phone.field('Target').fill('900');
    await phone.tap('Create goal');
  };

  await createPiano();
  await expect(phone.page).toHaveURL(/upgrade\?feature=goals/);
  await phone.tap('Close');
  await expect(phone.field('Name')).toHaveValue('Piano');
  await phone.tap('Close');
  await phone.tap('Discard');

  await phone.tap(/Bike \$0/);
  await expect(phone.testId('goal-summary')).toContainText('Needed each month$300');
  await phone.tap('Goal options');
  await phone.tap(/^Mark as finished/);
  await expect(phone.text('This goal is finished.')).toBeVisible();
  await phone.tap('Back');
  await createPiano();
  await expect(phone.testId('goal-row')).toHaveText([
    /Laptop|Lisbon/,
    /Laptop|Lisbon/,
    /Piano/,
    /Bike/,
  ]);

  await phone.tap(/Bike \$0/);
  await phone.tap('Reopen');
  await expect(phone.page).toHaveURL(/upgrade\?feature=goals/);
});
