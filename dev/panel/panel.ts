import type { Mail } from '@/functions/src/signIn/mailer';
import { HOST, portsFrom, urlOf } from '../ports';
import { startHomeScreen } from './homeScreen';

const MAILS_SHOWN = 5;

// The app trusts messages from one origin, so `localhost` is sent to it.
if (location.hostname !== HOST) location.hostname = HOST;

const appUrl = urlOf(portsFrom(Number(location.port)).app);
const app = document.querySelector('#app') as HTMLIFrameElement;
const airplane = document.querySelector('#airplane') as HTMLInputElement;
const store = document.querySelector('#store') as HTMLSelectElement;
const screenLock = document.querySelector('#screen-lock') as HTMLSelectElement;
const textSize = document.querySelector('#text-size') as HTMLSelectElement;
const refund = document.querySelector('#refund') as HTMLButtonElement;
const tellApp = (topic: string, payload: unknown) =>
  app.contentWindow?.postMessage({ topic, payload }, appUrl);

app.src = appUrl;
airplane.onchange = () => tellApp('airplaneMode', airplane.checked);
store.onchange = () => tellApp('storeMood', store.value);
screenLock.onchange = () => tellApp('screenLock', screenLock.value);
textSize.onchange = () => tellApp('fontScale', Number(textSize.value));
refund.onclick = () => tellApp('storeRefund', null);
app.onload = () => {
  for (const control of [airplane, store, screenLock, textSize])
    control.dispatchEvent(new Event('change'));
};
for (const button of document.querySelectorAll<HTMLElement>('[data-user]')) {
  button.onclick = () => tellApp('signInAs', button.dataset.user);
}
for (const button of document.querySelectorAll<HTMLElement>('[data-action]')) {
  button.onclick = () => tellApp('quickAction', button.dataset.action);
}

const showWidgets = startHomeScreen(
  document.querySelector('#widgets') as HTMLElement,
  (route) => (app.src = `${appUrl}/${route}`),
);
addEventListener('message', ({ origin, data }) => {
  if (origin === appUrl && data?.topic === 'widgets') showWidgets(data.payload);
});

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
