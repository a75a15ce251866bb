import { addItems } from '@/dev/seed/lists';
import { DAY } from '@/domain/values/duration';
import { addCouple, addRecords, expect, test } from '../support';
import { checkbox, openHouseholdLedger, openList } from './steps';

const TEN = 'Milk Eggs Basil Rice Soap Tea Limes Oats Flour Mangoes'.split(' ');

test('lists, wishes and countdowns are shared live, and shopping becomes an expense', async ({
  openPhone,
}) => {
  const couple = await addCouple();
  await addRecords(couple.theo, couple.household.space, 'countdowns', [
    { seat: 'b', title: 'Our wedding', date: '2024-02-29', yearly: true, picture: 'rings' },
  ]);
  const options = { clock: '2027-02-04T12:00:00Z', timezoneId: 'UTC' };
  const [maya, theo] = [
    await openPhone(couple.maya, options),
    await openPhone(couple.theo, options),
  ];
  for (const phone of [maya, theo]) await openList(phone, 'Shopping');
  await expect(maya.testId('next-countdown')).toHaveText(
    'Our wedding24days to goFebruary 28 · 3 years',
  );

  const field = maya.field('Add an item');
  await field.click();
  await field.evaluate((input) =>
    input.addEventListener('blur', () => (input.dataset.left = 'yes')),
  );
  await maya.page.keyboard.type(TEN.map((item) => `${item}\n`).join(''));
  await expect(theo.page.getByRole('checkbox')).toHaveText(TEN);
  await expect(field).toBeFocused();
  await expect(field).not.toHaveAttribute('data-left');

  await checkbox(theo, 'Soap').click();
  await expect(checkbox(maya, 'Soap')).toBeChecked();
  await maya.tap('Clear checked');
  await expect(checkbox(theo, 'Soap')).toBeHidden();

  await checkbox(maya, 'Milk').click();
  await expect(checkbox(theo, 'Milk')).toBeChecked();
  await checkbox(theo, 'Mangoes').click();
  await theo.tap('Log as expense');
  await theo.field('What you paid').fill('7,36');
  await theo.tap('Save expense');
  await expect(maya.testId('list-item')).toHaveCount(7);

  for (const phone of [maya, theo]) await phone.openTab('Wishlist');
  await maya.field('Add a wish').fill('Record player');
  await maya.field('Price in USD').fill('249');
  await maya.field('Price in USD').press('Enter');
  await expect(theo.testId('list-item')).toContainText('Record player$249.00');
  await maya.tap('More about Record player');
  await maya.field('Price').fill('199');
  await maya.tap('Save');
  await expect(theo.text('$199.00 still to get')).toBeVisible();

  await maya.openTab('Countdowns');
  await maya.tap('Add a countdown');
  await maya.field('Occasion').fill('First date');
  await maya.tap('Date: Choose a date');
  await maya.choose('Yesterday');
  await maya.tap('Save');
  await theo.openTab('Countdowns');
  await expect(theo.testId('countdown')).toHaveText([/Our wedding.*24days/, /First date.*364days/]);

  await openHouseholdLedger(maya);
  await maya.entry(/Groceries.*Theo paid−\$7.36/).click();
  await expect(maya.text('Milk, Mangoes')).toBeVisible();
});

test('both tick offline and agree on reconnecting, with one clock a year fast', async ({
  openPhone,
}) => {
  const couple = await addCouple();
  await addItems(
    couple,
    ['Boiler', 'Permit'].map((text) => ({ list: 'todo', text })),
  );
  const maya = await openPhone(couple.maya, { clock: Date.now() + 365 * DAY });
  const theo = await openPhone(couple.theo);
  const phones = [maya, theo];

  for (const phone of phones) {
    await openList(phone, 'To-do');
    await checkbox(phone, 'Permit').waitFor();
    await phone.goOffline();
    for (const item of ['Boiler', 'Permit']) await checkbox(phone, item).click();
  }
  await checkbox(theo, 'Permit').click();
  for (const phone of phones) await phone.goOnline();
  for (const phone of phones) await phone.untilAllSent();
  for (const phone of phones) {
    await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  }

  await checkbox(theo, 'Permit').click();
  for (const phone of phones) {
    await expect(checkbox(phone, 'Permit')).not.toBeChecked();
    await expect(checkbox(phone, 'Boiler')).toBeChecked();
  }
});
