export const subLedgers = {
  title: 'Ledgers',
  manage: 'Manage ledgers',
  subs: 'Sub-ledgers',
  archived: 'Archived',
  new: 'New sub-ledger',
  create: 'Create sub-ledger',
  emptyTitle: 'No sub-ledgers yet',
  purpose:
    'Keep a project or a side business apart, with its own currency and budget. Only you see it.',
  freeLimit: 'A free account has {{limit}} open at a time. Archived ones don’t count.',
  name: 'Name',
  rename: 'Rename',
  budgetHint: 'Optional. You can set it later in Plan.',
  currencyHint: 'It can change until the ledger has an entry.',
  currencyFixed: 'Fixed while the ledger has entries.',
  changeCurrency: {
    title: 'Change to {{currency}}?',
    sub: 'Any budgets set in {{currency}} will be removed.',
    personal:
      'This also becomes your home currency. Any budgets set in {{currency}} will be removed.',
    confirm: 'Change currency',
  },
  entries: 'Entries',
  entryCount_zero: 'No entries',
  entryCount_one: '{{count}} entry',
  entryCount_other: '{{count, number}} entries',
  readOnly: 'This ledger is archived. You can read it, and nothing in it can change.',
  archive: { action: 'Archive ledger', done: '{{name}} archived' },
  restore: { action: 'Restore ledger', done: '{{name}} restored' },
  delete: { action: 'Delete ledger', title: 'Delete {{name}}?', done: '{{name}} deleted' },
  empty: { action: 'Empty ledger', title: 'Empty {{name}}?', done: '{{name}} emptied' },
  loses_zero:
    'It has no entries. Its budgets, recurring rules and templates will be deleted for good.',
  loses_one:
    'Its {{count}} entry will be deleted for good, with its budgets, recurring rules and templates.',
  loses_other:
    'Its {{count, number}} entries will be deleted for good, with its budgets, recurring rules and templates.',
} as const;

export const ledgerRefusals = {
  ledgerInUse:
    'The currency can change only while the ledger has no entries, recurring rules or templates.',
};
