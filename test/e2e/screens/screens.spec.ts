import { readdirSync } from 'node:fs';
import { linksFor } from '@/dev/demo/routes';
import { showFace } from '../account/steps';
import { addPerson, expect, test } from '../support';
import type { Phone } from '../support/phone';
import { audit } from './audit';
import { overlayFaults } from './overlays';
import { addCrowdedCouple, previewStatement, showHousehold, type CrowdedCouple } from './people';

const SIGNED_OUT = ['/sign-in', '/verify?email=maximiliana.konstantinopoulou@example.com'];
/** They act and move on, and have journeys of their own. */
const NOT_SCREENS = ['/add', '/undo'];

async function visit(phone: Phone, links: string[]) {
  const { page } = phone;
  const faults = [];
  for (const link of links) {
    await page.goto(link);
    if (link.startsWith('/vault')) await showFace(phone);
    await page.locator('h1, button').filter({ visible: true }).first().waitFor();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    faults.push(...(await audit(page.locator('html'), link)));
  }
  expect(faults).toEqual([]);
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

test.describe('with long names and nine-digit amounts', () => {
  // One after the other, so that the couple is seeded once.
  test.describe.configure({ mode: 'default' });
  let couple: CrowdedCouple;
  test.beforeAll(async () => {
    couple = await addCrowdedCouple();
  });

  test('full: every screen', async ({ openPhone }) => {
    const links = await linksFor(couple.maya, couple.household);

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

    const phone = await openPhone(couple.maya);
    await showHousehold(phone);
    await visit(phone, links);
    await previewStatement(phone);
    expect(await audit(phone.page.locator('html'), 'import preview')).toEqual([]);
  });

  test('sheets: sheets and dialogs', async ({ openPhone }) => {
    const phone = await openPhone(couple.maya);
    await showHousehold(phone);
    expect(await overlayFaults(phone, couple)).toEqual([]);
  });
});
