import { randomUUID } from 'node:crypto';
import { manageImportCall, type Opening } from '@/domain/imports/calls';
import type { SeededLedger } from './people';
import { server } from './server';

/** Resolves to the import's id. By default it announces two rows. */
export async function openImport(
  person: { id: string },
  ledger: SeededLedger,
  { importId = randomUUID(), ...details }: Partial<Opening & { importId: string }> = {},
): Promise<string> {
  const file = { fileName: 'statement.csv', count: 2, payments: [] };
  const opening = { ledgerId: ledger.id, shared: !!ledger.seatA, ...file, ...details };
  await server.call(person, manageImportCall, { action: 'open', importId, opening });
  return importId;
}
