import { getFirestore } from 'firebase-admin/firestore';
import { ROOT } from '@/domain/records/space';
import { DAY } from '@/domain/values/duration';
import { logEvent } from '@/functions/src/activity/logEvent';
import { addCouple, addEntries, expect, records, test } from '../support';
import { checkbox, closeSheet, event, openHouseholdLedger } from './steps';

test('reactions, notes and suggested fixes reach the partner as they happen', async ({
  openPhone,
}) => {
  const couple = await addCouple();
  await addEntries(couple.maya, couple.household, [{ cost: '45', payee: 'Corner Market' }]);
  const [maya, theo] = [await openPhone(couple.maya), await openPhone(couple.theo)];
  for (const phone of [maya, theo]) await openHouseholdLedger(phone);
  const seen = maya.entry('Corner Market').getByTestId('reaction');

  await theo.entry('Corner Market').click();
  await checkbox(theo, 'Love').click();
  await expect(seen).toHaveAccessibleName('Theo: Love');
  await expect(theo.button(/^(Edit|Delete)$/)).toBeHidden();

  await checkbox(theo, 'Yum').click();
  await theo.field('Quick note').fill('🍣'.repeat(141));
  await expect(theo.text('141 of 140 characters')).toBeVisible();
  await expect(theo.button('Send note')).toBeDisabled();
  await theo.field('Quick note').fill('🍣'.repeat(140));
  await theo.tap('Send note');
  await expect(seen).toHaveAccessibleName(`Theo: Yum, ${'🍣'.repeat(140)}`);

  await theo.tap('Suggest a fix');
  await theo.tap('Send suggestion');
  await expect(theo.text('Change the amount or another detail first.')).toBeVisible();
  await theo.choose('Joint');
  await theo.tap('Send suggestion');
  await maya.entry('Theo suggests a fix').click();
  await expect(maya.testId('fix')).toContainText('Paid by: You → Joint');
  await maya.tap('Decline');
  await expect(maya.testId('fix')).toBeHidden();
  await closeSheet(maya);

  await theo.entry('Maya paid').click();
  await expect(theo.text('Maya kept the entry as it was.')).toBeVisible();
  await theo.tap('Suggest a fix');
  await theo.field('Amount').fill('54');
  await theo.choose('Groceries');
  await theo.field('Why (optional)').fill('See the receipt');
  await theo.tap('Send suggestion');
  await maya.openTab('Together');
  await expect(maya.testId('fix')).toContainText(/\$45.00 → \$54.00.*See the receipt/);
  await maya.tap('Accept');
  await expect(theo.entry('Corner Market')).toContainText('Groceries · Maya paid−$54.00');
  await expect(theo.entry('Fix waiting')).toBeHidden();
  await expect(maya.testId('balance')).toHaveText('Theo owes you$27.00');
});

test('the log shows both of two edits, marks what is new, restores and pages', async ({
  openPhone,
}) => {
  const couple = await addCouple();
  await addEntries(couple.maya, couple.household, [{ cost: '10', payee: 'Bakery' }]);
  const household = await records(ROOT, 'households').get(couple.household.id);
  const batch = getFirestore().batch();
  for (let count = 2; count <= 60; count++) {
    const deed = { userId: couple.theo.id, now: Date.now() - count * 3 * DAY };
    logEvent(batch, household, deed, { type: 'import', action: 'imported', count });
  }
  await batch.commit();

  const [phone, tablet] = [await openPhone(couple.maya), await openPhone(couple.maya)];
  for (const device of [phone, tablet]) await openHouseholdLedger(device);
  await tablet.entry('Bakery').waitFor();
  await tablet.goOffline();
  await tablet.changeAmount('Bakery', '20');
  await phone.changeAmount('Bakery', '30');
  await phone.untilAllSent();
  await tablet.goOnline();
  await expect(tablet.entry('Bakery')).toContainText('$30.00');

  const theo = await openPhone(couple.theo);
  await theo.openTab('Together');
  // Theo has read none of the log, and only its latest fifty events are counted.
  await theo.tap('All activity 3+ new');
  await expect(event(theo, 'Maya edited Bakery')).toContainText('Amount: $10.00 → $30.00');
  await expect(event(theo, 'Maya also edited Bakery offline')).toContainText('$20.00 → $30.00');
  await expect(theo.page.getByRole('img', { name: 'New', exact: true })).toHaveCount(3);

  await phone.entry('Bakery').click();
  await phone.tap('Delete');
  await expect(event(theo, 'Maya deleted Bakery')).toContainText('$30.00');
  await expect(theo.button('Restore')).toBeHidden();
  await tablet.openTab('Together');
  await tablet.tap(/^Activity/);
  await tablet.choose('Deleted');
  await expect(tablet.testId('event')).toHaveText([/You deleted Bakery/]);
  await tablet.tap('Restore');
  await expect(tablet.button('Restore')).toBeHidden();
  await event(theo, 'Maya restored Bakery').click();
  await expect(theo.text('You $15.00 · Maya $15.00')).toBeVisible();
  await closeSheet(theo);

  await expect(async () => {
    await theo.page.mouse.wheel(0, 3000);
    expect(await event(theo, 'You imported 60 entries').count()).toBe(1);
  }).toPass({ intervals: [100] });
  await theo.tap('Back');
  await expect(theo.button('All activity')).toBeVisible();
});
