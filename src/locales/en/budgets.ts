export const budgets = {
  monthly: 'Monthly budget',
  fromNowOn: 'Applies from this month on. Earlier months keep what they had.',
  hint: {
    thisMonth: 'this month',
    inMonth: 'in {{month}}',
    category: {
      left: '{{amount}} left for {{name}} {{when}}',
      leaves: 'Leaves {{amount}} for {{name}} {{when}}',
      over: '{{amount}} over the limit for {{name}} {{when}}',
    },
    total: {
      left: '{{amount}} left to spend {{when}}',
      leaves: 'Leaves {{amount}} to spend {{when}}',
      over: '{{amount}} over budget {{when}}',
    },
  },
} as const;
