import { startEmulators } from './stack/emulators';
import { startInbox } from './stack/inbox';
import { startPanel } from './stack/panel';
import { findChromium } from './stack/prerequisites';
import { runScript, runToEnd, untilInterrupted } from './stack/processes';
import { ADMIN_ENVIRONMENT } from './stack/settings';
import { exportWeb, serveWebExport } from './stack/web';

/**
 * withStack LEVEL [COMMAND…] runs a command against an empty local stack, or keeps the stack up.
 * `database` is Auth and Firestore; `server` adds the functions and mail; `app` adds the web export.
 */
const [level, ...command] = process.argv.slice(2);

runScript(async () => {
  if (level === 'app') findChromium();
  await Promise.all([
    startEmulators({ functions: level !== 'database' }),
    level === 'app' && exportWeb(),
  ]);
  if (level !== 'database') await startPanel(await startInbox());
  if (level === 'app') await serveWebExport();

  if (command.length > 0) return runToEnd(command, { env: ADMIN_ENVIRONMENT });
  console.log('The stack is up (Ctrl-C stops it)');
  return untilInterrupted();
});
