import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { devServices } from '@/dev/functions/services';
import { PROJECT_ID, urlOf } from '@/dev/ports';
import { ports } from '@/dev/stack/settings';
import { forgetAddress } from '@/functions/src/signIn/codes';
import { addPerson, expect, test } from '../support';
import { codeSentTo } from '../support/phone';
import { agreeWithApple, showFace, signOut } from './steps';

test('an account made with a hidden Apple address gains an e-mail sign-in', async ({
  openPhone,
}) => {
  const email = `${randomUUID()}@example.com`;
  const phone = await openPhone(null);
  await phone.page.getByRole('link', { name: 'Privacy notice' }).click();
  await expect(phone.text('What we store')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Continue with Apple');
  await agreeWithApple(phone, email, 'Hide');
  await expect(phone.field('Your name')).toHaveValue('Sam');
  await phone.tap('Continue');
  await phone.tap('Create my ledger');

  await phone.openTab('Me');
  await phone.tap('Sign-in methods');
  await expect(phone.testId('apple')).toHaveText(/AppleConnected$/);
  await phone.tap(/Add an address/);
  await phone.field('E-mail address').fill(email);
  await phone.tap('Send code');
  await showFace(phone);
  await phone.field('Sign-in code').waitFor();
  await phone.field('Sign-in code').fill(await codeSentTo(email));
  await expect(phone.button(/^E-mail code/)).toContainText(email);
  const { uid } = await getAuth().getUserByEmail(email);
  await expect
    .poll(async () => (await getFirestore().doc(`appleGrants/${uid}`).get()).exists)
    .toBe(true);

  await phone.tap('Back');
  await signOut(phone);
  // Skips the half minute that must pass between two codes.
  await forgetAddress(devServices.signIn, email);
  await phone.signInByMail(email);
  await expect(phone.text('Hello, Sam')).toBeVisible();
});

test('an e-mail account gains Apple, even after Apple was first tried by mistake', async ({
  openPhone,
}) => {
  const [maya, theo] = await Promise.all([addPerson('Maya'), addPerson('Theo')]);
  const phone = await openPhone(null);
  async function connectAs(person) {
    await phone.button('Send code').waitFor();
    await phone.signInAs(person);
    await phone.openTab('Me');
    await phone.tap('Sign-in methods');
    await phone.tap('Connect');
    await showFace(phone);
    await agreeWithApple(phone, maya.email, 'Hide');
  }

  await phone.tap('Continue with Apple');
  await agreeWithApple(phone, maya.email, 'Hide');
  await expect(phone.text('This starts a new account')).toBeVisible();
  await phone.tap('Back');

  await connectAs(maya);
  await expect(phone.button('Disconnect')).toBeVisible();
  await phone.tap('Back');
  await signOut(phone);

  await connectAs(theo);
  await expect(phone.text('signs in to another Twopurse account')).toBeVisible();
  await phone.tap('Back');
  await signOut(phone);

  await phone.tap('Continue with Apple');
  await agreeWithApple(phone, maya.email, 'Hide');
  await expect(phone.text('Hello, Maya')).toBeVisible();

  await phone.openTab('Me');
  await phone.tap('Sign-in methods');
  await phone.tap('Disconnect');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await showFace(phone);
  await expect(phone.testId('apple')).toContainText('Not connected');
});

test('the redirect function turns Apple’s form into the app’s link', async () => {
  const response = await fetch(
    `${urlOf(ports.functions)}/${PROJECT_ID}/us-central1/appleRedirect`,
    {
      method: 'POST',
      body: new URLSearchParams({ code: 'c', id_token: 'a.b.c', state: 's' }),
      redirect: 'manual',
    },
  );
  expect([response.status, response.headers.get('location')]).toEqual([
    303,
    'twopurse://apple-sign-in?code=c&id_token=a.b.c&state=s&firstName=',
  ]);
});
