import { addDemoCouple } from './demo';
import { urlOf } from './ports';
import { startEmulators, withoutTriggers } from './stack/emulators';
import { startInbox } from './stack/inbox';
import { startPanel } from './stack/panel';
import { onStop, runScript, untilInterrupted } from './stack/processes';
import { inCache, ports } from './stack/settings';
import { startMetro } from './stack/web';

runScript(async () => {
  console.log('Starting the emulators and the app…');
  await startEmulators({ functions: true, dataFolder: inCache('dev-data') });
  await startPanel(await startInbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`)));
  await Promise.all([withoutTriggers(addDemoCouple), startMetro()]);

  console.log(`Twopurse is running at ${urlOf(ports.panel)} (Ctrl-C stops it)`);
  onStop(() => console.log('\nSaving the data and stopping…'));
  await untilInterrupted();
});
