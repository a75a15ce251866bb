import { readdirSync } from 'node:fs';
import { linksFor } from '@/dev/demo/routes';
import { showFace } from '../account/steps';
import { addPerson, expect, test } from '../support';
import type { Phone } from '../support/phone';
import { accessFaults, layoutFaults } from './audit';
import { addCrowdedCouple } from './people';

const SIGNED_OUT = ['/sign-in', '/verify?email=maximiliana.konstantinopoulou@example.com'];
/** They act and move on, and have journeys of their own. */
const NOT_SCREENS = ['/add', '/undo'];

/** SCREENSHOTS=folder keeps a picture of each screen as it is checked. */
async function visit(phone: Phone, links: string[]) {
  const { page } = phone;
  const faults = new Set<string>();
  for (const link of links) {
    await page.goto(link);
    if (link.startsWith('/vault')) await showFace(phone);
    await page.locator('h1, button').filter({ visible: true }).first().waitFor();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      for (const width of [320, 768, 390]) {
        await page.setViewportSize({ width, height: 844 });
        // A chart measures itself after a resize, so only a fault that lasts is one.
        const found = await expect
          .poll(() => layoutFaults(page), { timeout: 2000 })
          .toEqual([])
          .then(
            () => [],
            () => layoutFaults(page),
          );
        for (const fault of found) faults.add(`${link} at ${width}: ${fault}`);
        if (process.env.SCREENSHOTS) {
          const name = link.replace(/[\w-]{36}/g, '').replace(/\W+/g, '-');
          await page.screenshot({
            path: `${process.env.SCREENSHOTS}/${test.info().title.split(/\W/)[0]}-${colorScheme}-${width}${name}.png`,
          });
        }
      }
      for (const fault of await accessFaults(
        page,
        colorScheme === 'dark' ? ['color-contrast'] : undefined,
      ))
        faults.add(`${link} in ${colorScheme}: ${fault}`);
    }
  }
  expect([...faults]).toEqual([]);
}

test.describe.configure({ timeout: 900_000 });

test('new: every screen before the tabs', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await visit(phone, SIGNED_OUT);
  await phone.signInAs({ id: crypto.randomUUID() });
  await phone.field('Your name').waitFor();
  await visit(phone, ['/welcome']);
});

test('empty: every screen of a new account', async ({ openPhone }) => {
  const person = await addPerson('Sam');
  await visit(await openPhone(person), await linksFor(person));
});

test('full: every screen with long names and nine-digit amounts', async ({ openPhone }) => {
  const { maya, household } = await addCrowdedCouple();
  const links = await linksFor(maya, household);

  const paths = [...links, ...SIGNED_OUT, ...NOT_SCREENS, '/welcome'].map(
    (link) => link.split('?')[0],
  );
  const unvisited = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/[_+]/.test(file))
    .map(
      (file) =>
        `/${file}`.replace(/\/\([\w,]+\)|(\/index)?\.tsx$/g, '').replace(/\[\w+\]/g, '[^/]+') ||
        '/',
    )
    .filter((route) => !paths.some((path) => new RegExp(`^${route}$`).test(path)));
  expect(unvisited).toEqual([]);

  const phone = await openPhone(maya);
  await phone.openTab('Ledger');
  await phone.chooseLedger('Household');
  await phone.entry('987,654,321').waitFor();
  await visit(phone, links);
});
