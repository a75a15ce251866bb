import type { Collections } from '../records/collection';
import { settlementSchema } from './balance';
import { householdSchema } from './household';
import { splitSettingSchema } from './split';

export const householdCollections = {
  households: { schema: householdSchema, writers: { root: 'server' } },
  splitSetting: { schema: splitSettingSchema, writers: { households: 'members' } },
  settlements: { schema: settlementSchema, writers: { households: 'server' } },
} satisfies Collections;
