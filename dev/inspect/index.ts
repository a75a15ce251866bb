import { inspectCsv } from './csv';
import { inspectReceipts } from './receipts';
import { inspectTrips } from './trips';

const COMMANDS = new Map([
  ['csv', inspectCsv],
  ['receipts', inspectReceipts],
  ['trips', inspectTrips],
]);

async function inspect([name = '', ...args]: string[]) {
  const command = COMMANDS.get(name);
  if (!command)
    throw new Error(`Usage: npm run -s inspect -- ${[...COMMANDS.keys()].join('|')} FILE`);
  await command(args);
}

inspect(process.argv.slice(2)).catch(({ message }: Error) => {
  console.error(message);
  process.exitCode = 1;
});
