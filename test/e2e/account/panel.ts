import { urlOf } from '@/dev/ports';
import { ports } from '@/dev/stack/settings';
import { Phone } from '../support/phone';

/** A phone inside the dev panel, which plays its store and its home screen. */
export async function openInPanel(openPhone, person, options = {}) {
  const { page } = await openPhone(null, {
    path: urlOf(ports.panel),
    viewport: { width: 1280, height: 920 },
    ...options,
  });
  const phone = new Phone(await (await page.waitForSelector('#app')).contentFrame());
  await phone.button('Send code').waitFor();
  await phone.signInAs(person);
  await phone.testId('ledger-card').waitFor();
  return {
    page,
    phone,
    widget: (size) => page.locator(`.widget.${size}`),
    makeStore: (mood) => page.getByLabel('What the store does').selectOption(mood),
    refund: () => page.getByRole('button', { name: 'Refund purchases' }).click(),
  };
}
