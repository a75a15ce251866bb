import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { HOST } from '@/dev/ports';
import { Phone } from './phone';

export { expect };
export { addCouple, addPerson, link } from '@/dev/seed/people';
export { addEntries, addRecords, changeRecord } from '@/dev/seed/records';
export { records } from '@/functions/src/platform/records';

interface PhoneOptions extends BrowserContextOptions {
  /** What the phone's clock reads at the start. It runs on from there. */
  clock?: string | number;
  /** The link that opens the app. */
  path?: string;
}

type OpenPhone = (person: { id: string } | null, options?: PhoneOptions) => Promise<Phone>;

/** How the browser and Firestore report a refused call or a cut network, which tests cause. */
const EXPECTED_NOISE = /Failed to load resource|Could not reach Cloud Firestore/;

/** Firestore's browser transport looks for this image when its stream is cut. It never resolves. */
const FIRESTORE_PROBE = /\/cleardot\.gif/;

/** Every test fails on a console error, an uncaught exception or a request to the outside. */
export const test = base.extend<{ openPhone: OpenPhone }>({
  openPhone: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    const faults: string[] = [];

    await provide(async (person, { clock, path = '/', ...options } = {}) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text()))
          faults.push(message.text());
      });
      context.on('request', (request) => {
        const { hostname } = new URL(request.url());
        if (hostname && hostname !== HOST && !FIRESTORE_PROBE.test(request.url()))
          faults.push(`Outside request: ${request.url()}`);
      });
      if (clock) await context.clock.install({ time: clock });

      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await phone.page.goto(path);
      if (person) {
        await phone.button('Send code').waitFor();
        await phone.signInAs(person);
        if (path === '/') await phone.testId('ledger-card').waitFor();
      }
      return phone;
    });

    expect.soft(faults).toEqual([]);
    await Promise.all(phones.map(({ page }) => page.context().close()));
  },
});
