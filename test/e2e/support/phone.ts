import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { urlOf } from '@/dev/ports';
import { ports } from '@/dev/stack/settings';
import { WEB_EXPORT } from '@/dev/stack/web';

type Name = string | RegExp;

interface TypedEntry {
  amount: string;
  ledger?: string;
  kind?: string;
  category?: string;
  payee?: string;
  paidBy?: string;
}

/** One person's phone, driven as they would drive it. Locators see only the screen in front. */
export class Phone {
  constructor(readonly page: Page) {}

  private role(role: Parameters<Page['getByRole']>[0], name: Name) {
    // An open sheet or dialog comes last in the page, and covers any namesake behind it.
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  button = (name: Name) => this.role('button', name);
  field = (name: Name) => this.role('textbox', name);
  text = (text: Name) => this.page.getByText(text).filter({ visible: true }).first();
  testId = (id: string) => this.page.getByTestId(id).filter({ visible: true });
  entry = (text: Name) => this.testId('entry-row').filter({ hasText: text });

  tap = (name: Name) => this.button(name).click();
  choose = (name: Name) => this.role('radio', name).click();
  openTab = (name: Name) => this.role('tab', name).click();

  /** The test login, which skips the e-mail. */
  async signInAs({ id }: { id: string }) {
    await this.page.evaluate((payload) => postMessage({ topic: 'signInAs', payload }), id);
  }

  async signInByMail(email: string) {
    await this.field('E-mail address').fill(email);
    await this.tap('Send code');
    await this.field('Sign-in code').waitFor();
    await this.field('Sign-in code').fill(await codeSentTo(email));
  }

  async typeAmount(amount: string) {
    for (const key of amount) await this.tap(key === '.' ? 'Decimal mark' : key);
  }

  async clearAmount() {
    await this.button('Delete last digit').click({ delay: 700 });
  }

  async chooseLedger(name: string) {
    await this.tap(/^Ledger: /);
    await this.choose(new RegExp(`^${name}`));
  }

  /** Fills in a new entry from Home or Ledger, and stops short of saving it. */
  async draftEntry({ amount, ledger, kind, category, payee, paidBy }: TypedEntry) {
    await this.tap('Add an entry');
    await this.button(/^Kind: /).waitFor();
    if (ledger) await this.chooseLedger(ledger);
    if (kind) {
      await this.tap(/^Kind: /);
      await this.choose(new RegExp(`^${kind} `));
    }
    await this.typeAmount(amount);
    if (category) await this.choose(category);
    if (payee) await this.field('Payee').fill(payee);
    if (paidBy) await this.choose(paidBy);
  }

  async saveEntry() {
    const save = this.button(/^Save (expense|refund|income|transfer)$/);
    await save.click();
    await expect(save).toBeHidden();
  }

  async addEntry(entry: TypedEntry) {
    await this.draftEntry(entry);
    await this.saveEntry();
  }

  async changeAmount(entryText: Name, amount: string) {
    await this.entry(entryText).click();
    await this.tap('Edit');
    await this.clearAmount();
    await this.typeAmount(amount);
    await this.saveEntry();
  }

  /** Cuts the network. The app's own files still load, as they do on a phone. */
  async goOffline() {
    // Chromium treats a page served this way as foreign, and would keep it from the emulators.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.context().route(`${urlOf(ports.app)}/**`, (route) => {
      const file = path.join(
        WEB_EXPORT,
        decodeURIComponent(new URL(route.request().url()).pathname),
      );
      return route.fulfill({
        path: path.extname(file) && existsSync(file) ? file : path.join(WEB_EXPORT, 'index.html'),
      });
    });
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }

  /** Every key and value that the app has stored on this phone. */
  storage(): Promise<[string, string][]> {
    return this.page.evaluate(async () => {
      const result = (request: IDBRequest) =>
        new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const values = (await result(indexedDB.open('twopurse')))
        .transaction('values')
        .objectStore('values');
      const [keys, texts] = await Promise.all([
        result(values.getAllKeys()),
        result(values.getAll()),
      ]);
      return keys.map((key: string, index: number) => [key, texts[index]]);
    });
  }

  async untilAllSent() {
    await expect
      .poll(async () => (await this.storage()).filter(([key]) => key.includes('|outbox|')))
      .toEqual([]);
  }
}

export async function codeSentTo(email: string): Promise<string> {
  const inbox = await (await fetch(`${urlOf(ports.panel)}/inbox`)).json();
  return inbox.find(({ to }) => to === email).subject.slice(0, 6);
}
