import type { Collections } from '../records/collection';
import { merchantRuleSchema } from './merchantRules';
import { templateSchema } from './template';

export const captureCollections = {
  templates: { schema: templateSchema, writers: { users: 'owner' } },
  merchantRules: { schema: merchantRuleSchema, writers: { users: 'owner' } },
} satisfies Collections;
