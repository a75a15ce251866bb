import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { HOST, urlOf } from '../ports';
import { runToEnd, startServer } from './processes';
import { inCache, ports, ROOT } from './settings';
import { copySystemFonts } from './systemFonts';

const DEV = path.join(ROOT, 'dev');
export const WEB_EXPORT = inCache('web');

/** What the browser loads at run time from /vendor, in place of a CDN. */
const VENDOR_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

function copyVendorFiles() {
  for (const file of VENDOR_FILES) {
    cpSync(
      path.join(ROOT, 'node_modules', file),
      path.join(DEV, 'public/vendor', path.basename(file)),
    );
  }
  copySystemFonts(path.join(DEV, 'public/vendor'));
}

/** The app under Metro, reloading as files change. */
export async function startMetro() {
  copyVendorFiles();
  await startServer('bundler', ['expo', 'start', '--port', String(ports.app)], /Waiting on/, {
    cwd: DEV,
  });
  const page = await (await fetch(urlOf(ports.app))).text();
  // Asking for the bundle builds it, so that the first visit is not a long blank page.
  await (await fetch(urlOf(ports.app) + /<script src="([^"]+)"/.exec(page)?.[1])).arrayBuffer();
}

/** The production build of the dev entry, which tests and the benchmark drive. */
export async function exportWeb() {
  copyVendorFiles();
  await runToEnd(['expo', 'export', '--platform', 'web', '--output-dir', WEB_EXPORT], {
    cwd: DEV,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function serveWebExport() {
  const serveFile = sirv(WEB_EXPORT, {
    dev: true,
    etag: true,
    single: true,
    dotfiles: true,
    // A page may measure its own memory only when it is isolated.
    setHeaders: (response) =>
      response
        .setHeader('Cross-Origin-Opener-Policy', 'same-origin')
        .setHeader('Cross-Origin-Embedder-Policy', 'credentialless'),
  });
  await once(createServer(serveFile).listen(ports.app, HOST), 'listening');
}
