import { z } from 'zod';
import { parseReceipt } from '@/domain/receipts/parseReceipt';
import { readJsonLines } from './jsonLines';

const box = { x: z.number(), y: z.number(), width: z.number(), height: z.number() };
const receiptSchema = z.object({
  id: z.string().or(z.number()),
  lines: z.array(z.object({ text: z.string(), ...box })),
  locale: z.string(),
});

/** Prints what the app reads from each receipt in a JSON Lines file. */
export async function inspectReceipts([file, ...extra]: string[]): Promise<void> {
  if (!file || extra.length > 0)
    throw new Error('Usage: npm run -s inspect -- receipts FILE.jsonl');

  const receipts = await readJsonLines(file, receiptSchema, '{id, lines, locale}');
  for (const { id, lines, locale } of receipts) {
    const { merchant, date, total } = parseReceipt(lines, { locale });
    console.log(JSON.stringify({ id, merchant, date, total }));
  }
}
