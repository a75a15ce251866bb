import { addItems } from '@/dev/seed/lists';
import { mirroredIn } from '@/domain/records/collections';
import { addCouple, expect, records, test } from '../support';
import { cancelPrompt, prompt, showFace, stayAway, turnLockOn } from './steps';

test('the vault always locks, takes on a wish unseen, and adds up by recipient', async ({
  openPhone,
}) => {
  const couple = await addCouple();
  const { maya, household } = couple;
  await addItems(couple, [{ list: 'wishlist', seat: 'b', text: 'Record player', price: 24_900 }]);
  const whatTheoSees = () =>
    Promise.all(
      mirroredIn(household.space).map(({ space, collection }) => records(space, collection).list()),
    );
  const before = await whatTheoSees();
  const phone = await openPhone(maya, { clock: Date.now() });
  const giftsFor = (name: string) => phone.testId('recipient').filter({ hasText: name });

  await phone.openTab('Together');
  await phone.tap(/^Wishlist/);
  for (let taps = 0; taps < 2; taps++) {
    await phone.tap(/Record player/);
    await phone.tap('I’ll get this');
    await expect(phone.button('I’ll get this')).toBeHidden();
  }

  await phone.openTab('Me');
  await phone.tap(/^Gift vault/);
  await cancelPrompt(phone);
  await expect(phone.page.getByTestId('gift')).toHaveCount(0);
  await phone.tap('Unlock');
  await showFace(phone);
  await expect(phone.testId('gift')).toHaveCount(1);
  await expect(giftsFor('Theo')).toContainText('$249.00 still to buy');
  await expect(phone.testId('ad')).toHaveCount(0);
  await phone.page.getByRole('checkbox', { name: 'Bought: Record player' }).click();
  await expect(giftsFor('Theo')).toContainText('$249.00 spent');

  await phone.tap('Add a gift');
  await phone.field('Gift').fill('Silk scarf');
  await phone.tap('Save');
  await expect(phone.text('Fill this in.')).toBeVisible();
  await phone.field('Who is it for?').fill('Mum');
  await stayAway(phone, 60);
  await expect(phone.text('Your gift vault is locked')).toBeVisible();
  await showFace(phone);
  await phone.field('Price').fill('7,35');
  await phone.page.getByRole('switch', { name: 'Already bought' }).click();
  await phone.tap('Save');
  await expect(giftsFor('Mum')).toContainText('$7.35 spent');
  await expect(phone.testId('gift-total')).toContainText('$256.35');

  await phone.tap(/^Silk scarf/);
  await phone.tap('Delete gift');
  await expect(phone.testId('gift-total')).toContainText('$249.00');
  await phone.tap('Undo');
  await expect(phone.testId('gift-total')).toContainText('$256.35');

  await test.step('with the app’s lock on too, coming back asks once', async () => {
    await turnLockOn(maya);
    await expect.poll(async () => (await phone.storage()).join()).toContain('"biometric":true');
    await stayAway(phone, 60);
    await showFace(phone);
    await expect(phone.testId('gift-total')).toBeVisible();
    await expect(prompt(phone, 'Face ID')).toHaveCount(0);
  });

  await phone.tap('Back');
  await phone.tap(/^Gift vault/);
  await cancelPrompt(phone);
  await phone.tap('Back');
  await phone.openTab('Home');
  await expect(phone.testId('ledger-card')).toContainText('$0.00');

  await phone.untilAllSent();
  expect(await whatTheoSees()).toEqual(before);
  const holding = (await phone.storage()).filter(([, value]) => value.includes('Silk scarf'));
  expect(holding.map(([key]) => key)).toEqual([expect.stringContaining('giftNotes')]);
});
