import { readFile } from 'node:fs/promises';
import { PROJECT_ID, urlOf } from '@/dev/ports';
import { ports } from '@/dev/stack/settings';
import { expect, records } from '../support';
import type { Phone } from '../support/phone';

/** Picks a file on the Import screen, which it opens first unless it is showing. */
export async function chooseFile(phone: Phone, content: string | Buffer, name = 'statement.csv') {
  if (!(await phone.button('Choose a file').isVisible())) await phone.page.goto('/import');
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choose a file'),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function exportLedger(phone: Phone, ledger: RegExp): Promise<Buffer> {
  await phone.page.goto('/export');
  await phone.choose(ledger);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(/^Export \d/),
  ]);
  return readFile(await download.path());
}

export const untilImportsAre = ({ space }, statuses: string[]) =>
  expect
    .poll(async () => (await records(space, 'imports').list()).map(({ status }) => status).sort())
    .toEqual(statuses);

/** On a slow machine the emulator can take longer to start a function than a step may wait. */
export async function startImportFunction() {
  const { status } = await fetch(
    `${urlOf(ports.functions)}/${PROJECT_ID}/us-central1/manageImport`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ data: { action: 'wake' } }),
    },
  );
  expect(status).toBe(401);
}
