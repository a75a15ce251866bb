import { SECOND } from '@/domain/values/duration';
import type { LocalNotification } from '@/src/services/notifications';

const SHOWN_FOR = 5 * SECOND;

const STYLE = `
  div { position: fixed; z-index: 10000; top: 8px; left: 8px; right: 8px; padding: 12px 16px;
    border-radius: 20px; background: #1f2937f5; color: #fff; font: 14px/20px Inter_400Regular, sans-serif;
    box-shadow: 0 8px 24px #0005; pointer-events: none; }
  b, span { display: block; }
  button { margin: 6px 16px 0 0; padding: 0; border: 0; background: none; color: #93c5fd;
    font: inherit; cursor: pointer; pointer-events: auto; }`;

// Like a phone's own banner, it is no part of the app's page: a closed root keeps it out of queries.
const root = document.body
  .appendChild(document.createElement('aside'))
  .attachShadow({ mode: 'closed' });

const element = (tag: string, textContent = '') =>
  Object.assign(document.createElement(tag), { textContent });

export function showBanner(
  { title, body, route, action }: LocalNotification,
  open: (route: string) => void,
) {
  const banner = element('div');
  banner.append(element('b', title), element('span', body));
  for (const link of [route && { label: 'Open', route }, action]) {
    if (!link) continue;
    banner.appendChild(element('button', link.label)).onclick = () => {
      banner.remove();
      open(link.route);
    };
  }
  root.replaceChildren(element('style', STYLE), banner);
  setTimeout(() => banner.remove(), SHOWN_FOR);
}
