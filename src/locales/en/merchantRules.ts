export const merchantRules = {
  title: 'Merchant rules',
  about: 'The first rule that matches a payee sets its category. One you pick by hand always wins.',
  emptyTitle: 'Let payees file themselves',
  emptyHint:
    'A rule sets the category whenever a payee contains its text, whether you type, scan or import the entry.',
  new: 'New rule',
  edit: 'Edit rule',
  match: 'Payee contains',
  matchHint: 'Capitals and accents don’t matter.',
  categoryHint: 'It works in every ledger that has a category of this name.',
  categoryMissing: 'Choose a category.',
  moveUp: 'Move {{match}} up',
  moveDown: 'Move {{match}} down',
  hidden: 'Never used: “{{match}}” matches first',
  deleted: 'Rule deleted',
  offer: {
    question: 'Always file “{{payee}}” under {{category}}?',
    accept: 'Make a rule',
    made: '“{{payee}}” now goes under {{category}}.',
  },
} as const;
