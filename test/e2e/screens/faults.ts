import type { Locator } from '@playwright/test';
import axe from 'axe-core';
import { en } from '@/src/locales/en';

const RAW_KEY = `\\b(${Object.keys(en).join('|')})\\.[a-z]\\w*\\.?[a-zA-Z]|\\{\\{|\\bundefined\\b|\\bNaN\\b`;

/** Sideways overflow, an amount that is cut short, a small touch area or an untranslated key. */
export const layoutFaults = (view: Locator): Promise<string[]> =>
  view.evaluate(async (root: HTMLElement, rawKey) => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const faults = [];
    const name = (element) =>
      `"${(element.ariaLabel ?? element.innerText ?? '').trim().slice(0, 40)}"`;
    const scrollsSideways = (element) =>
      element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));

    for (const element of root.querySelectorAll<HTMLElement>('*')) {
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

    const labels = [...root.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel);
    const untranslated = new RegExp(rawKey).exec([root.innerText, ...labels].join('\n'));
    return untranslated ? [...faults, `"${untranslated[0]}" is not a word`] : faults;
  }, RAW_KEY);

/** Text that spills out of its box, a word broken in two, or a short text that is cut off. */
export const textFaults = (view: Locator): Promise<string[]> =>
  view.evaluate((root) => {
    const faults = [];
    const linesOf = (node, from, to) => {
      const range = new Range();
      range.setStart(node, from);
      range.setEnd(node, to);
      return new Set([...range.getClientRects()].flatMap(({ width, top }) => (width ? top : [])))
        .size;
    };
    const spills = (inner: DOMRect, holder: HTMLElement) => {
      const { display, position, overflow, margin } = getComputedStyle(holder);
      if (display === 'contents') return spills(inner, holder.parentElement);
      if (/absolute|fixed/.test(position) || /auto|scroll/.test(overflow) || holder === root)
        return false;
      const { left, right, top, bottom } = holder.getBoundingClientRect();
      const excess = Math.max(
        left - inner.left,
        inner.right - right,
        top - inner.top,
        inner.bottom - bottom,
      );
      // A negative margin is meant to reach out of its parent.
      const reachesOut = margin.includes('-');
      return excess > 2 || (!reachesOut && spills(inner, holder.parentElement));
    };

    for (const text of root.querySelectorAll<HTMLElement>('[dir=auto]:not(input, textarea)')) {
      const words = text.innerText;
      if (!text.checkVisibility({ visibilityProperty: true }) || !/[\p{L}\d]/u.test(words))
        continue;
      if (text.closest('[role=img]')) continue;
      if (spills(text.getBoundingClientRect(), text)) faults.push(`"${words}" spills out`);

      const isCut =
        getComputedStyle(text).overflow !== 'visible' &&
        (text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight * 1.2);
      if (isCut && (words.length <= 12 || text.clientWidth < 24))
        faults.push(`"${words}" is cut off`);

      for (const node of text.childNodes) {
        if (!(node instanceof Text)) continue;
        for (const { 0: word, index } of node.data.matchAll(/(?<=^|[\s$])[\p{L}\d.,]+(?=$|\s)/gu)) {
          if (word.length <= 14 && linesOf(node, index, index + word.length) > 1)
            faults.push(`"${word}" is broken in two`);
        }
      }
    }
    return faults;
  });

export async function accessFaults(view: Locator, onlyRules?: string[]): Promise<string[]> {
  const page = view.page();
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await view.evaluate(
    (root, runOnly) => (window as any).axe.run(root, { runOnly, resultTypes: ['violations'] }),
    onlyRules,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes: [{ html, failureSummary }] }) =>
        `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 160)} ${failureSummary.slice(25, 200)}`,
    );
}
