import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { build } from 'esbuild';
import sirv from 'sirv';
import type { Mail } from '@/functions/src/signIn/mailer';
import { HOST } from '../ports';
import { ports, ROOT } from './settings';

/** Serves the page that holds the phone's frame, and the inbox as JSON. */
export async function startPanel(inbox: Mail[]) {
  const folder = path.join(ROOT, 'dev/panel');
  const { outputFiles } = await build({
    entryPoints: [path.join(folder, 'panel.ts')],
    bundle: true,
    write: false,
  });
  const serveFile = sirv(folder, { dev: true });

  const server = createServer((request, response) => {
    const send = (type: string, body?: string) =>
      response.writeHead(200, { 'content-type': type }).end(body);
    if (request.url === '/inbox') send('application/json', JSON.stringify(inbox));
    else if (request.url === '/panel.js') send('text/javascript', outputFiles[0]?.text);
    else serveFile(request, response);
  });
  await once(server.listen(ports.panel, HOST), 'listening');
}
