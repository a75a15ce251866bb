import type { AccountFields } from '@/domain/netWorth/account';
import type { FieldsOf } from '@/domain/records/collections';
import type { Person, SeededLedger } from './people';
import { addRecords } from './records';
import { ruleFields, type RuleSketch } from './ruleFields';

export const addRules = (author: { id: string }, ledger: SeededLedger, sketches: RuleSketch[]) =>
  addRecords(
    author,
    ledger.space,
    'recurringRules',
    sketches.map((sketch) => ruleFields(author, ledger, sketch)),
  );

export const goalFields = (fields: Partial<FieldsOf<'goals'>> = {}): FieldsOf<'goals'> => ({
  name: 'New sofa',
  icon: 'flag',
  hue: 'violet',
  target: 180_000,
  currency: 'USD',
  dueDate: null,
  status: 'active',
  ...fields,
});

type AccountSketch = Partial<AccountFields> & Pick<AccountFields, 'type' | 'name' | 'balance'>;

export const addAccounts = (owner: Person, sketches: AccountSketch[]) =>
  addRecords(
    owner,
    owner.space,
    'accounts',
    sketches.map((sketch) => ({ currency: owner.personal.currency, typedRate: null, ...sketch })),
  );
