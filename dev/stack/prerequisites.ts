import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from '../ports';
import { ports } from './settings';

function findProgram(names: string[], advice: string): string {
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error(advice);
  return found;
}

export function requireFirebase() {
  findProgram(
    ['firebase'],
    'The Firebase CLI is not on PATH: install it with `npm install -g firebase-tools`.',
  );
  findProgram(['java'], 'Java is not on PATH: the Firestore emulator needs it.');
}

export const findChromium = (): string =>
  findProgram(
    process.env.CHROMIUM
      ? [process.env.CHROMIUM]
      : ['chromium', 'chromium-browser', 'google-chrome'],
    'Chromium is not on PATH: install it, or set CHROMIUM to its path.',
  );

export async function requireFreePorts() {
  for (const port of Object.values(ports)) {
    const probe = createServer().listen(port, HOST);
    await once(probe, 'listening').catch(() => {
      throw new Error(
        `Port ${port} is busy: free it, or set TWOPURSE_PORT to start at another port.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
