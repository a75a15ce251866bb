export const plan = {
  sections: { budgets: 'Budgets', goals: 'Goals', recurring: 'Recurring', netWorth: 'Net worth' },
  onlyYou: 'Only you see this',
} as const;
