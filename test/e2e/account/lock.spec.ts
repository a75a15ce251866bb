import { addEntries, addPerson, expect, records, test } from '../support';
import { tapNotification, trayOf } from '../support/notifications';
import { cancelPrompt, comeBack, leaveApp, prompt, showFace, stayAway, turnLockOn } from './steps';

test('the lock covers everything, asks after a minute away, and keeps what was typed', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  await addEntries(maya, maya.personal, [{ cost: '12.50', payee: 'Bakery' }]);
  const phone = await openPhone(maya, { clock: Date.now() });
  const { page } = phone;
  const setting = page.getByRole('switch', { name: /^App lock/ });
  const readable = () => page.evaluate(() => document.body.innerText.trim());

  await phone.openTab('Me');
  await setting.click();
  await showFace(phone);
  await expect(setting).toBeChecked();

  await test.step('a short absence only covers it, open sheet and all', async () => {
    await phone.tap('Change your name');
    await phone.field('Your name').fill('Maya Lin');
    await leaveApp(phone);
    await expect.poll(readable).toBe('');
    await comeBack(phone, 5);
    await expect(phone.field('Your name')).toHaveValue('Maya Lin');
  });

  await test.step('a minute locks it, and three failures lead to the passcode', async () => {
    await stayAway(phone, 60);
    for (let failures = 0; failures < 3; failures++) await phone.tap('Another face');
    await expect(prompt(phone, 'Passcode')).toBeVisible();
    expect(await readable()).not.toContain('Maya');
    await phone.tap('Right passcode');
    await expect(phone.field('Your name')).toHaveValue('Maya Lin');
    await phone.tap('Save');
  });

  await test.step('a clock set back locks it, and hides a toast', async () => {
    await phone.openTab('Home');
    await phone.entry('Bakery').click();
    await phone.tap('Delete');
    await expect(phone.testId('toast')).toBeVisible();
    await leaveApp(phone);
    await phone.testId('cover').waitFor();
    expect(await readable()).toBe('');
    await comeBack(phone, -3600);
    await cancelPrompt(phone);
    await expect(phone.text('Twopurse is locked')).toBeVisible();
    await expect(phone.testId('ad')).toHaveCount(0);
    await phone.tap('Unlock');
    await showFace(phone);
  });

  await test.step('turning it off needs it', async () => {
    await phone.openTab('Me');
    await setting.click();
    await cancelPrompt(phone);
    await expect(setting).toBeChecked();
    await setting.click();
    await showFace(phone);
    await expect(setting).not.toBeChecked();
    await stayAway(phone, 600);
    await expect(setting).toBeVisible();
  });
});

test('links wait behind the lock, and a phone with no passcode is let in', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  await turnLockOn(maya);
  const phone = await openPhone(maya, { path: '/me', clock: Date.now() });
  await showFace(phone);
  await expect.poll(async () => (await phone.storage()).join()).toContain('"biometric":true');

  await phone.page.goto('/add?amount=6&payee=Juice');
  await cancelPrompt(phone);
  await phone.tap('Unlock');
  expect((await phone.storage()).join()).not.toContain('Juice');
  await showFace(phone);
  await expect(phone.entry('Juice')).toHaveCount(1);
  await phone.untilAllSent();

  const undo = (await trayOf(phone)).shown[0].action.route;
  await leaveApp(phone);
  await tapNotification(phone, undo);
  await phone.page.waitForURL(/undo/);
  await comeBack(phone, 60);
  await cancelPrompt(phone);
  await phone.untilAllSent();
  expect(await records(maya.space, 'entries').list()).toMatchObject([{ deletedAt: null }]);

  await phone.page.evaluate(() => postMessage({ topic: 'screenLock', payload: 'none' }));
  await phone.tap('Unlock');
  await expect(phone.testId('ledger-card')).toContainText('$0.00');
  await phone.openTab('Me');
  await expect(phone.text('Needs a passcode on this phone')).toBeVisible();
  await phone.tap(/^Gift vault/);
  await expect(phone.text('anyone who holds it can open the vault')).toBeVisible();
});
