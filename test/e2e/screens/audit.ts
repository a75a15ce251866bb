import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { en } from '@/src/locales/en';

const RAW_KEY = `\\b(${Object.keys(en).join('|')})\\.[a-z]\\w*\\.?[a-zA-Z]|\\{\\{|\\bundefined\\b|\\bNaN\\b`;

/** Sideways overflow, an amount that is cut short, a small touch area or an untranslated key. */
export const layoutFaults = (page: Page): Promise<string[]> =>
  page.evaluate(async (rawKey) => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const faults = [];
    const name = (element) =>
      `"${(element.ariaLabel ?? element.innerText ?? '').trim().slice(0, 40)}"`;
    const scrollsSideways = (element) =>
      element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));

    for (const element of document.body.querySelectorAll<HTMLElement>('*')) {
      if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
      const { left, right } = element.getBoundingClientRect();
      const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
      const isControl = element.matches(
        'button, a, input, textarea, [role=radio], [role=tab], [role=switch], [role=checkbox]',
      );

      if (
        (hasText || isControl) &&
        (left < -1 || right > innerWidth + 1) &&
        !scrollsSideways(element)
      )
        faults.push(`${name(element)} runs off the screen`);
      if (
        hasText &&
        /^[−+]?\D{1,4}[\d,.]+$/.test(element.innerText) &&
        element.scrollWidth > element.clientWidth + 1 &&
        element.clientWidth > 0
      )
        faults.push(`${name(element)} is cut short`);
      if (isControl && Math.min(element.offsetWidth, element.offsetHeight) < 44)
        faults.push(`${name(element)} is too small to tap`);
    }
    if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');

    const labels = [...document.querySelectorAll('[aria-label]')].map(
      (element) => element.ariaLabel,
    );
    const untranslated = new RegExp(rawKey).exec([document.body.innerText, ...labels].join('\n'));
    return untranslated ? [...faults, `"${untranslated[0]}" is not a word`] : faults;
  }, RAW_KEY);

export async function accessFaults(page: Page, onlyRules?: string[]): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) => (window as any).axe.run({ runOnly, resultTypes: ['violations'] }),
    onlyRules,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes: [{ html, failureSummary }] }) =>
        `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 160)} ${failureSummary.slice(25, 200)}`,
    );
}
