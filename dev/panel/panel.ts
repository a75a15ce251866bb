import type { Mail } from '@/functions/src/signIn/mailer';
import { HOST, portsFrom, urlOf } from '../ports';

const MAILS_SHOWN = 5;

// The app trusts messages from one origin, so `localhost` is sent to it.
if (location.hostname !== HOST) location.hostname = HOST;

const appUrl = urlOf(portsFrom(Number(location.port)).app);
const app = document.querySelector('#app') as HTMLIFrameElement;
const airplane = document.querySelector('#airplane') as HTMLInputElement;
const tellApp = (topic: string, payload: unknown) =>
  app.contentWindow?.postMessage({ topic, payload }, appUrl);

app.src = appUrl;
airplane.onchange = () => tellApp('airplaneMode', airplane.checked);
for (const button of document.querySelectorAll<HTMLElement>('[data-user]')) {
  button.onclick = () => tellApp('signInAs', button.dataset.user);
}

let shownInbox = '';
setInterval(async () => {
  const inbox = await (await fetch('/inbox')).text();
  if (inbox === shownInbox) return;
  shownInbox = inbox;
  const items = (JSON.parse(inbox) as Mail[])
    .slice(0, MAILS_SHOWN)
    .map(({ to, subject }) =>
      Object.assign(document.createElement('li'), { textContent: `${subject}\n${to}` }),
    );
  document.querySelector('#inbox')?.replaceChildren(...items);
}, 1000);
