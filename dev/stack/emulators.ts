import {
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  watchFile,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { context } from 'esbuild';
import { HOST, PROJECT_ID, urlOf } from '../ports';
import { requireFirebase, requireFreePorts } from './prerequisites';
import { onStop, startServer } from './processes';
import { inCache, ports, ROOT } from './settings';

interface EmulatorOptions {
  functions: boolean;
  /** Where data is kept between runs. Without it, every run starts empty. */
  dataFolder?: string;
}

const folder = inCache(`emulators-${ports.panel}`);

/** Bundles the functions' dev entry, again on every change. */
async function watchFunctions() {
  const bundler = await context({
    entryPoints: [path.join(ROOT, 'dev/functions/index.ts')],
    outfile: path.join(folder, 'functions/lib/index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  onStop(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();
  copyFileSync(
    path.join(ROOT, 'functions/package.json'),
    path.join(folder, 'functions/package.json'),
  );
}

/** The CLI reads rules only from inside its own folder. */
function watchRules() {
  const rules = path.join(ROOT, 'firestore.rules');
  const copy = () => copyFileSync(rules, path.join(folder, 'firestore.rules'));
  copy();
  watchFile(rules, { interval: 500 }, copy);
}

function writeConfig() {
  const at = (port: number) => ({ host: HOST, port });
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: at(ports.auth),
      firestore: { ...at(ports.firestore), websocketPort: ports.firestoreSocket },
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(path.join(folder, 'firebase.json'), JSON.stringify(config));
}

export async function startEmulators({ functions, dataFolder }: EmulatorOptions) {
  requireFirebase();
  await requireFreePorts();
  mkdirSync(folder, { recursive: true });
  writeConfig();
  watchRules();
  if (functions) await watchFunctions();

  const command = [
    ...['firebase', 'emulators:start', '--project', PROJECT_ID],
    ...['--only', functions ? 'auth,firestore,functions' : 'auth,firestore'],
    ...(dataFolder ? ['--export-on-exit', dataFolder] : []),
    ...(dataFolder && existsSync(dataFolder) ? ['--import', dataFolder] : []),
  ];
  // The CLI finds its hub through a file in the temporary folder, so each stack gets its own.
  const temporary = mkdtempSync(path.join(tmpdir(), 'twopurse-'));
  onStop(() => rmSync(temporary, { recursive: true, force: true }));
  await startServer('emulators', command, /All emulators ready/, {
    cwd: folder,
    env: { TMPDIR: temporary, FUNCTIONS_DISCOVERY_TIMEOUT: '90' },
  });
}

/** For seeding: the emulator would otherwise run a function for every document. */
export async function withoutTriggers<Result>(work: () => Promise<Result>): Promise<Result> {
  const switchTriggers = (state: 'enable' | 'disable') =>
    fetch(`${urlOf(ports.hub)}/functions/${state}BackgroundTriggers`, { method: 'PUT' });
  await switchTriggers('disable');
  try {
    return await work();
  } finally {
    await switchTriggers('enable');
  }
}
