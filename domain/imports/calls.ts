import { z } from 'zod';
import { defineCall } from '../server/call';
import { importSchema } from './record';

export type ImportRefusal = 'historyArriving' | 'tooManyPayments';

const onImport = z.object({ importId: z.uuid() });

const openingSchema = importSchema.pick({
  ledgerId: true,
  shared: true,
  fileName: true,
  count: true,
  payments: true,
});
export type Opening = z.infer<typeof openingSchema>;

/**
 * Every action is safe to repeat. `close` is not `done` while rows are missing, and a large `undo`
 * is repeated until it is. `wake` starts the function, so that `open` does not wait for that.
 */
export const manageImportCall = defineCall(
  'manageImport',
  z.discriminatedUnion('action', [
    z.object({ action: z.literal('wake') }),
    onImport.extend({
      action: z.literal('open'),
      opening: openingSchema.refine(({ shared, count, payments }) =>
        payments.length > 0 ? shared : count > 0,
      ),
    }),
    onImport.extend({ action: z.enum(['close', 'undo']) }),
  ]),
  z.object({ done: z.boolean() }),
);
