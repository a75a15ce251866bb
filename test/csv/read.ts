import { interpret } from '@/domain/csv/interpret';
import { readTable } from '@/domain/csv/table';
import { toDecimal } from '@/domain/values/money';

export const HOUSEHOLD = { mySeat: 'a', names: { a: 'Ana', b: 'Ben' } };

/** Previews text or bytes, by default for an American's private ledger. */
export function preview(file, destination = {}, choices = {}) {
  const { table, refusal } = readTable(Uint8Array.from(Buffer.from(file)));
  if (refusal) throw new Error(refusal.code);
  return interpret(table, { locale: 'en-US', currency: 'USD', ...destination }, choices);
}

export const lines = (...rows) => rows.join('\n');

export const brief = ({ entries }) =>
  entries.map(({ date, amount, currency, payee }) =>
    `${date} ${toDecimal(amount, currency)} ${currency} ${payee}`.trim(),
  );

export const asked = ({ questions }) => questions.map(({ code }) => code);

export const skips = ({ skipped }) => skipped.map(({ line, reason }) => `${line} ${reason.code}`);
