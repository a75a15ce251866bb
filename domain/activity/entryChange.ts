import type { z } from 'zod';
import { entryFieldsSchema, type Entry } from '../ledger/entry';
import { isLive } from '../records/envelope';

/** What a partner can see of an entry. */
export const entryFactsSchema = entryFieldsSchema.pick({
  amount: true,
  currency: true,
  amountHome: true,
  kind: true,
  payee: true,
  date: true,
  categoryId: true,
  paidBy: true,
  split: true,
  note: true,
});
export type EntryFacts = z.infer<typeof entryFactsSchema>;

/** Picked and not parsed: whatever the rules admitted counts in the balance, so it must be logged. */
export const factsOf = (entry: EntryFacts) =>
  Object.fromEntries(
    Object.entries(entry).filter(([field]) => field in entryFactsSchema.shape),
  ) as EntryFacts;

const sameAmount = (a: EntryFacts, b: EntryFacts) =>
  Math.abs(a.amount) === Math.abs(b.amount) && a.currency === b.currency;

const DIFFERS = {
  amount: (a, b) => !sameAmount(a, b),
  /** The same foreign amount at another rate. */
  value: (a, b) => sameAmount(a, b) && Math.abs(a.amountHome) !== Math.abs(b.amountHome),
  kind: (a, b) => a.kind !== b.kind,
  payee: (a, b) => a.payee !== b.payee,
  date: (a, b) => a.date !== b.date,
  category: (a, b) => a.categoryId !== b.categoryId,
  paidBy: (a, b) => a.paidBy !== b.paidBy,
  split: (a, b) => a.split?.mode !== b.split?.mode || a.split?.shareA !== b.split?.shareA,
  note: (a, b) => a.note !== b.note,
} satisfies Record<string, (a: EntryFacts, b: EntryFacts) => boolean>;
export type EntryAspect = keyof typeof DIFFERS;

export const changedAspects = (before: EntryFacts, after: EntryFacts): EntryAspect[] =>
  (Object.keys(DIFFERS) as EntryAspect[]).filter((aspect) => DIFFERS[aspect](before, after));

/** What one write did to a shared entry, or null if it changed nothing that a partner can see. */
export function entryChange(before: Entry | undefined, after: Entry) {
  const entry = factsOf(after);
  if (!before || !isLive(before)) {
    if (!isLive(after)) return null;
    const added = after.recurringId ? 'recur' : 'create';
    return { action: before ? 'restore' : added, entry, before: null } as const;
  }

  const earlier = factsOf(before);
  if (!isLive(after)) return { action: 'delete', entry: earlier, before: null } as const;
  if (changedAspects(earlier, entry).length === 0) return null;
  return { action: 'edit', entry, before: earlier } as const;
}
