import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { inCache, ports, ROOT, TOOL_ENVIRONMENT } from './settings';

const cleanUps: (() => unknown)[] = [];
let stopping: Promise<void> | undefined;

export const onStop = (cleanUp: () => unknown) => void cleanUps.push(cleanUp);

function stop(exitCode: number) {
  return (stopping ??= (async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
    process.exit(exitCode);
  })());
}

function fail({ message }: Error) {
  if (!stopping) console.error(message);
  return stop(1);
}

/** Runs a script, and stops all that it started when it ends, fails or is interrupted. */
export function runScript(script: () => Promise<unknown>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop(130));
  script().then(() => stop(0), fail);
}

export const untilInterrupted = () => new Promise(() => undefined);

type Options = Pick<SpawnOptions, 'cwd' | 'stdio' | 'detached'> & { env?: Record<string, string> };

function launch([program = '', ...args]: string[], options: Options) {
  const child = spawn(program, args, {
    cwd: ROOT,
    ...options,
    env: { ...process.env, ...TOOL_ENVIRONMENT, ...options.env },
  });
  const exited = once(child, 'exit');
  onStop(() => child.kill('SIGINT') && exited);
  return { child, exited };
}

export async function runToEnd(command: string[], options: Options = {}) {
  const [code] = await launch(command, { stdio: 'inherit', ...options }).exited;
  if (code !== 0) throw new Error(`\`${command.slice(0, 2).join(' ')}\` failed.`);
}

/** Starts a server, with its output in a log file, and waits for it to print `ready`. */
export async function startServer(
  name: string,
  command: string[],
  ready: RegExp,
  options: Options = {},
) {
  mkdirSync(inCache('logs'), { recursive: true });
  const logPath = inCache('logs', `${name}-${ports.panel}.log`);
  const log = createWriteStream(logPath);
  // In its own process group, Ctrl-C reaches it once, through us, and it has time to save.
  const { child, exited } = launch(command, {
    ...options,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  void exited.then(() => fail(new Error(`The ${name} stopped: see ${logPath}`)), fail);

  await new Promise<void>((resolve) => {
    for (const output of [child.stdout, child.stderr]) {
      output?.on('data', (text: Buffer) => {
        log.write(text);
        if (ready.test(String(text))) resolve();
      });
    }
  });
}
