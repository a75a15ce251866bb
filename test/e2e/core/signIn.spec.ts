import { randomUUID } from 'node:crypto';
import { ledgerSetup } from '@/dev/seed/people';
import { server } from '@/dev/seed/server';
import { createInviteCall } from '@/domain/invites/calls';
import { addPerson, expect, test } from '../support';
import { codeSentTo } from '../support/phone';

test('errors show inline, a sign-in survives a restart, and signing out leaves nothing', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  const phone = await openPhone(null);
  await phone.field('E-mail address').fill('maya@');
  await phone.tap('Send code');
  await expect(phone.text('Enter an e-mail address')).toBeVisible();

  await phone.field('E-mail address').fill(maya.email);
  await phone.tap('Send code');
  await expect(phone.button(/^Send a new code in/)).toBeDisabled();
  const code = await codeSentTo(maya.email);
  await phone.field('Sign-in code').fill(code === '000000' ? '000001' : '000000');
  await expect(phone.text('That code isn’t right. Tries left: 4.')).toBeVisible();
  await phone.field('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(phone.text('Hello, Maya')).toBeVisible();

  await phone.page.reload();
  await expect(phone.text('Hello, Maya')).toBeVisible();
  await phone.goOffline();
  await phone.addEntry({ amount: '4' });
  await phone.openTab('Me');
  await phone.tap('Sign out');
  await expect(phone.text(/not been sent yet and will be lost/)).toBeVisible();
  await phone.tap('Sign out');
  await expect(phone.button('Send code')).toBeVisible();
  await expect.poll(async () => JSON.stringify(await phone.storage())).not.toContain(maya.id);
});

test('an invite link waits through sign-up, and amounts follow the locale', async ({
  openPhone,
}) => {
  const { code } = await server.call(await addPerson('Theo'), createInviteCall, {
    kind: 'household',
    ...ledgerSetup('EUR'),
  });
  const phone = await openPhone(null, { path: `/join?code=${code}`, locale: 'de-DE' });
  await phone.signInByMail(`${randomUUID()}@example.com`);
  await phone.tap('Continue');
  await expect(phone.text('Fill this in.')).toBeVisible();
  await phone.field('Your name').fill('Jonas');
  await phone.tap('Continue');
  await expect(phone.button('Home currency: EUR · Euro')).toBeVisible();
  await phone.tap('Create my ledger');

  await expect(phone.field('Invite code')).toHaveValue(code);
  await phone.tap('Join');
  await expect(phone.testId('balance')).toContainText('You are all square');

  await phone.openTab('Home');
  await phone.addEntry({ amount: '1207.35' });
  await expect(phone.testId('ledger-card')).toContainText('1.207,35 €');

  await phone.page.goto(`/join?code=${code}`);
  await phone.tap('Join');
  await expect(phone.text('Code not found or expired')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('Hello, Jonas')).toBeVisible();
});
