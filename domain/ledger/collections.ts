import type { Collections } from '../records/collection';
import { idSchema } from '../values/text';
import { categorySchema } from './category';
import { entryFieldsSchema, entrySchema } from './entry';
import { privateLedgerSchema } from './ledger';

export const ledgerCollections = {
  ledgers: { schema: privateLedgerSchema, writers: { users: 'owner' } },
  categories: { schema: categorySchema, writers: { users: 'owner', households: 'members' } },
  entries: { schema: entrySchema, writers: { users: 'owner', households: 'owner' }, monthly: true },
  supersededEdits: {
    schema: entryFieldsSchema.extend({ entryId: idSchema }),
    writers: { households: 'owner' },
    unmirrored: true,
  },
} satisfies Collections;
