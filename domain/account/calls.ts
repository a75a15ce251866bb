import { ledgerSetupSchema } from '../ledger/ledger';
import { defineCall, nothing } from '../server/call';
import { nameSchema } from '../values/text';

export const setUpAccountCall = defineCall(
  'setUpAccount',
  ledgerSetupSchema.extend({ displayName: nameSchema }),
  nothing,
);

export type AccountRefusal = never;
