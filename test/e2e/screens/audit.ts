import type { Locator } from '@playwright/test';
import { expect, test } from '../support';
import { accessFaults, layoutFaults, textFaults } from './faults';

interface Look {
  colorScheme: 'light' | 'dark';
  width: number;
  fontScale?: number;
}

const LARGE_TEXT: Look = { colorScheme: 'light', width: 390, fontScale: 2 };

const EVERY_LOOK: Look[] = [
  LARGE_TEXT,
  ...(['light', 'dark'] as const).flatMap((colorScheme) =>
    [320, 768, 390].map((width) => ({ colorScheme, width })),
  ),
];

export const TIGHTEST_LOOKS: Look[] = [LARGE_TEXT, { colorScheme: 'dark', width: 320 }];

/** What is wrong with a screen or a sheet. SCREENSHOTS=folder keeps a picture of each look. */
export async function audit(view: Locator, name: string, looks = EVERY_LOOK): Promise<string[]> {
  const page = view.page();
  const faults = new Set<string>();
  const inspect = async () => [...(await layoutFaults(view)), ...(await textFaults(view))];

  for (const [index, { colorScheme, width, fontScale = 1 }] of looks.entries()) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 844 });
    await page.evaluate((payload) => postMessage({ topic: 'fontScale', payload }), fontScale);

    // A chart measures itself after a resize, so only a fault that lasts is one.
    const found = await expect
      .poll(inspect, { timeout: 2000 })
      .toEqual([])
      .then(() => [], inspect);
    // axe-core is slow, so it runs once for each colour scheme.
    if (looks[index + 1]?.colorScheme !== colorScheme)
      found.push(
        ...(await accessFaults(view, colorScheme === 'dark' ? ['color-contrast'] : undefined)),
      );

    const look = `${fontScale > 1 ? 'large' : colorScheme}-${width}`;
    for (const fault of found) faults.add(`${name}, ${look}: ${fault}`);
    if (process.env.SCREENSHOTS) {
      const file = `${test.info().title.split(/\W/)[0]}-${look}-${name.replace(/[\w-]{36}/g, '')}`;
      await page.screenshot({
        path: `${process.env.SCREENSHOTS}/${file.replace(/\W+/g, '-')}.png`,
      });
    }
  }
  return [...faults];
}
