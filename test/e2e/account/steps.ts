import type { Person } from '@/dev/seed/people';
import { ONLY } from '@/domain/records/envelope';
import { changeRecord } from '../support';
import type { Phone } from '../support/phone';

export const prompt = ({ page }: Phone, name: 'Face ID' | 'Passcode') =>
  page.getByRole('dialog', { name });

export const showFace = (phone: Phone) => phone.tap('Matching face');

export const cancelPrompt = (phone: Phone) =>
  prompt(phone, 'Face ID').getByRole('button', { name: 'Cancel' }).click();

export const turnLockOn = ({ space }: Person) =>
  changeRecord(space, 'profile', ONLY, { biometric: true });

const setVisibility = ({ page }: Phone, value: string) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

export const leaveApp = (phone: Phone) => setVisibility(phone, 'hidden');

/** Returns to the app with the phone's clock moved on, or back, by some seconds. */
export async function comeBack(phone: Phone, seconds: number) {
  const now = await phone.page.evaluate(() => Date.now());
  await phone.page.clock.setSystemTime(now + seconds * 1000);
  await setVisibility(phone, 'visible');
}

export async function stayAway(phone: Phone, seconds: number) {
  await leaveApp(phone);
  await comeBack(phone, seconds);
}

export async function agreeWithApple(phone: Phone, account: string, choice: 'Share' | 'Hide') {
  await phone.field('Apple Account').fill(account);
  await phone.tap(`${choice} My Email`);
}

export async function signOut(phone: Phone) {
  await phone.openTab('Me');
  await phone.tap('Sign out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}
