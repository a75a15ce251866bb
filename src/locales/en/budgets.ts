export const budgets = {
  monthly: 'Monthly budget',
  fromNowOn: 'Applies from this month on. Leave it empty for no budget.',
} as const;
