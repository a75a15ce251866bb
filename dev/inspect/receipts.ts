import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { parseReceipt } from '@/domain/receipts/parseReceipt';

const box = { x: z.number(), y: z.number(), width: z.number(), height: z.number() };
const receiptSchema = z.object({
  id: z.string().or(z.number()),
  lines: z.array(z.object({ text: z.string(), ...box })),
  locale: z.string(),
});

function readReceipt(json: string, lineNumber: number) {
  try {
    return receiptSchema.parse(JSON.parse(json));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : 'It is not JSON.';
    throw new Error(`Line ${lineNumber} should be {id, lines, locale}. ${reason}`, { cause });
  }
}

/** Prints what the app reads from each receipt in a JSON Lines file. */
export async function inspectReceipts([file, ...extra]: string[]): Promise<void> {
  if (!file || extra.length > 0)
    throw new Error('Usage: npm run -s inspect -- receipts FILE.jsonl');

  const receipts = new TextDecoder()
    .decode(await readFile(file))
    .split('\n')
    .flatMap((json, index) => (json.trim() ? [readReceipt(json, index + 1)] : []));

  for (const { id, lines, locale } of receipts) {
    const { merchant, date, total } = parseReceipt(lines, { locale });
    console.log(JSON.stringify({ id, merchant, date, total }));
  }
}
