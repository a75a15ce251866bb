import { z } from 'zod';
import { fieldsOf, type Envelope } from '../records/envelope';

const listSchema = z.array(z.looseObject({}));

/** What the server holds about a person and copies to no device. */
export const serverHoldingsSchema = z.object({
  signIn: z.object({ email: z.string().nullable(), apple: z.boolean(), since: z.string() }),
  purchases: listSchema,
  /** By space, then by collection. */
  spaces: z.record(z.string(), z.record(z.string(), listSchema)),
});
export type ServerHoldings = z.infer<typeof serverHoldingsSchema>;

const timeOf = (instant: number) => new Date(instant).toJSON();

/** A record as a person would want to read it, without what only syncing needs. */
export const forDownload = (record: Envelope) => ({
  id: record.id,
  ...fieldsOf(record),
  createdAt: timeOf(record.createdAt),
  editedAt: timeOf(Math.max(record.createdAt, record.editedAt)),
});
