import { publishRates } from '@/dev/seed/rates';
import { addTrip } from '@/dev/seed/trips';
import { addPerson, addRecords, expect, test } from '../support';
import { at, chooseTripOption, draftExpense, expectPlan, expense, submit, tickBox } from './steps';

test('a guest claims their place by code, shares costs unevenly, pays up and leaves', async ({
  openPhone,
}) => {
  const [ana, ben] = await Promise.all([addPerson('Ana'), addPerson('Ben')]);
  const trip = await addTrip(ana, { guests: ['Benny'] });
  await trip.spend([{ title: 'Taxi', amount: '19', payer: 'Ana' }]);
  const anas = await at(`/trips/${trip.id}`, openPhone(ana));
  const bens = await at('/trips', openPhone(ben));

  await anas.openTab('People');
  await anas.tap(/^Benny/);
  await anas.tap('Create their code');
  await bens.tap('Join by code');
  await bens.field('Invite code').fill(await anas.testId('invite-code').textContent());
  await expect(bens.testId('own-balance')).toContainText('You owe $9.50');
  await expect(anas.testId('invite-code')).toBeHidden();

  await expense(bens, 'Taxi').click();
  await expect(bens.text('Ana recorded this, so only they can change it.')).toBeVisible();
  await submit(bens, 'Close');

  await draftExpense(bens, 'Dinner', '60');
  await bens.choose('Weighted');
  await bens.tap('Larger share for Ana');
  await submit(bens);
  await expect(anas.testId('own-balance')).toContainText('You owe $30.50');

  await expense(bens, 'Dinner').click();
  await bens.tap('Edit');
  await bens.choose('Exact');
  await bens.field('Part for Ana').fill('7,35');
  await bens.tap('Save expense');
  await expect(bens.text('$52.65 is still to be shared out.')).toBeVisible();
  await bens.field('Part for You').fill('52.65');
  await submit(bens);

  await chooseTripOption(bens, 'Leave trip');
  await expect(bens.text(/A balance has to be zero/)).toBeVisible();
  await bens.tap('Cancel');
  await bens.tap(/Settle up/);
  await bens.tap('Record a different payment');
  await bens.field('Amount').fill('2');
  await bens.choose('Ana');
  await submit(bens, 'Save repayment');
  await tickBox(bens, 'Ben pays Ana $0.15').click();
  await expectPlan(bens, ['Ben pays Ana $0.15 ✓']);
  await bens.tap('Back');
  await chooseTripOption(bens, 'Leave trip');

  await expect(bens.text('Going somewhere?')).toBeVisible();
  await expect.poll(async () => JSON.stringify(await bens.storage())).not.toContain('Taxi');
  await expect(anas.testId('trip-person').last()).toContainText('BenFormer member');
});

test('a full trip refuses a 51st person, grows its card, and holds the one free place', async ({
  openPhone,
}) => {
  const ana = await addPerson('Ana');
  const trip = await addTrip(ana, {
    guests: Array.from({ length: 49 }, (_, index) => `Guest ${index}`),
  });
  const date = '2026-10-05';
  await publishRates(date, { JPY: '0.0067' });
  const coach = trip.expenseFields({
    title: 'Coach',
    amount: '50000',
    in: ['JPY', '0.005'],
    payer: 'Ana',
    date,
  });
  await addRecords(ana, trip.space, 'tripExpenses', [{ ...coach, rateSource: 'pending' }]);
  const phone = await at('/trips', openPhone(ana));

  await test.step('a pending rate is replaced by its day’s', () =>
    expect(phone.testId('trip-card')).toContainText('$335.00'));
  await phone.testId('trip-card').click();
  await phone.openTab('People');
  await phone.tap('Invite');
  await expect(phone.text('This trip is full. A trip holds up to 50 people')).toBeVisible();

  await phone.tap(/Settle up/);
  await phone.tap('Share card');
  const { width, height } = await phone.testId('share-card').boundingBox();
  expect(height).toBeGreaterThan(5 * width);
  await submit(phone, 'Close');
  await phone.tap('Back');
  await phone.button('Trip options').waitFor();
  await phone.tap('Back');

  await phone.tap('New trip');
  await phone.field('Trip name').fill('Lisbon');
  await phone.tap('Create trip');
  await expect(phone.page).toHaveURL(/upgrade\?feature=trips/);
});

test('an organiser undoes a delete, hands over the pool, archives, reopens and deletes', async ({
  openPhone,
}) => {
  const ana = await addPerson('Ana');
  const trip = await addTrip(ana);
  await trip.putIn(['Ana'], { amount: '50' });
  await trip.spend([{ title: 'Taxi', amount: '20' }]);
  const phone = await at('/trips', openPhone(ana));
  await phone.testId('trip-card').click();

  await expense(phone, 'Taxi').click();
  await phone.tap('Delete');
  await expect(phone.text('No expenses yet')).toBeVisible();
  await phone.tap('Undo');
  await expect(expense(phone, 'Taxi')).toBeVisible();

  await phone.openTab('People');
  await phone.tap('Add guest');
  await phone.field('Friend’s name').fill('Ben');
  await submit(phone, 'Save');
  await phone.openTab('Pool');
  await phone.tap('Hand over');
  await phone.choose('Ben');
  await expect(phone.testId('own-balance')).toContainText('You get back $30.00');

  await chooseTripOption(phone, 'Archive trip');
  await expect(phone.text('This trip is archived.')).toBeVisible();
  await expect(phone.button('Add cash')).toBeHidden();
  await phone.tap('Reopen');
  await expect(phone.button('Add cash')).toBeVisible();

  await chooseTripOption(phone, 'Delete trip');
  await expect(phone.text('Going somewhere?')).toBeVisible();
});
