import { z } from 'zod';
import { settlementSchema } from '../household/balance';
import type { Edit } from '../records/edit';
import type { Stored } from '../records/envelope';
import { instantSchema } from '../values/day';
import { idSchema } from '../values/text';

export const MAX_ROWS = 50_000;
export const MAX_PAYMENTS = 2000;
export const MAX_FILE_NAME_LENGTH = 120;

export const importSchema = z.strictObject({
  ledgerId: idSchema,
  /** Whether that ledger is a household's. */
  shared: z.boolean(),
  fileName: z.string().max(MAX_FILE_NAME_LENGTH),
  /** How many entries it adds. */
  count: z.int().min(0).max(MAX_ROWS),
  /** All the file's payments between the partners, until the import closes. */
  payments: z.array(settlementSchema).max(MAX_PAYMENTS),
  /** The settlements that the new ones among those became. */
  settlementIds: z.array(idSchema),
  /** `stopped` ran out of time, or lost its household, before all of it had arrived. */
  status: z.enum(['open', 'closed', 'stopped', 'undoing', 'undone']),
  /** Its rows skip the activity log, so the rules admit them only below this id and until then. */
  endRowId: idSchema,
  expiresAt: instantSchema,
});
export type Import = Stored<z.infer<typeof importSchema>>;

/** The id of an import's entry. Padded, so that ids sort in the file's order. */
export const rowIdOf = (importId: string, index: number): string =>
  `${importId}_${String(index).padStart(5, '0')}`;

export const isTakenBack = ({ status }: Import): boolean =>
  status === 'undoing' || status === 'undone';

/** Not a person's own change to such a row, which has to outlast an undo that fails. */
export const isRowOf =
  (importId: string) =>
  ({ yields, fields }: Edit): boolean =>
    yields && 'importId' in fields && fields.importId === importId;
